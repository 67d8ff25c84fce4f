import type { ReactElement } from "react";

import type { Quantity } from "@/hooks/useFormat";

import { AppText, type AppTextProps } from "./AppText";

export function Figure({ value, unit, ...props }: Quantity & AppTextProps): ReactElement {
  return (
    <AppText variant="figure" {...props}>
      {value}
      {unit && <AppText variant="unit" tone="inkSoft">{` ${unit}`}</AppText>}
    </AppText>
  );
}
