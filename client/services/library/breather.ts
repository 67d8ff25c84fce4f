import { delay } from "es-toolkit/promise";

const LONGEST_STRETCH_MS = 8;

/** Awaited inside a long loop, it lets the screen draw whenever half a frame has gone by. */
export function breather(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < LONGEST_STRETCH_MS) return;
    await delay(0);
    since = performance.now();
  };
}
