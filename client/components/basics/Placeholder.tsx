import type { ReactElement } from "react";
import { View } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import type { Action } from "@/context/contexts";
import { themedStyles } from "@/hooks/themedStyles";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Stack } from "./Stack";

export interface PlaceholderProps {
  icon: IconName;
  title?: string;
  text: string;
  action?: Action;
}

/** Stands where content would be: says why there is none, and what to do next. */
export function Placeholder({ icon, title, text, action }: PlaceholderProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="lg" style={styles.placeholder}>
      <View style={styles.disc}>
        <Icon name={icon} size={26} />
      </View>
      {title && (
        <AppText variant="title" role="heading" centred>
          {title}
        </AppText>
      )}
      <AppText tone="inkSoft" centred>
        {text}
      </AppText>
      {action && <Button kind="main" {...action} />}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  placeholder: { padding: SPACE.xl },
  disc: {
    alignSelf: "center",
    padding: SPACE.lg,
    borderRadius: RADIUS.round,
    backgroundColor: palette.control,
  },
}));
