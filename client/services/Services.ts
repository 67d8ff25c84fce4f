import type { ComponentType } from "react";

import type { HealthSource } from "./health/HealthSource";
import type { MapService } from "./map/MapView";
import type { PhotoService } from "./photos/PhotoService";

export interface DateFieldProps {
  label: string;
  /** A local day such as "2027-01-09". */
  day: string | null;
  onChange: (day: string | null) => void;
}

/** Everything of the device that the app needs. An entry point builds these and hands them in. */
export interface Services {
  health: HealthSource;
  map: MapService;
  photos: PhotoService;
  DateField: ComponentType<DateFieldProps>;
  /** A light tick under the finger. */
  tick(): void;
}
