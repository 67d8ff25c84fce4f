// Draws the app's icons from its brand mark.

import { BRAND_MARK } from "@/constants/brandMark";
import { PALETTES } from "@/constants/palettes";
import { chromium } from "@playwright/test";

import { SYSTEM_CHROMIUM } from "../node/chromium";

const SIDE = 1024;
const { zones, ink, poster } = PALETTES.dark;

/** Android masks an adaptive icon down to its middle, so the mark is smaller there. */
const ICONS = [
  { name: "icon", share: 0.78, ground: poster.dark, colours: zones },
  { name: "icon-foreground", share: 0.52, ground: "transparent", colours: zones },
  { name: "icon-monochrome", share: 0.52, ground: "transparent", colours: zones.map(() => ink) },
];

function markup({ share, ground, colours }: (typeof ICONS)[number]): string {
  const { viewBox, strokeWidth, legs, start, finish } = BRAND_MARK;
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
    <svg width="${SIDE * share}" viewBox="${viewBox}" fill="none" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round">
      ${legs.map(({ zone, path }) => `<path d="${path}" stroke="${colours[zone]}"/>`).join("")}
      <circle cx="${start.cx}" cy="${start.cy}" r="${start.r}" stroke="${ink}" stroke-width="${strokeWidth / 2}"/>
      <circle cx="${finish.cx}" cy="${finish.cy}" r="${finish.r}" fill="${ink}"/>
    </svg>`;
}

async function draw(): Promise<void> {
  const browser = await chromium.launch(SYSTEM_CHROMIUM);
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  for (const icon of ICONS) {
    await page.setContent(markup(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
