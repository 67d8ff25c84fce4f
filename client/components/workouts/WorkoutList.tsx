import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import type { Workout } from "@/lib/analysis/workout";

import { WorkoutRow } from "./WorkoutRow";

type WorkoutListProps = Omit<FlashListProps<Workout>, "renderItem"> & {
  ref?: Ref<FlashListRef<Workout>>;
};

// Left on, it would scroll the header out of sight whenever a new workout arrived at the top.
const NO_ANCHORING = { disabled: true };

const idOf = ({ id }: Workout): string => id;

function renderRow({ item }: { item: Workout }): ReactElement {
  return (
    <View style={styles.row}>
      <WorkoutRow workout={item} />
    </View>
  );
}

const ROOM_FOR_A_ROW = 150;

/** On a small phone a tall header hides the rows, and a change to them would go unseen. */
export function revealFirstRow(list: FlashListRef<Workout> | null): void {
  if (!list) return;
  const offset = list.getFirstItemOffset() + ROOM_FOR_A_ROW - list.getWindowSize().height;
  if (offset > 0) list.scrollToOffset({ offset, animated: true });
}

export function WorkoutList(props: WorkoutListProps): ReactElement {
  return (
    <FlashList
      keyExtractor={idOf}
      renderItem={renderRow}
      maintainVisibleContentPosition={NO_ANCHORING}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: 10 },
  row: { paddingHorizontal: SPACE.lg, paddingBottom: 10 },
});
