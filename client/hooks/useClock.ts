import { useEffect, useState } from "react";

import { useForeground } from "./useForeground";

const MINUTE_MS = 60_000;

/** Ticks on the minute, so the week turns exactly at midnight, and again after any sleep. */
export function useClock(): Date {
  const [now, setNow] = useState(() => new Date());
  useForeground(() => setNow(new Date()));
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
