import { useNavigation } from "@react-navigation/native";
import { openURL } from "expo-linking";
import ExternalLink from "lucide-react-native/icons/external-link";
import Sparkles from "lucide-react-native/icons/sparkles";
import Store from "lucide-react-native/icons/store";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import { useFormat } from "../../hooks/useFormat";
import { hasPack, listActiveEntitlements } from "../../state/packs";
import type { Entitlement, User } from "../../state/session";
import { Icon, IconTile, ListCard, ListRow, Tag } from "../../ui";

const SUBSCRIPTIONS_URL_BY_STORE = {
  appStore: "https://apps.apple.com/account/subscriptions",
  googlePlay: "https://play.google.com/store/account/subscriptions",
};

export function PacksCard({ user }: { user: User | null }) {
  const entitlements = listActiveEntitlements(user);
  const subscription = entitlements.find(({ plan }) => plan === "month");
  return (
    <ListCard>
      {entitlements.map((entitlement) => (
        <EntitlementRow
          key={`${entitlement.pack}-${entitlement.startsAt}`}
          entitlement={entitlement}
        />
      ))}
      {subscription && <ManageSubscriptionRow store={subscription.store} />}
      {!hasPack(user, "aiSelf") && <OfferRow user={user} />}
    </ListCard>
  );
}

export function ManageSubscriptionRow({ store }: Pick<Entitlement, "store">) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={Store} tone="neutral" />}
      title={t("packs.manage")}
      subtitle={t(`packs.howToCancel.${store}`)}
      trailing={<Icon icon={ExternalLink} size={18} color="muted" />}
      onPress={() => openURL(SUBSCRIPTIONS_URL_BY_STORE[store])}
    />
  );
}

function EntitlementRow({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  const date = useFormat().date(entitlement.endsAt, "dayMonthYear");
  const { state, tone } = match(entitlement)
    .with({ isInGracePeriod: true }, () => ({ state: "unpaid", tone: "amber" }) as const)
    .with({ status: "cancelled" }, () => ({ state: "cancelled", tone: "neutral" }) as const)
    .with({ plan: "month" }, () => ({ state: "renewing", tone: "green" }) as const)
    .with({ plan: "year" }, () => ({ state: "pass", tone: "green" }) as const)
    .exhaustive();
  return (
    <ListRow
      leading={<PackTile pack={entitlement.pack} />}
      title={t(`packs.names.${entitlement.pack}`)}
      subtitle={t(`packs.periods.${state}`, { date })}
      trailing={<Tag label={t(`packs.states.${state}`)} tone={tone} />}
    />
  );
}

function OfferRow({ user }: { user: User | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const pack = hasPack(user, "self") ? "aiSelf" : "self";
  const [latest] = user?.entitlements ?? [];

  function getSubtitle(): string {
    if (pack === "aiSelf") return t("packs.benefits.ai");
    if (latest) return t("packs.ended", { date: format.date(latest.endsAt, "dayMonthYear") });
    return t(user && !user.freeQuoteUsed ? "packs.freeQuoteLeft" : "packs.summary");
  }

  return (
    <ListRow
      leading={<PackTile pack={pack} />}
      title={t(`packs.offers.${pack}`)}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate("Paywall", { pack })}
    />
  );
}

function PackTile({ pack }: Pick<Entitlement, "pack">) {
  return pack === "aiSelf" ? <IconTile icon={Sparkles} tone="ai" /> : <IconTile icon={Ticket} />;
}
