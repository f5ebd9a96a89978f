import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileSharer } from "../fileSharer";

export const nativeFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
