import { type BrowserContext, test as base, expect, type Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";
import { createFormatters, type Formatters } from "../../client/src/i18n/formatters";
import { type Language, resources } from "../../client/src/i18n/resources";
import { API_URL } from "./addresses";
import { BUNDLE_FILE } from "./previewBundle";

const PHONE_INSETS = { top: 50, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0 };
const ANIMATION_SETTLE_MS = 600;

type Fixtures = {
  language: Language;
  /** The app's own messages, so that one test runs in both languages. */
  t: TFunction;
  format: Formatters;
  /** Opens another phone, with storage of its own. */
  openPhone: (options?: { timezoneId: string }) => Promise<Page>;
  /** Writes screenshots/<language>/<name>.png. */
  capture: (name: string, source?: Page) => Promise<void>;
};

/** Sets what `getPreviewSetting(name)` returns, from the next page load on. */
export async function setPreviewSetting(context: BrowserContext, name: string, value: string) {
  await context.addInitScript(
    ([key, text]) => localStorage.setItem(key, text),
    [`preview.${name}`, value],
  );
}

/** Runs in the page. A lazy image outside the viewport would never load. */
function areImagesLoaded(): boolean {
  for (const image of document.images) image.loading = "eager";
  return [...document.images].every((image) => image.complete);
}

async function preparePhone(page: Page, pageErrors: Error[]): Promise<Page> {
  page.on("pageerror", (error) => pageErrors.push(error));
  await setPreviewSetting(page.context(), "apiUrl", API_URL);
  await page.route("**/index.tsx.bundle?*", (route) => route.fulfill({ path: BUNDLE_FILE }));
  const isSmall = (page.viewportSize()?.height ?? 0) < 700;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: isSmall ? SMALL_PHONE_INSETS : PHONE_INSETS,
  });
  return page;
}

export const test = base.extend<Fixtures & { pageErrors: Error[] }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  pageErrors: async ({}, use) => {
    const errors: Error[] = [];
    await use(errors);
    expect(errors, "uncaught errors in the app").toEqual([]);
  },
  page: async ({ page, pageErrors }, use) => use(await preparePhone(page, pageErrors)),
  openPhone: async ({ browser, pageErrors }, use) => {
    const pages: Page[] = [];
    await use(async (options) => {
      const page = await browser.newPage(options);
      pages.push(page);
      return preparePhone(page, pageErrors);
    });
    await Promise.all(pages.map((page) => page.close()));
  },
  language: ({ locale }, use) => use(locale?.startsWith("ko") ? "ko" : "en"),
  t: async ({ language }, use) =>
    use(
      await createInstance().init({
        resources,
        lng: language,
        interpolation: { escapeValue: false },
      }),
    ),
  format: ({ t, language }, use) => use(createFormatters(t, language)),
  capture: ({ page, language }, use) =>
    use(async (name, source = page) => {
      await source.waitForTimeout(ANIMATION_SETTLE_MS);
      await source.waitForFunction(areImagesLoaded);
      await source.screenshot({ path: `screenshots/${language}/${name}.png` });
    }),
});

export { expect };

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}
