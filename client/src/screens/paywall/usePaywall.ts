import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters";
import { refreshUser } from "../../api/account";
import { buyPack, listProducts, restorePurchases } from "../../api/purchases";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useHasPack } from "../../hooks/usePacks";
import { usePromptScreen } from "../../hooks/usePromptScreen";
import { paywallPrompt } from "../../navigation/prompts";
import { hasPack } from "../../state/packs";
import { type Pack, type Plan, userAtom } from "../../state/session";
import { playSuccessHaptic, showToast } from "../../ui";

export function useProducts() {
  const { billing } = useAdapters();
  return useQuery({ queryKey: ["catalog", "products"], queryFn: () => listProducts(billing) });
}

export function useBuyPack() {
  const { billing } = useAdapters();
  return useMutation({
    mutationFn: ({ pack, plan }: { pack: Pack; plan: Plan }) => buyPack(billing, pack, plan),
  });
}

export function useRestore() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { billing } = useAdapters();
  return useMutation({
    mutationFn: () => restorePurchases(billing).then(refreshUser),
    onSuccess() {
      const isRestored = hasPack(getDefaultStore().get(userAtom), "self");
      showToast({ message: t(isRestored ? "packs.restored" : "packs.nothingToRestore") });
    },
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });
}

/** Closes the Paywall once the user gains `pack`: by a purchase, a restore or a sign-in. */
export function useCloseOnUnlock(pack: Pack): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isUnlocked = useHasPack(pack);
  // After a 402, the stored user may still show a pack that the server has ended.
  const wasLocked = useRef(false);
  const isGranted = useRef(false);
  usePromptScreen(paywallPrompt, () => isGranted.current);

  useEffect(() => void refreshUser(), []);

  useEffect(() => {
    if (!isUnlocked) wasLocked.current = true;
    if (!isUnlocked || !wasLocked.current || !isFocused || isGranted.current) return;
    isGranted.current = true;
    playSuccessHaptic();
    showToast({ message: t("packs.unlocked") });
    navigation.goBack();
  }, [isUnlocked, isFocused, navigation, t]);
}
