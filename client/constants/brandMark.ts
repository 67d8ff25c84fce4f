/** A route shaped like a heartbeat, through the five zones. The app's icons are drawn from it. */
export const BRAND_MARK = {
  viewBox: "0 0 100 100",
  strokeWidth: 7,
  legs: [
    { zone: 1, path: "M19 58H28" },
    { zone: 2, path: "M28 58L34 44L44 80" },
    { zone: 3, path: "M44 80L51 49" },
    { zone: 4, path: "M51 49L58 18" },
    { zone: 5, path: "M58 18L70 62L76 50H88" },
  ],
  start: { cx: 10, cy: 58, r: 5.5 },
  finish: { cx: 89, cy: 50, r: 6.5 },
};
