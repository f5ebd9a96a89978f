import ExternalLink from "lucide-react-native/icons/external-link";
import Footprints from "lucide-react-native/icons/footprints";
import { useTranslation } from "react-i18next";
import type { City } from "../../api/catalog";
import { QueryView } from "../../components/QueryView";
import { useFormat } from "../../hooks/useFormat";
import { useCityDetail, useTransitNetwork } from "../../hooks/useGuide";
import { useMapsApp } from "../../hooks/useMapsApp";
import { IconTile, ListCard, ListRow, SectionHeader, Sheet, StateCard } from "../../ui";
import { TransitNetworkView } from "./TransitNetworkView";

export function GettingAroundSheet({ city, onClose }: { city: City; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { openPlace } = useMapsApp();
  const networkQuery = useTransitNetwork(city);
  const nearbyAreas = useCityDetail(city.id).data?.nearby ?? [];
  return (
    <Sheet
      title={t("guides.transit.title", { city: format.name(city) })}
      background="page"
      onClose={onClose}
    >
      {city.hasTransit ? (
        <QueryView query={networkQuery}>
          {(network) => <TransitNetworkView network={network} />}
        </QueryView>
      ) : (
        <StateCard
          illustration={<IconTile icon={Footprints} size={64} isRound />}
          title={t("guides.transit.noDataTitle")}
          message={t("guides.transit.noDataMessage")}
          action={{
            label: t("guides.openInMaps"),
            icon: ExternalLink,
            variant: "secondary",
            size: "medium",
            onPress: () => openPlace(city),
          }}
        />
      )}
      {nearbyAreas.length > 0 && (
        <>
          <SectionHeader title={t("guides.transit.nearby")} />
          <ListCard>
            {nearbyAreas.map((area) => (
              <ListRow
                key={area.name}
                title={format.name(area)}
                value={format.duration(area.travelMinutes)}
                onPress={() => openPlace(area)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}
