import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Template } from "../../api/catalog";
import { EmptyState } from "../../components/EmptyState";
import { RemoteImage } from "../../components/RemoteImage";
import { SignInBanner } from "../../components/SignInBanner";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useSession";
import { countTemplateNights, useTemplates } from "../../hooks/useTemplates";
import { LinkButton, ListCard, ListRow, radii, SectionHeader } from "../../ui";
import { getDaysForNights } from "../../utils/tripLimits";

const TEMPLATE_COUNT = 2;

export function NoTrips() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const templates = useTemplates().data?.slice(0, TEMPLATE_COUNT);
  return (
    <>
      <EmptyState
        title={t("trips.list.emptyTitle")}
        message={t("trips.list.emptyMessage")}
        action={{ label: t("trips.list.start"), onPress: () => navigation.navigate("CardPicker") }}
      />
      {!user && (
        <SignInBanner title={t("trips.list.signInTitle")} message={t("trips.list.signInMessage")} />
      )}
      {templates && (
        <>
          <SectionHeader
            title={t("trips.list.borrow")}
            trailing={
              <LinkButton
                label={t("common.seeAll")}
                onPress={() => navigation.navigate("Templates")}
              />
            }
          />
          <ListCard inset={116}>
            {templates.map((template) => (
              <TemplateRow key={template.id} template={template} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

function TemplateRow({ template }: { template: Template }) {
  const navigation = useNavigation();
  const format = useFormat();
  const nights = countTemplateNights(template);
  return (
    <ListRow
      title={format.text(template.title)}
      subtitle={format.tripLength(nights, getDaysForNights(nights))}
      leading={
        <RemoteImage
          path={template.imagePath}
          style={{ width: 88, height: 64, borderRadius: radii.thumbnail }}
        />
      }
      onPress={() => navigation.navigate("TemplateDetail", { templateId: template.id })}
    />
  );
}
