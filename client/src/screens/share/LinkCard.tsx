import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Eye from "lucide-react-native/icons/eye";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAdapters } from "../../adapters";
import type { ShareLink } from "../../api/trips";
import { TripCover } from "../../components/trip/TripCover";
import { useUpdateShareLink } from "../../hooks/useSharing";
import type { Trip } from "../../sync";
import {
  Button,
  Card,
  Column,
  colors,
  Icon,
  Row,
  radii,
  SegmentedControl,
  showToast,
  Text,
} from "../../ui";

export function LinkCard({ trip, link }: { trip: Trip; link: ShareLink }) {
  const { t } = useTranslation();
  const { shareText } = useAdapters();
  const updateLink = useUpdateShareLink(trip.id);

  async function copyLink(): Promise<void> {
    await setStringAsync(link.url);
    showToast({ message: t("share.copied") });
  }

  return (
    <Card padding={0} style={styles.card}>
      <TripCover stops={trip.stops} height={120} maxPosterCount={4} />
      <Column gap={12} padding={16}>
        <Column gap={2}>
          <Text variant="title3" role="heading">
            {t("share.heading")}
          </Text>
          <Text variant="bodySmall" color="muted">
            {t("share.webHint")}
          </Text>
        </Column>
        <SegmentedControl
          value={link.role}
          onChange={(role: ShareLink["role"]) => updateLink({ role })}
          options={[
            { value: "editor", label: t("share.roles.editor"), icon: Pencil },
            { value: "viewer", label: t("share.roles.viewer"), icon: Eye },
          ]}
        />
        <Text variant="caption" color="muted">
          {t(`share.${link.role}Hint`)}
        </Text>
        <Row gap={8} padding={12} style={styles.link}>
          <Icon icon={Link} size={16} color="muted" />
          <Text variant="bodySmall" selectable numberOfLines={1} flex>
            {link.url}
          </Text>
        </Row>
        <Row gap={8}>
          <Button label={t("share.copy")} icon={Copy} variant="secondary" onPress={copyLink} flex />
          <Button
            label={t("share.send")}
            icon={Share2}
            onPress={() => shareText(t("share.message", { title: trip.title, url: link.url }))}
            flex
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet },
  link: { borderRadius: radii.control, backgroundColor: colors.fill },
});
