import { Directory, File, Paths } from "expo-file-system";

/** `plugins/withoutBackups.js` keeps this one out of iCloud by its name. */
export const PHOTOS = new Directory(Paths.document, "photos");
export const CARDS = new Directory(Paths.cache, "cards");
export const MAP_IMAGES = new Directory(Paths.cache, "map-images");
/** Where expo-image-picker leaves its copies. */
export const PICKED = new Directory(Paths.cache, "ImagePicker");

/** Names are made here, so none ever holds a user's text. */
export function newFileIn(folder: Directory, extension: string): File {
  folder.create({ idempotent: true, intermediates: true });
  return new File(folder, `beatpath-${Math.random().toString(36).slice(2)}${extension}`);
}

export function deleteFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}
