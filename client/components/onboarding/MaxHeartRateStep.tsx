import { t } from "i18next";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Button } from "@/components/basics/Button";
import { Card, Heading } from "@/components/basics/Card";
import { Figure } from "@/components/basics/Figure";
import { Row } from "@/components/basics/Stack";
import { TextField } from "@/components/basics/TextField";
import { ZoneDot } from "@/components/zones/ZoneDot";
import { bpmRange, zoneCode, zoneName } from "@/components/zones/zoneWords";
import { useFinishOnboarding } from "@/hooks/useZones";
import { parseNumber, parseOptionalNumber } from "@/lib/numbers/parseNumber";
import { AGE_LIMITS, calculatedZones, MAX_HR_LIMITS, maxHrForAge, ZONES } from "@/lib/zones/zones";

import { OnboardingStep } from "./OnboardingStep";

function ZonesPreview({ maxHr }: { maxHr: number }): ReactElement {
  const table = calculatedZones(maxHr);
  return (
    <Card>
      <Heading title={t("zones.ranges")} />
      {ZONES.map((zone, index) => (
        <Row key={zone}>
          <ZoneDot zone={zone} />
          <AppText fill>{`${zoneCode(zone)} ${zoneName(zone)}`}</AppText>
          <Figure variant="figureSmall" value={bpmRange(table[index])} unit={t("common.bpm")} />
        </Row>
      ))}
    </Card>
  );
}

export function MaxHeartRateStep(): ReactElement {
  const finish = useFinishOnboarding();
  const [typedMax, setTypedMax] = useState("");
  const [typedAge, setTypedAge] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const max = parseNumber(typedMax, MAX_HR_LIMITS);

  function estimateFrom(text: string): void {
    const { value: age } = parseNumber(text, AGE_LIMITS);
    setTypedAge(text);
    setTypedMax(age ? String(maxHrForAge(age)) : "");
  }

  function submit(): void {
    setTried(true);
    if (!max.fault) finish.mutate(max.value);
  }

  return (
    <OnboardingStep
      step={2}
      footer={
        <Button
          kind="main"
          label={t("onboarding.finish")}
          disabled={finish.isPending}
          onPress={submit}
          testID="button-finish-onboarding"
        />
      }
    >
      <AppText variant="headline" role="heading">
        {t("onboarding.maxQuestion")}
      </AppText>
      <AppText tone="inkSoft">{t("onboarding.maxWhy")}</AppText>
      <TextField
        label={t("zones.maxHr")}
        placeholder={`${MAX_HR_LIMITS.min}–${MAX_HR_LIMITS.max}`}
        unit={t("common.bpm")}
        inputMode="numeric"
        value={typedMax}
        // Not while the number is still too short to be right.
        fault={tried || typedMax.length >= 3 ? max.fault : undefined}
        onChangeText={setTypedMax}
        onSubmitEditing={submit}
        testID="input-max-hr"
      />
      {typedAge === null ? (
        <Button label={t("onboarding.estimate")} onPress={() => setTypedAge("")} />
      ) : (
        <TextField
          autoFocus
          label={t("onboarding.age")}
          inputMode="numeric"
          value={typedAge}
          fault={
            tried || typedAge.length >= 2
              ? parseOptionalNumber(typedAge, AGE_LIMITS).fault
              : undefined
          }
          onChangeText={estimateFrom}
        />
      )}
      {!max.fault && <ZonesPreview maxHr={max.value} />}
    </OnboardingStep>
  );
}
