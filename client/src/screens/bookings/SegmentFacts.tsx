import { setStringAsync } from "expo-clipboard";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Copy from "lucide-react-native/icons/copy";
import Hash from "lucide-react-native/icons/hash";
import Link from "lucide-react-native/icons/link";
import Receipt from "lucide-react-native/icons/receipt-text";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useOpenSite } from "../../hooks/useOpenSite";
import type { Segment } from "../../sync";
import { Icon, ListCard, ListRow, showToast, Tag } from "../../ui";
import { INCHEON_ID } from "../../utils/segments";
import { getHost } from "./BookOnSiteButton";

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
