export type PickedFile = {
  uri: string;
  name: string;
  /** Null when the picker does not report it. */
  sizeBytes: number | null;
  /** What `FormData.append` takes for this file. */
  formPart: Blob;
};

/** The segments of a path under the app's document directory. A file's last one is its name. */
export type StorePath = readonly string[];

export type FileStore = {
  /** Null when the user cancels. */
  pickPhoto: () => Promise<PickedFile | null>;
  pickDocument: () => Promise<PickedFile | null>;
  /** The local URI of a saved file. */
  findFile: (path: StorePath) => Promise<string | null>;
  saveFile: (
    path: StorePath,
    content: Uint8Array<ArrayBuffer>,
    mediaType: string,
  ) => Promise<string>;
  /** Opens the share sheet, which previews, prints or sends the file. */
  openFile: (uri: string, file: { name: string; mediaType: string }) => Promise<void>;
  listDirectory: (path: StorePath) => Promise<string[]>;
  deleteDirectory: (path: StorePath) => Promise<void>;
};
