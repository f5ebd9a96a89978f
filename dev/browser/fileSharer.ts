import type { FileSharer } from "@duru/client/src/adapters/fileSharer";

export const browserFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
