import { useState } from "react";
import { Keyboard } from "react-native";

import type { Area } from "@/lib/map/area";
import {
  NO_FILTER,
  reviewFilter,
  type FilterDraft,
  type ReviewedFilter,
} from "@/lib/search/filter";

import { useUnits } from "./useFormat";
import { usePreference, useSetPreference } from "./usePreference";

export interface FilterEditor {
  draft: FilterDraft;
  faults: ReviewedFilter["faults"];
  change: (changes: Partial<FilterDraft>) => void;
  apply: () => void;
  clear: () => void;
}

/** `drawnArea` is the area that the runner last brought back from the map. */
export function useFilterEditor(drawnArea: Area | undefined, onApplied: () => void): FilterEditor {
  const units = useUnits();
  const remember = useSetPreference("lastSearch");
  const [draft, setDraft] = useState<FilterDraft>(usePreference("lastSearch") ?? NO_FILTER);

  const [seen, setSeen] = useState({ drawnArea, units });
  if (seen.drawnArea !== drawnArea || seen.units !== units) {
    setSeen({ drawnArea, units });
    // A distance that was typed but not yet applied keeps its meaning in the new units too.
    if (seen.units !== units) setDraft(reviewFilter(draft, seen.units).filter ?? draft);
    else if (drawnArea) setDraft({ ...draft, area: drawnArea });
  }

  const { filter, faults } = reviewFilter(draft, units);
  return {
    draft,
    faults,
    change: (changes) => setDraft({ ...draft, ...changes }),
    apply() {
      if (!filter) return;
      Keyboard.dismiss();
      remember(filter);
      onApplied();
    },
    clear() {
      setDraft(NO_FILTER);
      remember(null);
    },
  };
}
