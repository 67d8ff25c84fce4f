import { t } from "i18next";
import type { PropsWithChildren, ReactElement } from "react";

import type { FilterFault } from "@/lib/search/filter";
import type { NameFault } from "@/lib/share/design";
import type { ZoneFault } from "@/lib/zones/zoneDraft";

import { AppText } from "./AppText";
import { Stack } from "./Stack";

type Fault = ZoneFault | FilterFault | NameFault;

export interface FieldProps {
  label: string;
  fault?: Fault;
  fill?: boolean;
}

/** A control under its label, with its error below. */
export function Field({
  label,
  fault,
  fill,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Stack gap="xs" fill={fill}>
      <AppText variant="note" tone="inkSoft">
        {label}
      </AppText>
      {children}
      <FaultText fault={fault} />
    </Stack>
  );
}

export function FaultText({ fault }: { fault?: Fault }): ReactElement | null {
  if (!fault) return null;
  return (
    <AppText variant="note" tone="danger" role="alert" aria-live="polite">
      {t(`faults.${fault.kind}`, { replace: fault })}
    </AppText>
  );
}
