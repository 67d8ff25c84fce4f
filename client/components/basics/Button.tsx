import type { ReactElement } from "react";

import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles } from "@/hooks/themedStyles";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const TONES = { main: "onInk", quiet: "ink", danger: "danger" } as const;

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** Shares the free room in a row. */
  fill?: boolean;
}

export function Button({ label, kind = "quiet", icon, fill, ...props }: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.target, styles.button, styles[kind], fill && styles.fill]} {...props}>
      {icon && <Icon name={icon} size={17} tone={TONES[kind]} />}
      <AppText variant="strong" tone={TONES[kind]} centred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  /** Gives it a ground of its own, for use over a map. */
  raised?: boolean;
}

export function IconButton({ label, icon, raised, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.target, raised && styles.raised]} {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  button: { flexDirection: "row", gap: SPACE.sm, padding: SPACE.md, borderWidth: 1 },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  main: { backgroundColor: palette.ink, borderColor: palette.ink },
  quiet: { backgroundColor: palette.control, borderColor: palette.controlRim },
  danger: { borderColor: palette.danger },
  raised: {
    backgroundColor: palette.card[0],
    borderWidth: 1,
    borderColor: palette.cardLight,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
}));
