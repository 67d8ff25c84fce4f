import { isEqual } from "es-toolkit/predicate";
import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/lib/map/camera";

/** A view's size, null until it is laid out. A hidden view keeps the size that it last had. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const next = { width: layout.width, height: layout.height };
    if (next.width > 0 && next.height > 0 && !isEqual(next, size)) setSize(next);
  }
  return [size, onLayout];
}
