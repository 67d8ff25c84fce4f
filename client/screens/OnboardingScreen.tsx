import { useState, type ReactElement } from "react";

import { ConnectStep } from "@/components/onboarding/ConnectStep";
import { MaxHeartRateStep } from "@/components/onboarding/MaxHeartRateStep";

export function OnboardingScreen(): ReactElement {
  const [asked, setAsked] = useState(false);
  return asked ? <MaxHeartRateStep /> : <ConnectStep onDone={() => setAsked(true)} />;
}
