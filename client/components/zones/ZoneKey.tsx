import type { ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Row } from "@/components/basics/Stack";

import { ZoneDot } from "./ZoneDot";
import { zoneCode } from "./zoneWords";

export function ZoneKey({ zone, label }: { zone: number; label?: string }): ReactElement {
  return (
    <Row gap="xs">
      <ZoneDot zone={zone} />
      <AppText variant="eyebrow" tone="inkSoft">
        {label ?? zoneCode(zone)}
      </AppText>
    </Row>
  );
}
