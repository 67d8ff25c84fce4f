import { t } from "i18next";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Backdrop } from "@/components/basics/Backdrop";
import { Meter } from "@/components/basics/Meter";
import { Footer } from "@/components/basics/Screen";
import { ScrollBody } from "@/components/basics/ScrollBody";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/context/contexts";

const STEPS = 2;

interface OnboardingStepProps extends PropsWithChildren {
  step: number;
  footer: ReactNode;
}

export function OnboardingStep({ step, footer, children }: OnboardingStepProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Backdrop>
      <View
        accessible
        role="progressbar"
        aria-label={t("onboarding.step", { step, steps: STEPS })}
        style={[styles.progress, { marginTop: top }]}
      >
        <Meter share={step / STEPS} colour={usePalette().ink} height={3} />
      </View>
      <ScrollBody>{children}</ScrollBody>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({ progress: { padding: SPACE.lg } });
