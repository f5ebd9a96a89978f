import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { PublicTripCard } from "../../api/explore";
import { EstimateTag } from "../../components/prices/EstimateTag";
import { WonAmount } from "../../components/prices/WonAmount";
import { RemoteImage } from "../../components/RemoteImage";
import { useCities } from "../../hooks/useCatalog";
import { Card, Column, colors, LinkButton, Row, radii, Tag, Text, Touchable } from "../../ui";
import { AuthorRow } from "./AuthorRow";
import { CommentsButton, LikeButton } from "./Reactions";
import { RouteArt } from "./RouteArt";

type Props = { trip: PublicTripCard; onCopy: (trip: PublicTripCard) => void };

export function FeedCard({ trip, onCopy }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCity, getCityName } = useCities();
  const { id: tripId, stops, quote, latestComment } = trip;
  const route = stops.map((stop) => `${getCityName(stop.cityId)}\u00a0${stop.nights}`).join(" → ");
  // Before the route, which a long trip truncates.
  const summary = `${t("format.days", { count: trip.days })} · ${route}`;

  return (
    <Card role="article" paddingY={4}>
      <Touchable
        accessibilityLabel={[trip.title, trip.authorName, summary].join(", ")}
        onPress={() => navigation.navigate("PublicTrip", { tripId })}
        style={styles.body}
      >
        <AuthorRow
          trip={trip}
          trailing={<Tag label={t(quote ? "explore.kinds.quote" : "explore.kinds.trip")} />}
        />
        {!quote && <RouteArt stops={stops} />}
        <Row gap={12}>
          {quote && (
            <RemoteImage path={getCity(stops[0]?.cityId ?? "")?.imagePath} style={styles.poster} />
          )}
          <Column flex gap={2}>
            <Text variant={quote ? "headline" : "title3"} numberOfLines={2}>
              {trip.title}
            </Text>
            <Text variant="bodySmall" color="muted" numberOfLines={2}>
              {summary}
            </Text>
            {quote && (
              <Row wrap gap={8} style={styles.total}>
                <WonAmount amount={quote.totalKrw} color="text" isCompact />
                {quote.isEstimate && <EstimateTag background="tint" />}
              </Row>
            )}
          </Column>
        </Row>
        {latestComment && (
          <Column gap={4} paddingX={12} paddingY={10} style={styles.preview}>
            <CommentLine name={latestComment.authorName} text={latestComment.excerpt} />
            {latestComment.replyExcerpt ? (
              <CommentLine name={trip.authorName} text={latestComment.replyExcerpt} isByAuthor />
            ) : null}
          </Column>
        )}
      </Touchable>
      <Row justify="space-between">
        <Row gap={8}>
          <LikeButton trip={trip} />
          <CommentsButton
            count={trip.commentCount}
            onPress={() => navigation.navigate("PublicTrip", { tripId, showsComments: true })}
          />
        </Row>
        <LinkButton label={t("explore.useRoute")} onPress={() => onCopy(trip)} />
      </Row>
    </Card>
  );
}

type CommentLineProps = { name: string; text: string; isByAuthor?: boolean };

function CommentLine({ name, text, isByAuthor }: CommentLineProps) {
  return (
    <Row gap={6}>
      <Text
        variant="labelSmall"
        color={isByAuthor ? "accent" : "text"}
        numberOfLines={1}
        style={styles.commentAuthor}
      >
        {name}
      </Text>
      <Text variant="bodySmall" numberOfLines={1} flex>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingTop: 10 },
  poster: { width: 64, height: 80, borderRadius: radii.thumbnail },
  commentAuthor: { maxWidth: "35%" },
  total: { marginTop: 6 },
  preview: { borderRadius: radii.control, backgroundColor: colors.fill },
});
