import { registerRootComponent } from "expo";
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { PhoneDateField } from "@/components/phone/PhoneDateField";
import { phoneMap } from "@/components/phone/phoneMap";
import { useFreshTimeZone } from "@/hooks/useFreshTimeZone";
import { healthConnect } from "@/services/health/healthConnect/healthConnect";
import { healthKit } from "@/services/health/healthKit/healthKit";
import { phonePhotos } from "@/services/photos/phonePhotos";
import type { Services } from "@/services/Services";

function phoneServices(): Services {
  const onIos = Platform.OS === "ios";
  return {
    health: onIos ? healthKit : healthConnect,
    map: phoneMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    photos: phonePhotos,
    DateField: PhoneDateField,
    // Android's own haptics need no permission to vibrate.
    tick: () =>
      void (onIos ? selectionAsync() : performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)),
  };
}

export function PhoneEntry(): ReactElement {
  useFreshTimeZone();
  const [services] = useState(phoneServices);
  return <App services={services} />;
}

void preventAutoHideAsync();
registerRootComponent(PhoneEntry);
