import { t } from "i18next";
import type { ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Card, Heading } from "@/components/basics/Card";
import { Screen } from "@/components/basics/Screen";
import { ScrollBody } from "@/components/basics/ScrollBody";

const SECTIONS = ["read", "kept", "sent", "deleted"] as const;

/** Also the privacy policy that Health Connect links to. */
export function PrivacyScreen(): ReactElement {
  return (
    <Screen back title={t("privacy.title")}>
      <ScrollBody tabIndex={0}>
        {SECTIONS.map((section) => (
          <Card key={section}>
            <Heading title={t(`privacy.${section}.title`)} />
            <AppText>{t(`privacy.${section}.body`)}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
