import Feather from "@expo/vector-icons/Feather";
import { memo, type ReactElement } from "react";

import { usePalette } from "@/context/contexts";

import type { Tone } from "./AppText";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({ name, size = 20, tone = "ink" }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={usePalette()[tone]} aria-hidden />;
});
