import { useState, type ReactElement } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { FONTS } from "@/constants/fonts";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { usePalette } from "@/context/contexts";
import { themedStyles } from "@/hooks/themedStyles";

import { AppText } from "./AppText";
import { Field, type FieldProps } from "./Field";
import { Row } from "./Stack";

interface InputProps extends TextInputProps {
  label: string;
  unit?: string;
  invalid?: boolean;
}

/** The box alone, for where its label and its error are laid out elsewhere. */
export function Input({ label, unit, invalid, ...props }: InputProps): ReactElement {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Row gap="none" style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance={palette.scheme}
        maxFontSizeMultiplier={1.4}
        onBlur={() => setFocused(false)}
        onFocus={() => setFocused(true)}
        placeholderTextColor={palette.inkSoft}
        returnKeyType="done"
        style={[styles.input, props.inputMode && styles.figures]}
        {...props}
      />
      {unit && (
        <AppText variant="figureSmall" tone="inkSoft" style={styles.unit}>
          {unit}
        </AppText>
      )}
    </Row>
  );
}

export function TextField({ fault, fill, ...props }: InputProps & FieldProps): ReactElement {
  return (
    <Field label={props.label} fault={fault} fill={fill}>
      <Input invalid={fault !== undefined} {...props} />
    </Field>
  );
}

export const useFieldStyles = themedStyles((palette) => ({
  box: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.fieldRim,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.ink, boxShadow: `0 0 0 1px ${palette.ink}` },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    color: palette.ink,
    fontFamily: FONTS.text,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  figures: { fontFamily: FONTS.figuresStrong },
  unit: { paddingRight: SPACE.md },
}));
