import { useState } from "react";

const FIRST_ROWS = 40;

/** How many rows a list reads. It doubles each time the runner scrolls to the end of them. */
export function useGrowingLimit(): [number, (rowsShown: number) => void] {
  const [limit, setLimit] = useState(FIRST_ROWS);
  return [limit, (rowsShown) => setLimit(Math.max(limit, rowsShown * 2))];
}
