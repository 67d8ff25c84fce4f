import { File } from "expo-file-system";
import { Image } from "expo-image";
import { launchImageLibraryAsync } from "expo-image-picker";
import { openSettings } from "expo-linking";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { CARDS, deleteFolder, newFileIn, PHOTOS, PICKED } from "../folders";
import type { PhotoService } from "./PhotoService";

export const phonePhotos: PhotoService = {
  async pick() {
    // The system's picker hands over one image and needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
    if (!assets) return null;
    // The picker's copy is in the cache, which the system may purge.
    const picked = new File(assets[0].uri);
    const copy = newFileIn(PHOTOS, picked.extension);
    await picked.move(copy);
    return copy.name;
  },

  // Found by name each time, because the app's folder on iOS can move.
  async uriOf(name) {
    const copy = new File(PHOTOS, name);
    return copy.exists ? copy.uri : null;
  },

  async keepOnly(names) {
    for (const copy of PHOTOS.exists ? PHOTOS.list() : []) {
      if (!names.includes(copy.name)) copy.delete();
    }
  },

  async capture(view, { width, height }) {
    // view-shot takes the size in points on iOS, and in pixels on Android.
    const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
    // Not as its temporary file, which on Android can land in storage that the app cannot list.
    const png = await captureRef(view, {
      result: "base64",
      width: width / scale,
      height: height / scale,
    });
    // An app that was sent the last card may read it late, so that one stays until now.
    deleteFolder(CARDS);
    const card = newFileIn(CARDS, ".png");
    card.write(png, { encoding: "base64" });
    return card.uri;
  },

  async save(uri) {
    const writeOnly = true;
    if (!(await requestPermissionsAsync(writeOnly, [])).granted) return "denied";
    await Asset.create(uri);
    return "saved";
  },

  share: (uri) => shareAsync(uri, { mimeType: "image/png", UTI: "public.png" }),

  openSettings,

  async erase() {
    [PHOTOS, PICKED, CARDS].forEach(deleteFolder);
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
