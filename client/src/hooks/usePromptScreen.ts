import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import type { Prompt } from "../navigation/prompts";

/** Settles `prompt` however its screen is left: by a button, a swipe or Android's back button. */
export function usePromptScreen(prompt: Pick<Prompt<never>, "settle">, isGranted: () => boolean) {
  const navigation = useNavigation();
  const settlePrompt = useEffectEvent(() => prompt.settle(isGranted()));
  useEffect(() => navigation.addListener("beforeRemove", () => settlePrompt()), [navigation]);
}
