import type { FileStore, PickedFile, StorePath } from "@duru/client/src/adapters/fileStore";

const CACHE_NAME = "preview.files";

/** Keeps files in the Cache API, so that they outlast a reload as they do a restart. */
export const browserFileStore: FileStore = {
  pickPhoto: () => pickFile("image/*"),
  pickDocument: () => pickFile(""),

  async findFile(path) {
    const response = await (await caches.open(CACHE_NAME)).match(getUrl(path));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async saveFile(path, content, mediaType) {
    const blob = new Blob([content], { type: mediaType });
    await (await caches.open(CACHE_NAME)).put(getUrl(path), new Response(blob));
    return URL.createObjectURL(blob);
  },

  async openFile(uri, { name }) {
    Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  },

  async listDirectory(path) {
    const names = (await listUrls(path)).map((url) => url.slice(getUrl(path).length).split("/")[1]);
    return [...new Set(names)].map((name = "") => decodeURIComponent(name));
  },

  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    await Promise.all((await listUrls(path)).map((url) => cache.delete(url)));
  },
};

function getUrl(path: StorePath): string {
  return [location.origin, ...path.map(encodeURIComponent)].join("/");
}

async function listUrls(path: StorePath): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests.map(({ url }) => url).filter((url) => url.startsWith(`${getUrl(path)}/`));
}

function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const uri = URL.createObjectURL(file);
      resolve({ uri, name: file.name, sizeBytes: file.size, formPart: file });
    };
    input.click();
  });
}
