import { useQuery } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import Timer from "lucide-react-native/icons/timer";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getOptimizationQuery } from "../../api/studio";
import type { Schemas } from "../../api/types";
import { QueryView } from "../../components/QueryView";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import {
  Banner,
  Button,
  Card,
  ListCard,
  ListRow,
  NumberBadge,
  Row,
  Sheet,
  Skeleton,
  SkeletonGroup,
  Switch,
  showToast,
  Text,
} from "../../ui";
import type { Stop } from "./stopEdits";
import type { RoutePlan } from "./useRoutePlan";

type Props = { plan: RoutePlan; onApply: (stops: Stop[]) => void; onClose: () => void };

export function OptimizationSheet({ plan: { stops, request }, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  const [fixedEnds, setFixedEnds] = useState({ isFirstFixed: false, isLastFixed: false });
  const query = useQuery(getOptimizationQuery({ ...request, ...fixedEnds }));
  const [firstCity, lastCity] = [0, -1].map((index) => getCityName(stops.at(index)?.cityId ?? ""));
  const switches = [
    { field: "isFirstFixed", label: t("studio.optimization.keepFirst", { city: firstCity }) },
    { field: "isLastFixed", label: t("studio.optimization.keepLast", { city: lastCity }) },
  ] as const;

  return (
    <Sheet title={t("studio.optimization.title")} background="page" onClose={onClose}>
      <QueryView
        query={query}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={64} radius="card" />
          </SkeletonGroup>
        }
      >
        {(result) => <OptimizationResult result={result} stops={stops} />}
      </QueryView>
      <ListCard>
        {switches.map(({ field, label }) => (
          <ListRow
            key={field}
            title={label}
            trailing={
              <Switch
                accessibilityLabel={label}
                isOn={fixedEnds[field]}
                onChange={(isOn) => setFixedEnds({ ...fixedEnds, [field]: isOn })}
              />
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="muted">
        {t("studio.optimization.keepHint")}
      </Text>
      <ApplyButton
        result={query.data}
        onPress={(order) => {
          onClose();
          onApply(reorderStops(stops, order));
        }}
      />
    </Sheet>
  );
}

type Result = Schemas["Optimization"];

function OptimizationResult({ result, stops }: { result: Result; stops: Stop[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  const message = t("studio.optimization.basis");
  if (result.minutesSaved === 0) {
    const title = t(`studio.optimization.${result.isOptimal ? "alreadyBest" : "noneFound"}`);
    return <Banner icon={Check} tone="green" title={title} message={message} />;
  }
  const title = t("studio.optimization.saves", { duration: format.duration(result.minutesSaved) });
  return (
    <>
      <Banner icon={Timer} tone="green" title={title} message={message} />
      <Card>
        <Row wrap gap={12}>
          {reorderStops(stops, result.order).map((stop, index) => (
            <Row key={stop.id} gap={6}>
              <NumberBadge number={index + 1} />
              <Text variant="label">{getCityName(stop.cityId)}</Text>
            </Row>
          ))}
        </Row>
      </Card>
    </>
  );
}

function ApplyButton({ result, onPress }: { result?: Result; onPress: (order: number[]) => void }) {
  const { t } = useTranslation();
  const format = useFormat();

  function applyOrder(): void {
    if (!result) return;
    onPress(result.order);
    const duration = format.duration(result.minutesSaved);
    showToast({ message: t("studio.optimization.applied", { duration }) });
  }

  return (
    <Button
      label={t("studio.optimization.apply")}
      isDisabled={!result?.minutesSaved}
      onPress={applyOrder}
    />
  );
}

function reorderStops(stops: Stop[], order: number[]): Stop[] {
  return order.flatMap((index) => stops[index] ?? []);
}
