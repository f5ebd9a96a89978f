import type { City, Region } from "../api/catalog";
import { useCatalog } from "./useCatalog";

/** What a postcard stands for. */
export type Card = City | Region;

export function isRegion(card: Card): card is Region {
  return "baseCityIds" in card;
}

export function listCardCityIds(card: Card): string[] {
  return isRegion(card) ? card.baseCityIds : [card.id];
}

export function useCards(ids: string[]): Card[] {
  const { data: catalog } = useCatalog();
  return ids.flatMap((id) => catalog?.cityById[id] ?? catalog?.regionById[id] ?? []);
}
