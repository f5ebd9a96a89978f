import { useMutation } from "@tanstack/react-query";
import { useAdapters } from "../../adapters";
import { requestSignInCode, verifySignInCode } from "../../api/account";
import { startSession } from "../../api/session";
import { useFormat } from "../../hooks/useFormat";

export function useRequestCode() {
  const { language } = useFormat();
  return useMutation({ mutationFn: (email: string) => requestSignInCode({ email, language }) });
}

export function useVerifyCode(email: string) {
  const { language } = useFormat();
  const { tokenStore } = useAdapters();
  return useMutation({
    async mutationFn(code: string) {
      const result = await verifySignInCode({ email, code, language });
      await startSession(tokenStore, result);
      return result;
    },
  });
}
