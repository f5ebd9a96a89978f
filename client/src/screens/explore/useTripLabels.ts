import type { PublicTripCard } from "../../api/explore";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";

type TripLabels = { route: string; length: string; month: string };

export function useTripLabels({ stops, days, month }: PublicTripCard): TripLabels {
  const format = useFormat();
  const { getCityName } = useCities();
  const nights = stops.reduce((sum, stop) => sum + stop.nights, 0);
  return {
    route: stops.map((stop) => `${getCityName(stop.cityId)}\u00a0${stop.nights}`).join(" → "),
    length: format.tripLength(nights, days),
    month: format.date(`${month}-01`, "monthYear"),
  };
}
