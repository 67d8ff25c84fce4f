import { t } from "i18next";
import type { ReactElement } from "react";

import { Card } from "@/components/basics/Card";
import { Notice } from "@/components/basics/Notice";
import { ScrollBody } from "@/components/basics/ScrollBody";
import { useRequestRoute, useSecondReading, type OpenedWorkout } from "@/hooks/useOpenedWorkout";

import { HeartRatePanel } from "./HeartRatePanel";
import { SummaryFigures } from "./SummaryFigures";
import { ZoneChart } from "./ZoneChart";

function WhyNoRoute(opened: OpenedWorkout): ReactElement {
  const { workout, samples } = opened;
  const secondReading = useSecondReading(opened);
  const requestRoute = useRequestRoute();

  if (!samples) {
    const retry = { label: t("common.retry"), onPress: () => void secondReading.refetch() };
    return secondReading.isFetching ? (
      <Notice icon="refresh-cw" title={t("detail.readingAgain")} />
    ) : (
      <Notice title={t("detail.damaged")} body={t("detail.damagedBody")} actions={[retry]} />
    );
  }
  if (!workout.routeNeedsConsent) return <Notice icon="map" title={t("detail.noRoute")} />;

  const ask = { label: t("detail.askForRoute"), onPress: () => requestRoute.mutate(workout.id) };
  return (
    <Notice
      icon="lock"
      title={t("detail.needsConsent")}
      body={t("detail.needsConsentBody")}
      actions={requestRoute.isPending ? undefined : [ask]}
    />
  );
}

export function RoutelessDetail(opened: OpenedWorkout): ReactElement {
  const { workout, zones, samples } = opened;
  return (
    <ScrollBody>
      <WhyNoRoute {...opened} />
      <Card>
        <SummaryFigures workout={workout} />
      </Card>
      {samples && workout.measuredMs > 0 && (
        <HeartRatePanel {...opened} heartRate={samples.heartRate} />
      )}
      <Card>
        <ZoneChart workout={workout} zones={zones} />
      </Card>
    </ScrollBody>
  );
}
