import { type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
  getShareLink,
  removeMember,
  resetShareLink,
  type ShareLink,
  type ShareLinkChanges,
  type TripMember,
  updateShareLink,
} from "../api/trips";
import { flushEdits, refreshTrip } from "../sync";
import { confirmAction, showToast } from "../ui";
import { useAction } from "./useAction";

function getLinkKey(tripId: string): string[] {
  return ["shareLink", tripId];
}

export function useShareLink(tripId: string): UseQueryResult<ShareLink> {
  return useQuery({
    queryKey: getLinkKey(tripId),
    queryFn: () => flushEdits().then(() => getShareLink(tripId)),
    // Another phone may have reset the link since it was last shown.
    gcTime: 0,
  });
}

export function useUpdateShareLink(tripId: string): (changes: ShareLinkChanges) => void {
  const queryClient = useQueryClient();
  return useAction(async (changes: ShareLinkChanges) => {
    queryClient.setQueryData(getLinkKey(tripId), await updateShareLink(tripId, changes));
  }).mutate;
}

/** Asks first. */
export function useResetShareLink(tripId: string): () => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("share.resetTitle"),
      message: t("share.resetMessage"),
      confirmLabel: t("share.reset"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await resetShareLink(tripId);
    await queryClient.resetQueries({ queryKey: getLinkKey(tripId) });
    showToast({ message: t("share.resetDone") });
  }).mutate;
}

/** Asks first. A removal also resets the link. */
export function useRemoveMember(tripId: string): (member: TripMember) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useAction(async (member: TripMember) => {
    const isConfirmed = await confirmAction({
      title: t("share.removeTitle", { name: member.displayName }),
      message: t("share.removeMessage"),
      confirmLabel: t("share.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(tripId, member.userId);
    await Promise.all([
      queryClient.resetQueries({ queryKey: getLinkKey(tripId) }),
      refreshTrip(tripId),
    ]);
  }).mutate;
}
