import { t } from "i18next";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { Spinner } from "@/components/basics/Loaded";
import { Row } from "@/components/basics/Stack";
import { useImportStatus } from "@/hooks/useImport";

export function ImportProgress({ testID }: { testID: string }): ReactElement | null {
  const running = useImportStatus("running");
  const imported = useImportStatus("imported");
  if (!running) return null;
  return (
    <Row role="status" style={styles.progress} testID={testID}>
      <AppText variant="note" tone="inkSoft">
        {imported > 0 ? t("import.progress", { count: imported }) : t("import.checking")}
      </AppText>
      <Spinner />
    </Row>
  );
}

// It is taller than the heading beside it, and the list must not jump as it comes and goes.
const styles = StyleSheet.create({ progress: { marginVertical: -2 } });
