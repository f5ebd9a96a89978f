import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { refreshExplore } from "../../api/explore";
import { type ReportedContent, reportQueueQuery, resolveReports } from "../../api/moderation";
import { QueryView } from "../../components/QueryView";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import {
  Button,
  Card,
  Column,
  colors,
  confirmAction,
  IconTile,
  LinkButton,
  NavigationHeader,
  Row,
  radii,
  Screen,
  ScrollBody,
  StateCard,
  Tag,
  Text,
} from "../../ui";

export function ReportQueueScreen() {
  const { t } = useTranslation();
  const query = useQuery(reportQueueQuery);
  const { refreshing, onRefresh } = usePullToRefresh(refreshExplore);
  return (
    <Screen>
      <NavigationHeader title={t("moderation.queue.title")} />
      <ScrollBody isRefreshing={refreshing} onRefresh={onRefresh}>
        <QueryView query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <StateCard
                illustration={<IconTile icon={ShieldCheck} tone="green" size={64} isRound />}
                title={t("moderation.queue.emptyTitle")}
                message={t("moderation.queue.emptyMessage")}
              />
            ) : (
              items.map((item) => <ReportCard key={item.commentId ?? item.tripId} item={item} />)
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function ReportCard({ item }: { item: ReportedContent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { tripId, commentId } = item;
  const kind = commentId ? "comment" : "trip";

  const resolve = useAction(async (resolution: "dismissed" | "removed") => {
    const question = {
      title: t(`moderation.queue.removeTitles.${kind}`),
      message: t("moderation.queue.removeMessage"),
      confirmLabel: t("moderation.queue.remove"),
      isDestructive: true,
    };
    if (resolution === "removed" && !(await confirmAction(question))) return;
    // A refusal can mean that a colleague resolved it first.
    await resolveReports({ tripId, commentId, resolution }).finally(refreshExplore);
  });

  return (
    <Card role="article" gap={12}>
      <Row wrap gap={6}>
        {item.reasons.map((reason) => (
          <Tag key={reason} label={t(`moderation.reasons.${reason}`)} tone="danger" />
        ))}
        <Text variant="caption" color="muted">
          {`${t("moderation.queue.count", { count: item.reportCount })} · ${format.timeAgo(item.firstReportedAt)}`}
        </Text>
      </Row>
      <Column
        gap={4}
        padding={12}
        style={{ borderRadius: radii.control, backgroundColor: colors.fill }}
      >
        <Text variant="labelSmall">
          {t(`moderation.queue.authors.${kind}`, { name: item.authorName })}
        </Text>
        <Text>{item.commentText ?? item.tripTitle}</Text>
      </Column>
      <LinkButton
        label={t("moderation.queue.openTrip", { title: item.tripTitle })}
        onPress={() => navigation.navigate("PublicTrip", { tripId, showsComments: !!commentId })}
      />
      <Row gap={8}>
        {(["dismissed", "removed"] as const).map((resolution) => (
          <Button
            key={resolution}
            label={t(
              resolution === "removed" ? "moderation.queue.remove" : "moderation.queue.keep",
            )}
            variant={resolution === "removed" ? "danger" : "secondary"}
            size="medium"
            isLoading={resolve.isPending && resolve.variables === resolution}
            onPress={() => resolve.mutate(resolution)}
            flex
          />
        ))}
      </Row>
    </Card>
  );
}
