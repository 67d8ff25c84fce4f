import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import type { ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Button } from "@/components/basics/Button";
import { Card } from "@/components/basics/Card";
import { Chip } from "@/components/basics/Chips";
import { Icon } from "@/components/basics/Icon";
import { Row } from "@/components/basics/Stack";
import { useServices } from "@/context/contexts";
import { useConnectHealth } from "@/hooks/useImport";

import { OnboardingStep } from "./OnboardingStep";
import { RouteArt } from "./RouteArt";

const REASONS = ["map", "heart", "lock"] as const;

export function ConnectStep({ onDone }: { onDone: () => void }): ReactElement {
  const navigation = useNavigation();
  const { health } = useServices();
  const connect = useConnectHealth();
  return (
    <OnboardingStep
      step={1}
      footer={
        <Button
          kind="main"
          label={t("onboarding.connect")}
          disabled={connect.isPending}
          // A refusal goes on too: the Workouts screen says how to put it right.
          onPress={() => connect.mutate(undefined, { onSettled: onDone })}
          testID="button-connect-health"
        />
      }
    >
      <RouteArt />
      <AppText variant="headline" role="heading">
        {t("onboarding.welcome")}
      </AppText>
      <AppText tone="inkSoft">
        {t("onboarding.why", { store: t(`access.${health.store}.name`) })}
      </AppText>
      <Card>
        {REASONS.map((reason) => (
          <Row key={reason} gap="md">
            <Icon name={reason} />
            <AppText variant="note" fill>
              {t(`onboarding.reasons.${reason}`)}
            </AppText>
          </Row>
        ))}
      </Card>
      <Row>
        <Chip label={t("onboarding.privacy")} onPress={() => navigation.navigate("Privacy")} />
      </Row>
    </OnboardingStep>
  );
}
