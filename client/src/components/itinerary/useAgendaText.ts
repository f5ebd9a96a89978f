import { useFormat } from "../../hooks/useFormat";
import type { LucideIcon, Tone } from "../../ui";
import type { AgendaRow } from "../../utils/agenda";
import { getItemAppearance, getItemDetail, getItemTitle } from "./itemAppearance";
import { getJourneyAppearance } from "./journeyAppearance";
import { useJourneyText } from "./useJourneyText";

type AgendaText = { title: string; detail: string; icon: LucideIcon; tone: Tone };

export function useAgendaText(): (row: AgendaRow) => AgendaText {
  const format = useFormat();
  const getJourneyText = useJourneyText();
  return (row) => {
    if (row.kind !== "item") return { ...getJourneyText(row), ...getJourneyAppearance(row) };
    const { item } = row.entry;
    return {
      title: getItemTitle(item, format),
      detail: getItemDetail(item, format),
      ...getItemAppearance(item),
    };
  };
}
