import { defineConfig } from "@playwright/test";

import { SYSTEM_CHROMIUM } from "./dev/node/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: SYSTEM_CHROMIUM,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-IE",
    timezoneId: "UTC",
    screenshot: "only-on-failure",
  },
});
