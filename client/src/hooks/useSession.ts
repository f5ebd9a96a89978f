import { useMutation, useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useAdapters } from "../adapters";
import { refreshUser, updateUser, userQuery } from "../api/account";
import { revokeSignedOutTokens } from "../api/tokenRevocation";
import { tokenAtom, type User, userAtom } from "../state/session";
import { useFormat } from "./useFormat";
import { useSocketEvent } from "./useSocketEvent";

/** Null for a guest. Available offline, and after the token has expired. */
export function useUser(): User | null {
  return useAtomValue(userAtom);
}

/** Whether calls that need an account can succeed. */
export function useIsSignedIn(): boolean {
  return useAtomValue(tokenAtom) !== null;
}

export function useUpdateUser() {
  return useMutation({ mutationFn: updateUser });
}

/** Mounted once. Keeps the user fresh, and gives the server the language for its PDFs and pages. */
export function useUserSync(): void {
  const { language } = useFormat();
  const { data } = useQuery({ ...userQuery, enabled: useIsSignedIn() });
  const { mutate } = useUpdateUser();
  const userId = data?.id;
  const hasOtherLanguage = useUser()?.language !== language;
  useSocketEvent("userChanged", refreshUser);

  useEffect(() => {
    if (userId && hasOtherLanguage) mutate({ language });
  }, [userId, hasOtherLanguage, language, mutate]);
}

/** Mounted once. Completes offline sign-outs at launch, on focus and on reconnect. */
export function useTokenRevocation(): void {
  const { tokenStore } = useAdapters();
  useQuery({
    queryKey: ["tokenRevocation"],
    queryFn: () => revokeSignedOutTokens(tokenStore).then(() => null),
    staleTime: 0,
  });
}
