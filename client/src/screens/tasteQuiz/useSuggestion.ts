import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { fetchSuggestion } from "../../api/routes";
import type { Schemas } from "../../api/types";
import { useAction } from "../../hooks/useAction";
import { draftAtom, EMPTY_DRAFT } from "../../state/draft";

/** Starts a draft with the cities suggested for the answers, and opens Card Picker on them. */
export function useSuggestion() {
  const navigation = useNavigation();
  const setDraft = useSetAtom(draftAtom);
  return useAction(async (answers: Required<Schemas["SuggestionRequest"]>) => {
    const { month, companions, days } = answers;
    const { cityIds } = await fetchSuggestion(answers);
    setDraft({ ...EMPTY_DRAFT, pickedIds: cityIds, preferredMonth: month, companions, days });
    navigation.navigate("CardPicker", { suggestedIds: cityIds });
  });
}
