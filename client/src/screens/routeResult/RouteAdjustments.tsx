import { useAtomValue, useSetAtom } from "jotai";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Recommendation } from "../../api/routes";
import { RemoteImage } from "../../components/RemoteImage";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { draftAtom, togglePickedAtom, updateDraftAtom } from "../../state/draft";
import { Button, Column, colors, playSelectionHaptic, Row, radii, showToast, Text } from "../../ui";

/** The picked cities that did not fit, each of which the traveller can insist on. */
export function OmittedCities({
  cityIds,
  onRequire,
}: {
  cityIds: string[];
  onRequire: () => void;
}) {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  const { requiredCityIds, days } = useAtomValue(draftAtom);
  const updateDraft = useSetAtom(updateDraftAtom);
  if (cityIds.length === 0) return null;

  function requireCity(cityId: string): void {
    updateDraft({ requiredCityIds: [...new Set([...requiredCityIds, cityId])] });
    playSelectionHaptic();
    onRequire();
    showToast({
      message: t("plan.result.mustSeeAdded", { city: getCityName(cityId) }),
      action: { label: t("common.undo"), onPress: () => updateDraft({ requiredCityIds }) },
    });
  }

  return (
    <Panel
      title={t("plan.result.omittedTitle", { count: cityIds.length, days })}
      message={t("plan.result.omittedMessage")}
    >
      {cityIds.map((cityId) => (
        <CityOption key={cityId} cityId={cityId}>
          <Button
            label={t("plan.result.mustSee")}
            accessibilityLabel={`${t("plan.result.mustSee")}: ${getCityName(cityId)}`}
            variant="secondary"
            size="small"
            onPress={() => requireCity(cityId)}
          />
        </CityOption>
      ))}
    </Panel>
  );
}

export function SuggestedCities({ route, onAdd }: { route: Recommendation; onAdd: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  const togglePicked = useSetAtom(togglePickedAtom);
  if (route.suggestedCities.length === 0) return null;

  function addCity(cityId: string): void {
    togglePicked(cityId);
    playSelectionHaptic();
    onAdd();
  }

  return (
    <Panel
      title={t("plan.result.spareTitle", { count: route.spareNights })}
      message={t("plan.result.spareMessage")}
    >
      {route.suggestedCities.map(({ cityId, nights, detourMinutes }) => (
        <CityOption
          key={cityId}
          cityId={cityId}
          detail={`${t("format.nights", { count: nights })} · ${
            detourMinutes > 0
              ? t("plan.result.detour", { duration: format.duration(detourMinutes) })
              : t("plan.result.noDetour")
          }`}
        >
          <Button
            label={t("plan.result.add")}
            accessibilityLabel={`${t("plan.result.add")}: ${getCityName(cityId)}`}
            icon={Plus}
            variant="secondary"
            size="small"
            onPress={() => addCity(cityId)}
          />
        </CityOption>
      ))}
    </Panel>
  );
}

function Panel({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  return (
    <Column gap={12} padding={16} style={styles.panel}>
      <Column gap={2}>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        <Text variant="bodySmall" color="muted">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

function CityOption({
  cityId,
  detail,
  children,
}: {
  cityId: string;
  detail?: string;
  children: ReactNode;
}) {
  const { getCity, getCityName, getCountryName } = useCities();
  const city = getCity(cityId);
  return (
    <Row gap={12}>
      <RemoteImage path={city?.imagePath} style={styles.thumbnail} />
      <Column flex gap={2}>
        <Text variant="label">{getCityName(cityId)}</Text>
        <Text variant="caption" color="muted">
          {detail ?? getCountryName(city?.country ?? "")}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.card, backgroundColor: colors.fill },
  thumbnail: { width: 40, height: 40, borderRadius: radii.thumbnail },
});
