import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Backdrop } from "./Backdrop";
import { Placeholder, type PlaceholderProps } from "./Placeholder";

/** Takes the place of the whole app when it cannot go on. */
export function FaultPage(props: Omit<PlaceholderProps, "icon">): ReactElement {
  return (
    <Backdrop>
      <ScrollView contentContainerStyle={styles.page}>
        <Placeholder icon="alert-octagon" {...props} />
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: "center" } });
