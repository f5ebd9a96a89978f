import { useCities } from "../../hooks/useCatalog";
import { Row } from "../../ui";
import { RemoteImage } from "../RemoteImage";

type Props = { stops: readonly { cityId: string }[]; height: number; maxPosterCount?: number };

/** The posters of a route's first cities, side by side. */
export function TripCover({ stops, height, maxPosterCount = 3 }: Props) {
  const { getCity } = useCities();
  const cityIds = [...new Set(stops.map((stop) => stop.cityId))].slice(0, maxPosterCount);
  return (
    <Row aria-hidden gap={2}>
      {cityIds.map((cityId) => (
        <RemoteImage key={cityId} path={getCity(cityId)?.imagePath} style={{ flex: 1, height }} />
      ))}
    </Row>
  );
}
