import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import { useTranslation } from "react-i18next";
import { useOpenSite } from "../../hooks/useOpenSite";
import { Button, type ButtonProps } from "../../ui";

const SITE_NAMES: Record<string, string> = {
  naver: "Naver",
  booking: "Booking.com",
  "sncf-connect": "SNCF",
  "tgv-lyria": "TGV Lyria",
  renfe: "Renfe",
  italotreno: "Italo",
  flixbus: "FlixBus",
  sbb: "SBB",
  bahn: "DB",
  oebbtickets: "ÖBB",
  lefrecce: "Trenitalia",
  trenitalia: "Trenitalia",
  eurostar: "Eurostar",
};

export function getHost(url: string): string {
  return url.match(/\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/)?.[1] ?? url;
}

export function BookOnSiteButton({ url, size }: { url: string; size?: ButtonProps["size"] }) {
  const { t } = useTranslation();
  const openSite = useOpenSite();
  const site = SITE_NAMES[getHost(url).split(".").at(-2) ?? ""];
  return (
    <Button
      label={site ? t("bookings.bookOn", { site }) : t("bookings.openSite")}
      trailingIcon={ArrowUpRight}
      size={size}
      onPress={() => openSite(url)}
      flex
    />
  );
}
