import { clamp } from "es-toolkit/math";
import { useMemo, type KeyboardEvent, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { themedStyles } from "@/hooks/themedStyles";
import type { MoveCursor } from "@/hooks/useCursor";
import { useSize } from "@/hooks/useSize";
import { profileOf, type ProfileData } from "@/lib/charts/profile";
import { nearestIndex } from "@/lib/numbers/series";

import { spokenPoint, type PointWords } from "./pointWords";
import { GUTTER, ProfileDrawing } from "./ProfileDrawing";

interface ScrubChartProps {
  data: ProfileData;
  summary: string;
  index?: number;
  point: PointWords | null;
  onMove: MoveCursor;
}

const PLOT_HEIGHT = 96;
/** How many steps take a screen reader or the arrow keys from end to end. */
const STEPS = 50;
const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const DIRECTIONS: Partial<Record<string, number>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

export function ScrubChart({ data, summary, index, point, onMove }: ScrubChartProps): ReactElement {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const drawn = useMemo(() => {
    if (!size) return null;
    const plot = { width: size.width - GUTTER.left - GUTTER.right, height: PLOT_HEIGHT };
    return { plot, profile: profileOf(data, plot) };
  }, [data, size]);
  const { values } = data.along;
  const last = values.length - 1;

  function scrubTo({ x }: { x: number }): void {
    if (!drawn) return;
    const atEnd = x - GUTTER.left >= drawn.plot.width;
    onMove(atEnd ? last : nearestIndex(values, drawn.profile.along.valueAt(x - GUTTER.left)));
  }

  function step(action: string): void {
    const direction = DIRECTIONS[action];
    if (!direction) return;
    onMove((from) =>
      from === null ? 0 : clamp(from + direction * Math.ceil(last / STEPS), 0, last),
    );
  }

  // Sideways only, so that a vertical drag still scrolls the panel.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-3, 3])
    .onStart(scrubTo)
    .onUpdate(scrubTo);
  const tap = Gesture.Tap().runOnJS(true).onStart(scrubTo);
  // Only a browser sends keys, and React Native's types do not know the prop.
  const keys: object = { onKeyDown: ({ key }: KeyboardEvent) => step(key) };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={index ?? 0}
        aria-valuetext={point ? spokenPoint(point) : undefined}
        tabIndex={0}
        onLayout={onLayout}
        style={styles.chart}
        testID="chart-scrub"
        {...keys}
      >
        {drawn && <ProfileDrawing {...drawn} />}
        {drawn && index !== undefined && (
          <View
            style={[styles.cursor, { left: drawn.profile.along.position(values[index]) }]}
            testID="chart-cursor"
          >
            {drawn.profile.line && data.line.values[index] > 0 && (
              <View
                style={[styles.knob, { top: drawn.profile.line.position(data.line.values[index]) }]}
              />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { height: GUTTER.top + PLOT_HEIGHT + GUTTER.bottom },
  cursor: {
    position: "absolute",
    top: GUTTER.top,
    marginLeft: GUTTER.left - 0.5,
    width: 1,
    height: PLOT_HEIGHT,
    backgroundColor: palette.ink,
    pointerEvents: "none",
  },
  knob: { width: 9, height: 9, margin: -4, borderRadius: 4.5, backgroundColor: palette.ink },
}));
