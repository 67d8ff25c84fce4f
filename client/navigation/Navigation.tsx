import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { usePalette } from "@/context/contexts";
import { useLibrarySync } from "@/hooks/useLibrarySync";
import { usePreference } from "@/hooks/usePreference";
import { AreaScreen } from "@/screens/AreaScreen";
import { OnboardingScreen } from "@/screens/OnboardingScreen";
import { PrivacyScreen } from "@/screens/PrivacyScreen";
import { ShareScreen } from "@/screens/ShareScreen";
import { WorkoutScreen } from "@/screens/WorkoutScreen";
import { ZoneTimeScreen } from "@/screens/ZoneTimeScreen";

import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigation(): ReactElement {
  useLibrarySync();
  const palette = usePalette();
  const onboardingDone = usePreference("onboardingDone");
  // The one link into the app is Health Connect's, to the privacy policy.
  const linking: LinkingOptions<StackRoutes> = {
    enabled: Platform.OS === "android",
    prefixes: ["beatpath://"],
    config: {
      initialRouteName: onboardingDone ? "Tabs" : "Onboarding",
      screens: { Privacy: "privacy" },
    },
  };
  const theme: Theme = {
    ...DefaultTheme,
    dark: palette.scheme === "dark",
    colors: {
      ...DefaultTheme.colors,
      primary: palette.ink,
      background: palette.backdrop[1],
      border: palette.rule,
    },
  };

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {onboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ZoneTime" component={ZoneTimeScreen} />
            <Stack.Screen name="Workout" component={WorkoutScreen} />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="Area" component={AreaScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
