import type { ReactElement } from "react";

import type { Action } from "@/context/contexts";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";

interface NoticeProps {
  icon?: IconName;
  title: string;
  body?: string;
  actions?: Action[];
  testID?: string;
}

/** Something the runner should know, and what they can do about it. */
export function Notice({
  icon = "alert-circle",
  title,
  body,
  actions,
  testID,
}: NoticeProps): ReactElement {
  return (
    <Card role="status" testID={testID}>
      <Row gap="md">
        <Icon name={icon} />
        <AppText variant="strong" fill>
          {title}
        </AppText>
      </Row>
      {body && (
        <AppText variant="note" tone="inkSoft">
          {body}
        </AppText>
      )}
      {actions && (
        <Row>
          {actions.map((action) => (
            <Button key={action.label} fill {...action} />
          ))}
        </Row>
      )}
    </Card>
  );
}

/** A one-line aside within a card. */
export function Remark({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const tone = icon === "alert-triangle" ? "danger" : "inkSoft";
  return (
    <Row>
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="note" tone={tone} fill>
        {text}
      </AppText>
    </Row>
  );
}
