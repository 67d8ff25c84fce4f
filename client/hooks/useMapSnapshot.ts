import { skipToken, useQuery } from "@tanstack/react-query";

import { INK_LOOKS } from "@/constants/inks";
import { useServices } from "@/context/contexts";
import type { Composition } from "@/lib/share/compose";

/** The URI of the map behind a card. Null while it is on its way, and for other backgrounds. */
export function useMapSnapshot(
  { design, route }: Composition,
  onFailure: () => void,
): string | null {
  const { snapshots } = useServices().map;
  const { scheme } = INK_LOOKS[design.ink].palette;
  const request = design.background === "map" && route && { ...route.viewport, scheme };
  const { data = null } = useQuery({
    queryKey: ["snapshot", request],
    queryFn:
      request && snapshots
        ? async ({ signal }) => {
            try {
              return await snapshots.take(request);
            } catch (error) {
              // Not for a map that the design has since moved on from.
              if (!signal.aborted) onFailure();
              throw error;
            }
          }
        : skipToken,
  });
  return data;
}
