import type { UseQueryResult } from "@tanstack/react-query";
import { t } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { usePalette } from "@/context/contexts";

import { Placeholder } from "./Placeholder";

export function Spinner(): ReactElement {
  return <ActivityIndicator color={usePalette().inkSoft} aria-label={t("common.loading")} />;
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's loading and error states, around what it shows when it has data. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.isError) {
    const retry = { label: t("common.retry"), onPress: () => void query.refetch() };
    return <Placeholder icon="alert-circle" text={t("common.readFailed")} action={retry} />;
  }
  if (query.isPending) {
    return (
      <View style={styles.waiting}>
        <Spinner />
      </View>
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({ waiting: { padding: SPACE.xxl } });
