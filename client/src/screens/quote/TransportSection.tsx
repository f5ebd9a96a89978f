import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { EstimateTag } from "../../components/prices/EstimateTag";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { travelModeIcons } from "../../components/route/travelModeIcons";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { useOpenSite } from "../../hooks/useOpenSite";
import { Column, Icon, IconTile, ListCard, Row, SectionHeader, Text, Touchable } from "../../ui";

type TransportLink = Schemas["TransportLink"];

export function TransportSection({ links }: { links: TransportLink[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t("quote.sections.transport")}
        subtitle={t("quote.forEveryone")}
        trailing={<EstimateTag />}
      />
      <ListCard inset={64}>
        {links.map((link, index) => (
          <TransportRow key={index} link={link} />
        ))}
      </ListCard>
    </>
  );
}

function TransportRow({ link }: { link: TransportLink }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = usePriceLabels();
  const openSite = useOpenSite();
  const { getCityName } = useCities();
  const title = `${getCityName(link.fromCityId)} → ${getCityName(link.toCityId)}`;
  const details = [
    format.date(link.travelDate),
    format.duration(link.minutes),
    link.service,
    link.isOvernight && t("route.nightOnBoard"),
  ];
  const price = format.won(link.totalKrw);
  const action = link.isOfficial
    ? t(link.isPrefilled ? "quote.transport.search" : "quote.transport.site", {
        operator: link.operatorName,
      })
    : t("quote.transport.planner");
  return (
    <Touchable
      role="link"
      accessibilityLabel={`${title}, ${format.date(link.travelDate)}, ${price}, ${action}`}
      onPress={() => openSite(link.url)}
    >
      <Row gap={12} paddingX={16} paddingY={12} align="flex-start">
        <IconTile icon={travelModeIcons[link.mode]} tone="green" size={36} />
        <Column flex gap={2}>
          <Row gap={8} align="flex-start">
            <Text variant="label" flex>
              {title}
            </Text>
            <Text variant="label">{price}</Text>
          </Row>
          <Text variant="caption" color="muted">
            {details.filter(Boolean).join(" · ")}
          </Text>
          {link.range && (
            <Text variant="caption" color="muted">
              {t("quote.range", { range: labels.range(link.range) })}
            </Text>
          )}
          <Row gap={2}>
            <Text variant="labelSmall" color="accent">
              {action}
            </Text>
            <Icon icon={ArrowUpRight} size={14} color="accent" />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
