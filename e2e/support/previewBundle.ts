import { mkdir, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { request } from "@playwright/test";
import { PREVIEW_URL } from "./addresses";

const BUNDLE_TIMEOUT_MS = 480_000;

export const BUNDLE_FILE = "dev/browser/.expo/preview.bundle.js";

/** Saves the bundle once for all tests: Metro takes seconds to serialise it on every request. */
export default async function savePreviewBundle(): Promise<void> {
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: BUNDLE_TIMEOUT_MS });
  const page = await (await client.get("/")).text();
  const bundlePath = page.match(/<script src="([^"]+)"/)?.[1] ?? "";
  const bundle = await client.get(bundlePath);
  if (!bundle.ok()) throw new Error(`The preview bundle failed: ${await bundle.text()}`);
  await mkdir(dirname(BUNDLE_FILE), { recursive: true });
  await writeFile(BUNDLE_FILE, await bundle.body());
  await client.dispose();
}
