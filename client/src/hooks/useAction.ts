import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ApiError } from "../api/errors";
import { showToast } from "../ui";
import { useErrorMessage } from "./useErrorMessage";

/** A mutation that calls the server or queues an edit, and shows its failure in a toast. */
export function useAction<Input = void, Result = void>(
  action: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: action,
    onError: (error) =>
      showToast({
        message: error instanceof ApiError ? getErrorMessage(error) : t("sync.storageFailed"),
      }),
  });
}
