import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePackGate } from "../../hooks/usePacks";
import { useRequestQuote } from "../../hooks/useQuotes";
import { useUser } from "../../hooks/useSession";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { canEditTrip, type Trip } from "../../sync";
import { getToday } from "../../utils/dates";

export type QuoteRequest = {
  access: "pack" | "free" | "locked";
  /** Why a quote cannot be requested now; null if it can. */
  blockedReason: string | null;
  isSending: boolean;
  send: () => void;
};

export function useQuoteRequest(trip: Trip, onSend: () => void): QuoteRequest {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const gate = usePackGate("quotes");
  const unpaidAccess = useUser()?.freeQuoteUsed ? "locked" : "free";
  const { pendingCount } = useSyncStatus(trip.id);
  const request = useRequestQuote(trip.id);
  // The second tap of a double tap arrives before the button re-renders as busy.
  const isInFlight = useRef(false);

  function findBlockedReason(): string | null {
    if (!canEditTrip(trip)) return t("quote.blocked.viewer");
    if (trip.startDate < getToday()) return t("quote.blocked.started");
    if (!isOnline) return t("quote.offline");
    return pendingCount > 0 ? t("quote.blocked.unsynced") : null;
  }

  function sendOnce(): void {
    if (isInFlight.current) return;
    isInFlight.current = true;
    request.mutate(undefined, {
      onSettled() {
        isInFlight.current = false;
      },
    });
  }

  return {
    access: gate.isUnlocked ? "pack" : unpaidAccess,
    blockedReason: findBlockedReason(),
    isSending: request.isPending,
    send() {
      onSend();
      if (unpaidAccess === "free") sendOnce();
      else gate.runUnlocked(sendOnce);
    },
  };
}
