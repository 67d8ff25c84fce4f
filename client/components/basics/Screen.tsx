import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE, TOUCH_TARGET } from "@/constants/theme";

import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { IconButton } from "./Button";
import { Row, Stack } from "./Stack";

interface ScreenProps extends PropsWithChildren {
  title: string;
  back?: boolean;
  action?: ReactNode;
}

export function Screen({ title, back, action, children }: ScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Backdrop>
      <Row gap="none" style={[styles.header, { marginTop: useSafeAreaInsets().top }]}>
        <View style={styles.corner}>
          {back && (
            <IconButton
              icon="arrow-left"
              label={t("common.back")}
              onPress={() => navigation.goBack()}
              testID="button-back"
            />
          )}
        </View>
        <AppText variant="title" role="heading" centred fill>
          {title}
        </AppText>
        <View style={styles.corner}>{action}</View>
      </Row>
      {children}
    </Backdrop>
  );
}

/** A centred control right under the title. */
export function Toolbar({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

/** Holds a screen's main actions, clear of the home bar. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  return (
    <Stack gap="sm" style={[styles.footer, { marginBottom: useSafeAreaInsets().bottom }]}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.sm, paddingVertical: 6 },
  corner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  toolbar: { alignItems: "center", marginTop: -6, paddingBottom: SPACE.xs },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
