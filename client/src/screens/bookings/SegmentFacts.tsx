import { setStringAsync } from "expo-clipboard";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Copy from "lucide-react-native/icons/copy";
import Hash from "lucide-react-native/icons/hash";
import Link from "lucide-react-native/icons/link";
import Receipt from "lucide-react-native/icons/receipt-text";
import Store from "lucide-react-native/icons/store";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useOpenSite } from "../../hooks/useOpenSite";
import { useSegmentText } from "../../hooks/useSegmentText";
import type { Segment } from "../../sync";
import { Icon, ListCard, ListRow, showToast, Tag } from "../../ui";
import { countDaysBetween } from "../../utils/dates";
import { getSegmentState, INCHEON_ID } from "../../utils/segments";
import { AlertSwitch, getHost } from "./BookingButtons";
import type { SegmentActions } from "./useSegmentActions";
import { useSegmentSummary } from "./useSegmentSummary";

type Props = { segment: Segment; today: string; actions: SegmentActions | null };

export function BookingWindow({ segment, today, actions }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = useSegmentText().getTitle(segment);
  const summary = useSegmentSummary()(segment, today);
  const { salesOpenOn, bookBy, startDate } = segment;
  const state = getSegmentState(segment, today);
  if (state !== "due" && state !== "upcoming") return null;
  const date = format.date(bookBy, "weekdayDayMonth");
  return (
    <ListCard inset={48}>
      <ListRow
        icon={CalendarClock}
        color={state === "due" ? "amber" : undefined}
        title={summary}
        subtitle={t("bookings.leadTime", { count: countDaysBetween(bookBy, startDate) })}
      />
      {salesOpenOn && (
        <ListRow
          icon={Store}
          title={
            salesOpenOn > today
              ? t("bookings.salesOpenAround", { date: format.date(salesOpenOn) })
              : t("bookings.salesOpen")
          }
          subtitle={t("bookings.salesLeadTime", {
            count: countDaysBetween(salesOpenOn, startDate),
          })}
        />
      )}
      {actions && (
        <ListRow
          icon={Bell}
          title={t("bookings.alert")}
          subtitle={state === "upcoming" ? t("bookings.alertOnDate", { date }) : undefined}
          trailing={<AlertSwitch title={title} actions={actions} />}
        />
      )}
    </ListCard>
  );
}

export function SegmentFacts({ segment }: { segment: Segment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openSite = useOpenSite();
  const { reference, pricePaid, paidKrw, quotedKrw, url } = segment;
  if (!reference && !pricePaid && !quotedKrw && !url) return null;
  const amount = pricePaid?.amount.replace(/^\d+/, (whole) => format.number(Number(whole)));
  const foreignPrice =
    pricePaid && pricePaid.currency !== "KRW" ? `${pricePaid.currency} ${amount}` : "";

  async function copyReference(): Promise<void> {
    await setStringAsync(reference);
    showToast({ message: t("sync.copied") });
  }

  return (
    <ListCard inset={48}>
      {reference && (
        <ListRow
          icon={Hash}
          title={reference}
          subtitle={t("bookings.fields.reference")}
          trailing={<Icon icon={Copy} size={18} color="muted" />}
          onPress={copyReference}
        />
      )}
      {pricePaid && (
        <ListRow
          icon={Wallet}
          title={paidKrw === null ? foreignPrice : format.won(paidKrw)}
          subtitle={t("bookings.fields.price")}
          value={paidKrw === null ? undefined : foreignPrice}
        />
      )}
      {quotedKrw !== null && (
        <ListRow
          icon={Receipt}
          title={format.won(quotedKrw)}
          subtitle={t(
            segment.fromCityId === INCHEON_ID ? "bookings.quotedRoundTrip" : "bookings.quoted",
          )}
          trailing={<Tag label={t("common.estimate")} />}
        />
      )}
      {url && (
        <ListRow
          icon={Link}
          title={getHost(url)}
          subtitle={t("bookings.fields.url")}
          trailing={<Icon icon={ArrowUpRight} size={18} color="accent" />}
          onPress={() => openSite(url)}
        />
      )}
    </ListCard>
  );
}
