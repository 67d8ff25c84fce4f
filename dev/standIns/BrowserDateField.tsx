import { useFieldStyles } from "@/components/basics/TextField";
import { FONTS } from "@/constants/fonts";
import { SPACE, TOUCH_TARGET } from "@/constants/theme";
import { usePalette } from "@/context/contexts";
import type { DateFieldProps } from "@/services/Services";
import type { ReactElement } from "react";
import { View } from "react-native";

export function BrowserDateField({ label, day, onChange }: DateFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={useFieldStyles().box}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={label}
        value={day ?? ""}
        onChange={({ target }) => onChange(target.value || null)}
        style={{
          boxSizing: "border-box",
          width: "100%",
          height: TOUCH_TARGET,
          padding: `0 ${SPACE.xs}px 0 ${SPACE.sm}px`,
          border: 0,
          background: "none",
          color: day ? palette.ink : palette.inkSoft,
          colorScheme: palette.scheme,
          font: `min(15px, 3.8vw) ${FONTS.text}`,
        }}
      />
    </View>
  );
}
