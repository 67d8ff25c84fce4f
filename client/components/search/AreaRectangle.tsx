/* eslint-disable react-hooks/refs -- a gesture's callbacks run on touches, never while rendering */
import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Rect } from "react-native-svg";

import { DragHandle } from "@/components/map/DragHandle";
import { usePalette } from "@/context/contexts";
import { themedStyles } from "@/hooks/themedStyles";
import { toScreen, toWorld, type Viewport } from "@/lib/map/camera";
import { boxAround, type Point } from "@/lib/map/projection";

/** Two opposite corners in world coordinates, in any order, so one can be dragged past the other. */
export type Corners = [Point, Point];

interface RectangleProps {
  viewport: Viewport;
  onChange: (corners: Corners) => void;
}

/** Covers the map, so that a drag draws a rectangle in place of panning. */
export function DrawingSurface({
  viewport,
  onChange,
  onDone,
}: RectangleProps & { onDone: () => void }): ReactElement {
  const origin = useRef<Point>({ x: 0, y: 0 });
  const draw = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(6)
    .onBegin((at) => (origin.current = toWorld(at, viewport)))
    .onUpdate((at) => onChange([origin.current, toWorld(at, viewport)]))
    .onEnd(onDone);
  return (
    <GestureDetector gesture={draw}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** Which of the two corners gives each handle its x and its y. */
const HANDLES = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

export function AreaRectangle({
  corners,
  viewport,
  onChange,
}: RectangleProps & { corners: Corners }): ReactElement {
  const styles = useStyles();
  const { ink } = usePalette();
  const onScreen = corners.map((corner) => toScreen(corner, viewport));
  const { left, top, right, bottom } = boxAround(onScreen);

  function drag([xFrom, yFrom]: number[], to: Point): void {
    const moved: Corners = [{ ...corners[0] }, { ...corners[1] }];
    const { x, y } = toWorld(to, viewport);
    moved[xFrom].x = x;
    moved[yFrom].y = y;
    onChange(moved);
  }

  return (
    <>
      <View aria-hidden style={styles.outline}>
        <Svg {...viewport.size}>
          <Rect
            x={left}
            y={top}
            width={right - left}
            height={bottom - top}
            fill={ink}
            fillOpacity={0.1}
            stroke={ink}
            strokeWidth={2}
          />
        </Svg>
      </View>
      {HANDLES.map((handle, index) => (
        <DragHandle
          key={index}
          at={{ x: onScreen[handle[0]].x, y: onScreen[handle[1]].y }}
          onDrag={(to) => drag(handle, to)}
          testID={`area-corner-${index}`}
        >
          <View style={styles.knob} />
        </DragHandle>
      ))}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  outline: { position: "absolute", inset: 0, pointerEvents: "none" },
  knob: {
    width: 18,
    height: 18,
    borderRadius: 5,
    borderWidth: 3,
    borderColor: palette.ink,
    backgroundColor: palette.routeCasing,
  },
}));
