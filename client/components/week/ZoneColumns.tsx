import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { AppText } from "@/components/basics/AppText";
import { Row } from "@/components/basics/Stack";
import { Touchable } from "@/components/basics/Touchable";
import { ZoneStack } from "@/components/zones/ZoneStack";
import { spokenZoneTimes } from "@/components/zones/zoneWords";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/contexts";
import { themedStyles } from "@/hooks/themedStyles";
import { msInZones, type ZoneTimes } from "@/lib/zones/zoneTimes";

export interface ZoneColumn {
  times: ZoneTimes;
  minutes?: number;
  label: string;
  spokenName: string;
  isNow?: boolean;
  chosen: boolean;
  onPress?: () => void;
}

interface ZoneColumnsProps {
  columns: ZoneColumn[];
  summary: string;
  /** Draws a dashed line at this height. */
  guideMs?: number;
  testID: string;
}

const TALLEST = 92;
const EMPTY = 2;
const LABEL_HEIGHT = 26;
const FIGURE_HEIGHT = 22;
/** The labels have a column's width and no more. */
const LARGEST_TEXT = 1.15;

export function ZoneColumns({
  columns,
  summary,
  guideMs = 0,
  testID,
}: ZoneColumnsProps): ReactElement {
  const styles = useStyles();
  const { inkSoft } = usePalette();
  const mostMs = Math.max(1, guideMs, ...columns.map(({ times }) => msInZones(times)));
  const heightOf = (ms: number): number => Math.max(EMPTY, Math.round((ms / mostMs) * TALLEST));

  return (
    <Row gap="none" testID={testID}>
      <View accessible role="img" aria-label={summary} style={styles.backdrop}>
        {guideMs > 0 && (
          <Svg width="100%" height={2} style={{ marginBottom: LABEL_HEIGHT + heightOf(guideMs) }}>
            <Line x1={0} x2="100%" y1={1} y2={1} stroke={inkSoft} strokeDasharray="3 4" />
          </Svg>
        )}
      </View>
      {columns.map(({ times, minutes, label, spokenName, isNow, chosen, onPress }, index) => (
        <Touchable
          key={index}
          role="checkbox"
          aria-checked={chosen}
          aria-label={`${spokenName}: ${spokenZoneTimes(times)}`}
          disabled={!onPress}
          onPress={onPress}
          style={[styles.column, chosen && styles.chosen]}
        >
          <AppText variant="tiny" centred maxFontSizeMultiplier={LARGEST_TEXT} style={styles.wide}>
            {minutes || ""}
          </AppText>
          <View style={styles.bar}>
            <ZoneStack upright times={times} height={heightOf(msInZones(times))} />
          </View>
          <View style={[styles.wide, styles.label]}>
            <AppText
              variant="tiny"
              tone={isNow ? "onInk" : "inkSoft"}
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={isNow && styles.now}
            >
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  backdrop: { position: "absolute", inset: 0, justifyContent: "flex-end" },
  column: {
    flex: 1,
    height: FIGURE_HEIGHT + TALLEST + LABEL_HEIGHT,
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: SPACE.sm,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chosen: { borderColor: palette.fieldRim, backgroundColor: palette.field },
  bar: { width: "74%", marginTop: 3 },
  wide: { width: 36 },
  label: { height: LABEL_HEIGHT, alignItems: "center", justifyContent: "center" },
  now: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: palette.ink,
  },
}));
