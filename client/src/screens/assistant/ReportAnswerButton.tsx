import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { reportExchange } from "../../api/assistant";
import { useAction } from "../../hooks/useAction";
import { confirmAction, IconButton, showToast } from "../../ui";

export function ReportAnswerButton({ exchangeId }: { exchangeId: string }) {
  const { t } = useTranslation();
  const report = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("assistant.report.title"),
      message: t("assistant.report.message"),
      confirmLabel: t("moderation.sendReport"),
    });
    if (!isConfirmed) return;
    await reportExchange(exchangeId);
    showToast({ message: t("moderation.reported") });
  });
  return (
    <IconButton
      icon={Flag}
      size={24}
      variant="plain"
      accessibilityLabel={t("assistant.report.label")}
      isDisabled={report.isPending}
      onPress={report.mutate}
    />
  );
}
