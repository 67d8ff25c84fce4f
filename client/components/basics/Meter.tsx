import { clamp } from "es-toolkit/math";
import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { usePalette } from "@/context/contexts";

/** Enough to be seen, so that a little never looks like nothing. */
const LEAST_SHOWN = 0.02;

interface MeterProps {
  share: number;
  colour: string;
  height?: number;
}

export function Meter({ share, colour, height = 6 }: MeterProps): ReactElement {
  const bar = { height, rx: height / 2 };
  return (
    <Svg width="100%" height={height} aria-hidden>
      <Rect {...bar} width="100%" fill={usePalette().control} />
      {share > 0 && (
        <Rect {...bar} width={`${clamp(share, LEAST_SHOWN, 1) * 100}%`} fill={colour} />
      )}
    </Svg>
  );
}
