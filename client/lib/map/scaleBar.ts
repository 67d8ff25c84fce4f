import { METRES_PER, SHORT_UNIT, type LengthUnit, type Units } from "@/lib/numbers/units";

import { pixelsPerWorld, type Camera } from "./camera";
import { metresPerWorldUnit } from "./projection";

const WIDEST_PX = 96;

/** The longest round length that fits the scale, and its width in pixels. */
export function scaleBarFor(
  camera: Camera,
  units: Units,
): { length: number; unit: LengthUnit; width: number } {
  const metresPerPixel = metresPerWorldUnit(camera.y) / pixelsPerWorld(camera.zoom);
  const widestM = WIDEST_PX * metresPerPixel;
  const unit = widestM >= METRES_PER[units] ? units : SHORT_UNIT[units];
  const widest = widestM / METRES_PER[unit];
  const power = 10 ** Math.floor(Math.log10(widest));
  const length = ([5, 2].find((digit) => digit * power <= widest) ?? 1) * power;
  return { length, unit, width: (length / widest) * WIDEST_PX };
}
