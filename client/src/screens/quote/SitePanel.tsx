import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useFormat } from "../../hooks/useFormat";
import { useOpenSite } from "../../hooks/useOpenSite";
import { Column, colors, Icon, Row, radii, Tag, Text, Touchable } from "../../ui";

type Offer = Pick<Schemas["FlightOffer"], "range" | "sitePrices" | "searchLinks">;

type Props = { offer: Offer; isNightly?: boolean };

/** The prices seen on booking sites or the estimate's range, then each site's live search. */
export function SitePanel({ offer, isNightly }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = usePriceLabels();
  const range = offer.range && labels.range(offer.range);
  return (
    <Column paddingX={12} paddingY={2} style={styles.panel}>
      {offer.sitePrices.map(({ site, url, priceKrw, observedOn }, index) => (
        <Row key={site} gap={6} style={styles.row}>
          <Column flex align="flex-start">
            <SiteLink name={site} url={url}>
              <Text variant="micro" color="muted">
                {t("quote.seenOn", { date: format.date(observedOn) })}
              </Text>
            </SiteLink>
          </Column>
          {index === 0 && offer.sitePrices.length > 1 && (
            <Tag label={t("quote.lowest")} tone="green" />
          )}
          <Text variant={index === 0 ? "labelSmall" : "bodySmall"} color={index ? "muted" : "text"}>
            {format.won(priceKrw)}
          </Text>
        </Row>
      ))}
      <Text variant="caption" color="muted" style={styles.caption}>
        {range
          ? t("quote.rangeAndLive", {
              range: isNightly ? t("quote.nightlyRange", { range }) : range,
            })
          : t("quote.live")}
      </Text>
      <Row wrap style={styles.links}>
        {offer.searchLinks.map(({ site, url }) => (
          <SiteLink key={site} name={t(`quote.sites.${site}`)} url={url} />
        ))}
      </Row>
    </Column>
  );
}

function SiteLink(props: { name: string; url: string | null; children?: ReactNode }) {
  const { name, url, children } = props;
  const openSite = useOpenSite();
  const content = (
    <>
      <Row gap={2}>
        <Text variant="bodySmall">{name}</Text>
        {url && <Icon icon={ArrowUpRight} size={14} color="accent" />}
      </Row>
      {children}
    </>
  );
  if (!url) return content;
  return (
    <Touchable
      role="link"
      accessibilityLabel={name}
      hitSlop={5}
      onPress={() => openSite(url)}
      style={styles.link}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.control, backgroundColor: colors.fill },
  row: { minHeight: 42, borderBottomWidth: 1, borderBottomColor: colors.divider },
  caption: { marginTop: 8 },
  links: { columnGap: 14 },
  link: { minHeight: 34, justifyContent: "center" },
});
