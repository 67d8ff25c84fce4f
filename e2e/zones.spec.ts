import { steady } from "@/__tests__/support/recordings";

import { expect, expectTexts, test } from "./support";

async function type(app, fields) {
  for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
}

async function save(app, fields) {
  await type(app, fields);
  await app.press("Save zones");
  await expect(app.control("Discard")).toBeHidden();
}

async function expectZones(app, ranges) {
  const read = (rows) =>
    rows
      .map((row) => [...row.querySelectorAll("input")].map(({ value }) => value).join("–"))
      .join(" ");
  await expect.poll(() => app.id(/zone-row/).evaluateAll(read)).toBe(ranges);
}

test.beforeEach(async ({ app }) => {
  await app.record(steady("treadmill", "2027-01-05T08:00Z", 10, 134));
  await app.tap("tab-zones");
});

test("check 2: max HR 190 gives Z2 114–132 and Z5 171–190", async ({ app }) => {
  await expectZones(app, "95–113 114–132 133–151 152–170 171–190");
  await save(app, { "Resting HR": "50" });
  await expect(app.id("zone-row-2")).toContainText("46–59% of reserve");
});

test("check 3: a custom Z3 stays when max HR changes, and its overlap is flagged", async ({
  app,
}) => {
  await save(app, { "Z3 low": "135", "Z3 high": "150" });
  await save(app, { "Max HR": "200" });
  await app.relaunch();
  await expectTexts(app, { "card-week": /Your zones overlap/, "week-minutes-2": "10 min" });

  await app.tap("tab-zones");
  await expectZones(app, "100–119 120–139 135–150 160–179 180–200");
  await expect(app.id("zone-row-3")).toContainText(/Overlaps Z2.*Custom/);
  await app.press("Reset to calculated", "Save zones");
  await expectZones(app, "100–119 120–139 140–159 160–179 180–200");
  await app.tap("tab-workouts");
  await expect(app.id("card-week")).not.toContainText("overlap");
});

test("check 4: a typed overlap gets an error and cannot be saved", async ({ app }) => {
  await type(app, { "Z2 high": "160", "Z3 low": "140" });
  await expect(app.text("Z2 and Z3 overlap: Z2 ends at 160, but Z3 starts at 140.")).toBeVisible();
  await expect(app.control("Save zones")).toBeDisabled();
  await app.press("Discard");
  await expectZones(app, "95–113 114–132 133–151 152–170 171–190");
});

test("moving a boundary is one edit, and moves the week's minutes", async ({ app }) => {
  await save(app, { "Z2 high": "140", "Z3 low": "141" });
  await app.tap("tab-workouts");
  await expectTexts(app, { "week-minutes-2": "10 min", "week-minutes-3": "0 min" });
});
