/* eslint-disable react-hooks/refs -- a gesture's callbacks run on touches, never while rendering */
import { useRef, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { TOUCH_TARGET } from "@/constants/theme";
import type { Point } from "@/lib/map/projection";

interface DragHandleProps extends PropsWithChildren {
  at: Point;
  /** Gets the finger's place in the parent view. */
  onDrag: (to: Point) => void;
  testID: string;
}

export function DragHandle({ at, onDrag, testID, children }: DragHandleProps): ReactElement {
  const left = at.x - TOUCH_TARGET / 2;
  const top = at.y - TOUCH_TARGET / 2;
  // The handle moves under the finger, so the drag is measured from the parent, which does not.
  const parentOrigin = useRef({ x: 0, y: 0 });

  function follow({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void {
    const { x, y } = parentOrigin.current;
    onDrag({ x: absoluteX - x, y: absoluteY - y });
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      parentOrigin.current = { x: absoluteX - x - left, y: absoluteY - y - top };
    })
    .onUpdate(follow);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onDrag({ x: left + x, y: top + y }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} style={[styles.handle, { left, top }]} testID={testID}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
