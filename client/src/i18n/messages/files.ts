import { defineMessages } from "../defineMessages";

export const files = defineMessages({
  en: {
    errors: {
      file_too_large: "Files can be up to 20 MB.",
      photo_too_large: "Photos can be up to 50 megapixels.",
      unsupported_file:
        "Choose a photo, a PDF, a Wallet pass, or a Word, Excel or PowerPoint file.",
    },
  },
  ko: {
    errors: {
      file_too_large: "파일은 20MB까지 올릴 수 있어요.",
      photo_too_large: "사진은 5천만 화소까지 올릴 수 있어요.",
      unsupported_file: "사진, PDF, 지갑 패스, 워드·엑셀·파워포인트 파일만 올릴 수 있어요.",
    },
  },
});
