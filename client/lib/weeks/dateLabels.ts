import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";

import type { Period } from "./calendar";

function yearUnless(time: number, thisYear: number): string {
  return new Date(time).getFullYear() === thisYear ? "" : " yyyy";
}

/** "Sat 9 Jan", with the year when it is not this one. */
export function dayLabel(time: number, thisYear: number): string {
  return format(time, `EEE d MMM${yearUnless(time, thisYear)}`);
}

/** "Sat 9 Jan, 08:12". */
export function startLabel(time: number, thisYear: number): string {
  return `${dayLabel(time, thisYear)}, ${format(time, "HH:mm")}`;
}

/** "4–10 Jan" or "28 Dec – 3 Jan". */
export function weekLabel({ start, end }: Period, thisYear: number): string {
  const lastDay = end - 1;
  const opening = format(start, isSameMonth(start, lastDay) ? "d–" : "d MMM – ");
  return opening + format(lastDay, `d MMM${yearUnless(lastDay, thisYear)}`);
}
