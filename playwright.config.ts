import { execFileSync } from "node:child_process";
import { defineConfig } from "@playwright/test";
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from "./e2e/support/addresses";

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  globalSetup: "./e2e/support/previewBundle.ts",
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: {
      width: Number(process.env.SCREEN_WIDTH ?? 390),
      height: Number(process.env.SCREEN_HEIGHT ?? 844),
    },
    locale: "en-GB",
    timezoneId: "Asia/Seoul",
    reducedMotion: "reduce",
    screenshot: "only-on-failure",
    launchOptions: { executablePath },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "benchmarks", testDir: "e2e/benchmarks", timeout: 900_000, workers: 1 },
    { name: "screenshots-en", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
    {
      name: "screenshots-ko",
      testDir: "e2e/screenshots",
      use: { deviceScaleFactor: 2, locale: "ko-KR" },
    },
  ],
  webServer: [
    {
      command: "poetry -C server run python -m dev --scratch",
      url: `${API_URL}/health`,
      env: { PORT: String(API_PORT), PUBLIC_URL: API_URL, GUEST_RATE_LIMIT: "10000/minute" },
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx expo start dev/browser --no-dev --offline --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      env: { EXPO_UNSTABLE_HEADLESS: "1", EXPO_NO_TELEMETRY: "1" },
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
