import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PublicTripCard } from "../../api/explore";
import { useFormat } from "../../hooks/useFormat";
import { Avatar, Column, Row, Text } from "../../ui";

export function AuthorRow({ trip, trailing }: { trip: PublicTripCard; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap={6}>
      <Avatar name={trip.authorName} size={40} />
      <Column flex>
        <Text variant="label" numberOfLines={1}>
          {trip.authorName}
        </Text>
        <Text variant="caption" color="muted">
          {`${t(`common.companions.${trip.companions}`)} · ${format.timeAgo(trip.publishedAt)}`}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
