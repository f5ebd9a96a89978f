import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../hooks/useIsOnline";
import { LinkButton, Row, SCREEN_MARGIN, Text } from "../../ui";

type Props = {
  query: {
    dataUpdatedAt: number;
    errorUpdatedAt: number;
    isFetching: boolean;
    isFetchNextPageError: boolean;
    refetch: () => unknown;
  };
};

/** Shown above a chat whose last refresh failed. Offline, the composer says so instead. */
export function StaleHistoryNotice({ query }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Not `isError`, which restoring the stored page clears.
  const hasFailed = query.errorUpdatedAt > query.dataUpdatedAt && !query.isFetchNextPageError;
  if (!isOnline || !hasFailed || query.isFetching) return null;
  return (
    <Row role="status" gap={8} justify="center" paddingX={SCREEN_MARGIN} paddingY={12}>
      <Text variant="bodySmall" color="muted">
        {t("chat.newerFailed")}
      </Text>
      <LinkButton label={t("common.retry")} onPress={query.refetch} />
    </Row>
  );
}
