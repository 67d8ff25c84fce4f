import type { View } from "react-native";

import type { Size } from "@/lib/map/camera";

export interface PhotoService {
  /** Lets the runner choose one photo, keeps a copy and gives its name. Null if they cancel. */
  pick(): Promise<string | null>;
  /** Null once the copy is gone. */
  uriOf(name: string): Promise<string | null>;
  /** Deletes the copies with any other name. */
  keepOnly(names: string[]): Promise<void>;
  /** The URI of a PNG of the view with exactly this many pixels. */
  capture(view: View, pixels: Size): Promise<string>;
  save(uri: string): Promise<"saved" | "denied">;
  share(uri: string): Promise<void>;
  /** Opens the system settings where adding photos can be allowed. */
  openSettings(): Promise<void>;
  /** Deletes every copied photo and captured card. */
  erase(): Promise<void>;
}
