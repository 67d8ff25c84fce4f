import { test as base, expect } from "@playwright/test";

import { beats, circling, northwards, recording } from "@/__tests__/support/recordings";

import { Driver } from "../dev/node/driver";
import { serveBuild } from "../dev/node/serve";

export { expect };

/** A Thursday. */
const NOW = "2027-01-07T12:00Z";

export const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it
    async ({}, provide) => {
      const { url, stop } = await serveBuild();
      await provide(url);
      stop();
    },
    { scope: "worker" },
  ],
  query: ["?health=empty", { option: true }],

  /** The app as installed. Any test fails that logs a warning or calls another origin. */
  async fresh({ page, origin, query }, provide) {
    const complaints = [];
    page.on("pageerror", (error) => complaints.push(error.stack));
    page.on(
      "console",
      (message) => /error|warning/.test(message.type()) && complaints.push(message.text()),
    );
    page.context().on("request", (request) => {
      const url = new URL(request.url());
      if (url.protocol !== "data:" && url.origin !== origin) complaints.push(url.href);
    });
    await page.clock.install({ time: NOW });
    await page.goto(origin + query);
    await provide(Object.assign(new Driver(page), { complaints }));
    expect(complaints).toEqual([]);
  },

  /** The app after onboarding with a max HR of 190. */
  async app({ fresh }, provide) {
    await fresh.onboard();
    await provide(fresh);
  },
});

/** Due north at 5:00/km: 5 minutes in Z2, 15 in Z4 and 5 in Z5. */
export const FIVE_K = recording({
  id: "5k",
  route: northwards([1500, 10 / 3]),
  heartRate: beats([300, 125], [900, 160], [300, 175]),
  distanceM: 5000,
});

export function loop(id, at, origin?) {
  return recording({
    id,
    at,
    route: circling({ radius: 500, seconds: 1040, origin }),
    heartRate: beats([1040, 140]),
  });
}

export async function open(app, workout) {
  await app.record(workout);
  await app.tap(`row-workout-${workout.id}`);
}

export async function expectTexts(app, texts) {
  for (const [id, text] of Object.entries(texts)) await expect(app.id(id)).toHaveText(text);
}

/** In their order on the screen, which in a recycling list is not that of the page. */
export async function expectRows(app, ids) {
  const shown = (rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.dataset.testid.replace("row-workout-", ""));
  await expect.poll(() => app.rows.evaluateAll(shown)).toEqual(ids);
}

export function returnToForeground(page) {
  return page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}
