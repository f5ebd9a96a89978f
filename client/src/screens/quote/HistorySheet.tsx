import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useQuoteHistory } from "../../hooks/useQuotes";
import { Button, ListCard, ListRow, SelectionMark, Sheet, Tag } from "../../ui";
import { useRouteLabel } from "./useRouteLabel";

type Props = {
  tripId: string;
  shownId: string | undefined;
  onSelect: (quoteId: string) => void;
  onClose: () => void;
};

export function HistorySheet({ tripId, shownId, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const getRouteLabel = useRouteLabel();
  const history = useQuoteHistory(tripId);
  return (
    <Sheet title={t("quote.history.title")} background="page" onClose={onClose}>
      <ListCard inset={50}>
        {history.data?.map(({ id, createdAt, route, status, totalKrw, isOutdated }) => (
          <ListRow
            key={id}
            leading={<SelectionMark kind="radio" isOn={id === shownId} />}
            title={status === "ready" ? format.won(totalKrw ?? 0) : t(`quote.statuses.${status}`)}
            subtitle={`${getRouteLabel(route)}\n${t("quote.pricedOn", {
              date: `${format.date(createdAt)} ${format.date(createdAt, "time")}`,
            })}`}
            trailing={isOutdated && <Tag label={t("quote.statuses.outdated")} tone="amber" />}
            onPress={() => {
              onSelect(id);
              onClose();
            }}
          />
        ))}
      </ListCard>
      {history.hasNextPage && (
        <Button
          label={t("quote.history.more")}
          variant="surface"
          size="medium"
          isLoading={history.isFetchingNextPage}
          onPress={history.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
