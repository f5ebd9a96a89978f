import { request } from "@playwright/test";
import { PREVIEW_URL } from "./addresses";

const BUNDLE_TIMEOUT_MS = 480_000;

/** Builds the bundle before the first test, so that no test's timeout pays for it. */
export default async function warmUpPreview(): Promise<void> {
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: BUNDLE_TIMEOUT_MS });
  const page = await (await client.get("/")).text();
  const bundlePath = page.match(/<script src="([^"]+)"/)?.[1] ?? "";
  const bundle = await client.get(bundlePath);
  if (!bundle.ok()) throw new Error(`The preview bundle failed: ${await bundle.text()}`);
  await client.dispose();
}
