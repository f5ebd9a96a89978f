import { useMutation } from "@tanstack/react-query";
import { useAdapters } from "../../adapters";
import { exportUserData } from "../../api/account";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { showToast } from "../../ui";

export function useExportData() {
  const { fileSharer } = useAdapters();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    async mutationFn() {
      const content = JSON.stringify(await exportUserData(), null, 2);
      await fileSharer.shareFile({
        name: "duru-export.json",
        mimeType: "application/json",
        content,
      });
    },
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });
}
