import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { useTripProgress } from "../../hooks/useTripProgress";
import type { Trip } from "../../sync";
import { Avatar, Column, Row, Tag, Text } from "../../ui";
import { countNights, getEndDate } from "../../utils/tripProgress";

const MAX_AVATAR_COUNT = 3;

type Props = { trip: Trip; titleVariant: "title1" | "title3"; syncStatus: ReactNode };

/** A trip's countdown, status, members, title and dates. */
export function TripHeading({ trip, titleVariant, syncStatus }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, dayIndex } = useTripProgress()(trip);
  const facts = [
    format.dateRange(trip.startDate, getEndDate(trip), { hasYear: true }),
    format.tripLength(countNights(trip), trip.days),
    t(`common.companions.${trip.companions}`),
  ];
  return (
    <Column gap={2}>
      <Row gap={8} style={{ minHeight: 28, marginBottom: 4 }}>
        <Row flex wrap gap={8}>
          {dayIndex < 0 && (
            <Tag
              label={t("trips.countdown", { count: -dayIndex })}
              tone="accent"
              background="solid"
              isPill
            />
          )}
          {status === "travelling" && (
            <Tag
              label={t("trips.dayNumber", { number: dayIndex + 1 })}
              tone="green"
              background="solid"
              isPill
            />
          )}
          <Text variant="labelSmall" color={status === "booked" ? "green" : "muted"}>
            {t(`trips.status.${status}`)}
          </Text>
          {trip.role === "viewer" ? <Tag label={t("trips.viewOnly")} /> : syncStatus}
        </Row>
        {trip.members.length > 1 && <MemberAvatars members={trip.members} />}
      </Row>
      <Text variant={titleVariant} role="heading" numberOfLines={3}>
        {trip.title}
      </Text>
      <Text variant="bodySmall" color="muted">
        {facts.join(" · ")}
      </Text>
    </Column>
  );
}

export function MemberAvatars({ members }: Pick<Trip, "members">) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      accessibilityLabel={t("trips.memberCount", { count: members.length })}
    >
      {members.slice(0, MAX_AVATAR_COUNT).map((member, index) => (
        <View key={member.userId} style={{ marginLeft: index === 0 ? 0 : -8 }}>
          <Avatar name={member.displayName} size={28} />
        </View>
      ))}
      {members.length > MAX_AVATAR_COUNT && (
        <Text variant="captionStrong" color="muted">
          {` +${members.length - MAX_AVATAR_COUNT}`}
        </Text>
      )}
    </Row>
  );
}
