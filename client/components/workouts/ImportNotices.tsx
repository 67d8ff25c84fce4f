import { t } from "i18next";
import type { ReactElement } from "react";

import { Notice } from "@/components/basics/Notice";
import { useLibrary, useServices } from "@/context/contexts";
import { useChange } from "@/hooks/useChange";
import { useFormat } from "@/hooks/useFormat";
import { useConnectHealth, useImportStatus, useSkippedWorkouts } from "@/hooks/useImport";

const SKIPPED_LISTED = 5;

function AccessNotice(): ReactElement | null {
  const { health } = useServices();
  const access = useImportStatus("access");
  const connect = useConnectHealth();
  const openSettings = useChange(() => health.openSettings(), t("common.tryAgain"));
  if (access === "granted") return null;

  const unavailable = access === "missing" || access === "outdated";
  return (
    <Notice
      icon="heart"
      title={t(`access.titles.${access}`, { store: t(`access.${health.store}.name`) })}
      body={t(`access.${health.store}.${unavailable ? "unavailable" : "steps"}`)}
      actions={[
        {
          label: unavailable ? t(`access.${health.store}.install`) : t("common.openSettings"),
          onPress: () => openSettings.mutate(),
        },
        { label: t("common.retry"), onPress: () => connect.mutate() },
      ]}
      testID="banner-access"
    />
  );
}

function FailureNotice(): ReactElement | null {
  const { importer } = useLibrary();
  const failure = useImportStatus("failure");
  if (!failure) return null;
  return (
    <Notice
      title={t("import.stopped")}
      body={`${t(`import.failures.${failure}`)} ${t("import.nothingLost")}`}
      actions={[{ label: t("common.retry"), onPress: () => void importer.refresh() }]}
      testID="banner-import-failed"
    />
  );
}

function SkippedNotice(): ReactElement | null {
  const format = useFormat();
  const skipped = useSkippedWorkouts();
  if (skipped.length === 0) return null;

  const lines = skipped.slice(0, SKIPPED_LISTED).map(({ start, reason }) =>
    t(`import.skipped.${reason}`, {
      date: start === null ? t("import.skipped.undated") : format.start(start),
    }),
  );
  if (skipped.length > SKIPPED_LISTED) {
    lines.push(t("import.skipped.more", { number: skipped.length - SKIPPED_LISTED }));
  }
  return (
    <Notice
      title={t("import.skipped.title", { count: skipped.length })}
      body={lines.join("\n")}
      testID="banner-skipped"
    />
  );
}

/** Whatever stands between the health store and a complete list. */
export function ImportNotices(): ReactElement {
  return (
    <>
      <AccessNotice />
      <FailureNotice />
      <SkippedNotice />
    </>
  );
}
