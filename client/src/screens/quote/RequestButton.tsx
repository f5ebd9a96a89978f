import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { Button, Column, Text } from "../../ui";
import type { QuoteRequest } from "./useQuoteRequest";

export function RequestButton({ request }: { request: QuoteRequest }) {
  const { t } = useTranslation();
  return (
    <Column gap={8} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="caption" color="muted" align="center">
        {request.blockedReason ?? t(`quote.confirm.notes.${request.access}`)}
      </Text>
      <Button
        label={t(`quote.confirm.buttons.${request.access}`)}
        icon={request.access === "locked" ? Lock : undefined}
        isDisabled={request.blockedReason !== null}
        isLoading={request.isSending}
        onPress={request.send}
      />
    </Column>
  );
}
