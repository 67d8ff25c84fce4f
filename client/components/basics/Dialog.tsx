import { t } from "i18next";
import type { PropsWithChildren, ReactElement } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { SPACE } from "@/constants/theme";
import type { Action } from "@/context/contexts";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Row } from "./Stack";

interface DialogProps extends PropsWithChildren {
  title: string;
  confirm: Action;
  destructive?: boolean;
  /** The change that confirming starts. */
  change?: { isPending: boolean; isError: boolean };
  onCancel: () => void;
}

/** Only its buttons close it, so a stray tap loses nothing that was typed. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, confirm, destructive, change, onCancel, children } = props;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.margins}>
          <Card style={styles.dialog}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
            {change?.isError && (
              <AppText variant="note" tone="danger" role="alert">
                {t("common.tryAgain")}
              </AppText>
            )}
            <Row>
              <Button
                fill
                label={t("common.cancel")}
                disabled={change?.isPending}
                onPress={onCancel}
              />
              <Button
                fill
                kind={destructive ? "danger" : "main"}
                disabled={change?.isPending}
                {...confirm}
              />
            </Row>
          </Card>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: "rgba(0, 0, 0, 0.62)" },
  margins: {
    flex: 1,
    justifyContent: "center",
    alignItems: "center",
    paddingHorizontal: SPACE.lg,
    paddingTop: 56,
    paddingBottom: SPACE.xl,
  },
  dialog: { width: "100%", maxWidth: 350, flexShrink: 1 },
  body: { gap: SPACE.md, padding: 1 },
});
