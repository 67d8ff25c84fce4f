import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./support";
import { tour } from "../dev/node/tour";

test.use({ query: "" });

for (const [theme, width] of [
  ["Light", 320],
  ["Dark", 430],
  ["Trail", 430],
  ["High Contrast", 320],
]) {
  test(`a tour in ${theme} at ${width} wide is quiet, local and accessible`, async ({
    fresh: app,
    page,
  }) => {
    await page.setViewportSize({ width, height: width * 2 });
    const findings = [];
    await tour(app, theme, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      findings.push(...serious.map(({ id, nodes }) => `${screen}: ${id} ${nodes[0].html}`));
    });
    expect(findings).toEqual([]);
  });
}
