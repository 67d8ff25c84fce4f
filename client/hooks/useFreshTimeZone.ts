import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { useState } from "react";

import { useForeground } from "./useForeground";

const phoneTimeZone = (): string | null => getCalendars()[0].timeZone;

/**
 * Hermes keeps the time zone that it started in (facebook/hermes#1751), and JavaScript cannot reset
 * it. So on coming back in another zone the app starts its engine anew.
 */
export function useFreshTimeZone(): void {
  const [startedIn] = useState(phoneTimeZone);
  useForeground(() => {
    if (phoneTimeZone() !== startedIn) void reloadAppAsync("The time zone has changed");
  });
}
