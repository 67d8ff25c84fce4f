import type { Palette } from "@/constants/palettes";
import type { Library } from "@/services/library/library";
import type { Services } from "@/services/Services";

import { requiredContext } from "./requiredContext";

export interface Action {
  label: string;
  onPress: () => void;
}

export type ShowToast = (message: string, action?: Action) => void;

export const [ServicesContext, useServices] = requiredContext<Services>("Services");
export const [LibraryContext, useLibrary] = requiredContext<Library>("The library");
export const [PaletteContext, usePalette] = requiredContext<Palette>("The palette");
export const [ToastContext, useToast] = requiredContext<ShowToast>("The toast");
/** A new `Date` each minute and on each return to the app, when the time zone may differ too. */
export const [NowContext, useNow] = requiredContext<Date>("The time");
