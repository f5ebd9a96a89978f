import { useNavigation } from "@react-navigation/native";
import { fetchSuggestion } from "../../api/routes";
import type { Schemas } from "../../api/types";
import { useAction } from "../../hooks/useAction";
import { useReplaceDraft } from "../../hooks/useReplaceDraft";

/** Starts a draft with the cities suggested for the answers, and opens Card Picker on them. */
export function useSuggestion() {
  const navigation = useNavigation();
  const replaceDraft = useReplaceDraft();
  return useAction(async (answers: Required<Schemas["SuggestionRequest"]>) => {
    const { month, companions, days } = answers;
    const { cityIds } = await fetchSuggestion(answers);
    replaceDraft({ pickedIds: cityIds, preferredMonth: month, companions, days });
    navigation.navigate("CardPicker", { suggestedIds: cityIds });
  });
}
