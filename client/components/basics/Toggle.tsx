import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles } from "@/hooks/themedStyles";

import { AppText } from "./AppText";
import { Stack } from "./Stack";
import { Touchable } from "./Touchable";

interface ToggleProps extends PropsWithChildren {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A switch whose whole row can be tapped, in ink where the system's would bring a hue. */
export function Toggle({ label, on, onChange, children }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      <Stack gap="none" fill>
        <AppText variant="strong">{label}</AppText>
        {children}
      </Stack>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: TOUCH_TARGET },
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.fieldRim,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.ink, borderColor: palette.ink },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: palette.inkSoft },
  thumbOn: { backgroundColor: palette.onInk },
}));
