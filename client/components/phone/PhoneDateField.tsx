import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { t } from "i18next";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { IconButton } from "@/components/basics/Button";
import { Dialog } from "@/components/basics/Dialog";
import { Row } from "@/components/basics/Stack";
import { useFieldStyles } from "@/components/basics/TextField";
import { Touchable } from "@/components/basics/Touchable";
import { SPACE, TOUCH_TARGET } from "@/constants/theme";
import { usePalette } from "@/context/contexts";
import { dayStart, toDay } from "@/lib/weeks/calendar";
import type { DateFieldProps } from "@/services/Services";

/** The system's date picker has no "no date", so the field around it is the app's own. */
export function PhoneDateField({ label, day, onChange }: DateFieldProps): ReactElement {
  const { scheme } = usePalette();
  const [onWheels, setOnWheels] = useState<Date | null>(null);
  const text = day ? format(dayStart(day), "d MMM yyyy") : t("search.any");

  function choose(date: Date): void {
    onChange(toDay(date.getTime()));
    setOnWheels(null);
  }

  function open(): void {
    const value = day ? new Date(dayStart(day)) : new Date();
    if (Platform.OS === "ios") setOnWheels(value);
    else
      DateTimePickerAndroid.open({ value, mode: "date", onValueChange: (_, date) => choose(date) });
  }

  return (
    <Row gap="none" style={useFieldStyles().box}>
      <Touchable aria-label={`${label}: ${text}`} onPress={open} style={styles.day}>
        <AppText tone={day ? "ink" : "inkSoft"}>{text}</AppText>
      </Touchable>
      {day && (
        <IconButton
          icon="x"
          label={t("search.clearDate", { label })}
          onPress={() => onChange(null)}
        />
      )}
      {onWheels && (
        <Dialog
          title={label}
          confirm={{ label: t("search.done"), onPress: () => choose(onWheels) }}
          onCancel={() => setOnWheels(null)}
        >
          <DateTimePicker
            value={onWheels}
            mode="date"
            display="spinner"
            themeVariant={scheme}
            onValueChange={(_, date) => setOnWheels(date)}
            style={styles.wheels}
          />
        </Dialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: "center", paddingLeft: SPACE.md },
  wheels: { alignSelf: "center" },
});
