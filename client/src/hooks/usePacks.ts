import { useQuery } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";
import { useEffect } from "react";
import { useAdapters } from "../adapters";
import { PURCHASE_RECOVERY_KEY, recordUnfinishedPurchases } from "../api/purchases";
import { paywallPrompt } from "../navigation/prompts";
import { type Feature, hasPack, PACK_BY_FEATURE } from "../state/packs";
import { type Pack, userAtom } from "../state/session";
import { useIsSignedIn, useUser } from "./useSession";

/** With the default backoff, from 1 to 30 seconds, the retries span 8 minutes. */
const RECOVERY_RETRY_COUNT = 20;

export function useHasPack(pack: Pack): boolean {
  return hasPack(useUser(), pack);
}

type PackGate = {
  isUnlocked: boolean;
  /** Runs `action` now or, if locked, exactly once after a purchase on the Paywall. */
  runUnlocked: (action: () => unknown) => void;
};

export function usePackGate(feature: Feature): PackGate {
  const pack = PACK_BY_FEATURE[feature];
  return {
    isUnlocked: useHasPack(pack),
    runUnlocked(action) {
      if (hasPack(getDefaultStore().get(userAtom), pack)) action();
      else
        void paywallPrompt.open("gate", { pack, feature }).then((isBought) => isBought && action());
    },
  };
}

/** Mounted once. Delivers paid purchases at launch, on focus, on reconnect and as they arrive. */
export function usePurchaseRecovery(): void {
  const { billing } = useAdapters();
  const isSignedIn = useIsSignedIn();
  const { refetch } = useQuery({
    queryKey: PURCHASE_RECOVERY_KEY,
    queryFn: () => recordUnfinishedPurchases(billing).then(() => null),
    enabled: isSignedIn,
    retry: RECOVERY_RETRY_COUNT,
    staleTime: 0,
  });
  useEffect(() => {
    if (isSignedIn) return billing.subscribe(() => void refetch());
  }, [billing, isSignedIn, refetch]);
}
