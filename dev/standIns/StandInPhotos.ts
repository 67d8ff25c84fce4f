import type { Size } from "@/lib/map/camera";
import type { PhotoService } from "@/services/photos/PhotoService";
import { launchImageLibraryAsync } from "expo-image-picker";
import { domToPng } from "modern-screenshot";
import type { View } from "react-native";

/** The browser's Cache Storage plays the app's folder of copied photos. */
const COPIES = "beatpath-photos";

function download(href: string): void {
  Object.assign(document.createElement("a"), { href, download: "beatpath.png" }).click();
}

export class StandInPhotos implements PhotoService {
  /** The photo library, as PNG data URIs. */
  readonly saved: string[] = [];
  private granted = true;

  setAccess(granted: boolean): void {
    this.granted = granted;
  }

  async pick(): Promise<string | null> {
    const file = (await launchImageLibraryAsync({ mediaTypes: ["images"] })).assets?.[0].file;
    if (!file) return null;
    const name = crypto.randomUUID();
    await (await caches.open(COPIES)).put(`/${name}`, new Response(file));
    return name;
  }

  async uriOf(name: string): Promise<string | null> {
    const copy = await caches.match(`/${name}`);
    return copy ? URL.createObjectURL(await copy.blob()) : null;
  }

  async keepOnly(names: string[]): Promise<void> {
    const copies = await caches.open(COPIES);
    for (const copy of await copies.keys()) {
      if (!names.includes(new URL(copy.url).pathname.slice(1))) await copies.delete(copy);
    }
  }

  /** view-shot's web build redraws the page by hand, and misplaces text and stretches photos. */
  capture(view: View, pixels: Size): Promise<string> {
    const scale = devicePixelRatio;
    // The library rounds its canvas down, which a fractional scale would turn into a lost pixel.
    const [width, height] = [pixels.width, pixels.height].map((side) => (side + 0.01) / scale);
    return domToPng(view as unknown as HTMLElement, { width, height, scale });
  }

  async save(uri: string): Promise<"saved" | "denied"> {
    if (!this.granted) return "denied";
    this.saved.push(uri);
    download(uri);
    return "saved";
  }

  async share(uri: string): Promise<void> {
    download(uri);
  }

  /** As if the runner had switched access on there. */
  async openSettings(): Promise<void> {
    this.granted = true;
  }

  async erase(): Promise<void> {
    await caches.delete(COPIES);
  }
}
