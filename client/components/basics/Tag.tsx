import type { ReactElement } from "react";

import { RADIUS, SPACE } from "@/constants/theme";
import { themedStyles } from "@/hooks/themedStyles";

import { AppText } from "./AppText";

export function Tag({ label }: { label: string }): ReactElement {
  return (
    <AppText variant="tiny" style={useStyles().tag}>
      {label}
    </AppText>
  );
}

const useStyles = themedStyles((palette) => ({
  tag: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.fieldRim,
  },
}));
