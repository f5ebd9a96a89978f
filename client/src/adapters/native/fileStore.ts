import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import type { FileStore, PickedFile, StorePath } from "../fileStore";

const PARTIAL_FILE_NAME = ".partial";

export const nativeFileStore: FileStore = {
  async pickPhoto() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.fileName ?? "photo", asset.fileSize) : null;
  },

  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.name, asset.size) : null;
  },

  async findFile(path) {
    const file = new File(resolvePath(path));
    return file.exists ? file.uri : null;
  },

  async saveFile(path, content) {
    const file = new File(resolvePath(path));
    // Written under another name first, so that an interruption leaves no truncated file.
    const partialFile = new File(file.parentDirectory, PARTIAL_FILE_NAME);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(content);
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  },

  openFile: (uri, { name, mediaType }) =>
    shareAsync(uri, { mimeType: mediaType, dialogTitle: name }),

  async listDirectory(path) {
    const directory = new Directory(resolvePath(path));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async deleteDirectory(path) {
    const directory = new Directory(resolvePath(path));
    if (directory.exists) directory.delete();
  },
};

function createPickedFile(uri: string, name: string, sizeBytes?: number): PickedFile {
  // React Native's FormData streams the file at `uri`; the DOM's types do not know this form.
  const formPart = { uri, name, type: "application/octet-stream" } as unknown as Blob;
  return { uri, name, sizeBytes: sizeBytes ?? null, formPart };
}

/** expo-file-system leaves `[]^|` unescaped in a URI, and Android's `java.net.URI` rejects them. */
function resolvePath(path: StorePath): string {
  const segments = path.map((segment) =>
    segment.replaceAll("[", "(").replaceAll("]", ")").replace(/[\^|]/g, "_"),
  );
  return Paths.join(Paths.document, ...segments);
}
