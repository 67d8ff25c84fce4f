import { xor } from "es-toolkit/array";
import type { ReactElement } from "react";
import { View } from "react-native";

import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles } from "@/hooks/themedStyles";

import { AppText } from "./AppText";
import { Field } from "./Field";
import { Row } from "./Stack";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends TouchableProps {
  label: string;
  checked?: boolean;
}

export function Chip({ label, checked, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-checked={checked} style={styles.target} {...props}>
      <View style={[styles.pill, checked && styles.checked]}>
        <AppText variant="noteStrong" tone={checked ? "onInk" : "ink"} centred>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChoiceProps<Option, Value> {
  label: string;
  /** Shows the label, which otherwise only a screen reader gets. */
  titled?: boolean;
  options: readonly Option[];
  labelOf: (option: Option) => string;
  value: Value;
  onChange: (value: Value) => void;
}

function ChipGroup<Option extends string>({
  label,
  titled,
  options,
  labelOf,
  value,
  role,
  onTap,
}: Omit<ChoiceProps<Option, Option[]>, "onChange"> & {
  role: "radio" | "checkbox";
  onTap: (option: Option) => void;
}): ReactElement {
  const chips = (
    <Row
      wrap
      role={role === "radio" ? "radiogroup" : "group"}
      aria-label={label}
      style={useStyles().group}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role={role}
          label={labelOf(option)}
          checked={value.includes(option)}
          onPress={() => onTap(option)}
        />
      ))}
    </Row>
  );
  return titled ? <Field label={label}>{chips}</Field> : chips;
}

export function ChooseOne<Option extends string>(props: ChoiceProps<Option, Option>): ReactElement {
  return <ChipGroup {...props} role="radio" value={[props.value]} onTap={props.onChange} />;
}

export function ChooseAny<Option extends string>(
  props: ChoiceProps<Option, Option[]>,
): ReactElement {
  const toggle = (option: Option): void => props.onChange(xor(props.value, [option]));
  return <ChipGroup {...props} role="checkbox" onTap={toggle} />;
}

const useStyles = themedStyles((palette) => ({
  group: { columnGap: 6 },
  target: {
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.xs,
    justifyContent: "center",
  },
  pill: {
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.controlRim,
    backgroundColor: palette.control,
  },
  checked: { backgroundColor: palette.ink, borderColor: palette.ink },
}));
