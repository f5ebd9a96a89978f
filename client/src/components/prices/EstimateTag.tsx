import { useTranslation } from "react-i18next";
import { Tag } from "../../ui";

export function EstimateTag({
  background = "surface",
}: {
  background?: "surface" | "solid" | "tint";
}) {
  const { t } = useTranslation();
  return <Tag label={t("common.estimate")} background={background} />;
}
