// Takes the README's pictures from the sample athlete.
import { chromium } from "@playwright/test";

import { SYSTEM_CHROMIUM } from "../node/chromium";
import { Driver } from "../node/driver";
import { serveBuild } from "../node/serve";
import { tour } from "../node/tour";

const PICTURED = ["workouts", "workout", "zone-time", "share"];
/** Long enough for a pressed button to come back up. */
const SETTLE_MS = 300;

async function takeScreenshots(): Promise<void> {
  const { url, stop } = await serveBuild();
  const browser = await chromium.launch(SYSTEM_CHROMIUM);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: "en-IE",
    timezoneId: "Europe/London",
  });
  await page.clock.install({ time: "2027-01-07T19:00Z" });
  await page.goto(url);
  await tour(new Driver(page), "Dark", async (screen) => {
    if (!PICTURED.includes(screen)) return;
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${screen}.png` });
  });
  await browser.close();
  stop();
}

void takeScreenshots();
