export type SharedFile = {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
};

export type FileSharer = {
  /** Opens the share sheet, from which the user saves or sends the file. */
  shareFile: (file: SharedFile) => Promise<void>;
};
