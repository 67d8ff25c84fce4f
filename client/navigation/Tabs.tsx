import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { t } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/basics/Icon";
import { RADIUS, TYPE } from "@/constants/theme";
import { usePalette } from "@/context/contexts";
import { themedStyles } from "@/hooks/themedStyles";
import { SearchScreen } from "@/screens/SearchScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { WorkoutsScreen } from "@/screens/WorkoutsScreen";
import { ZonesScreen } from "@/screens/ZonesScreen";

import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 60;

export function Tabs(): ReactElement {
  const styles = useStyles();
  const { inkSoft } = usePalette();
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;

  const tab = (name: Lowercase<keyof TabRoutes>, icon: IconName): BottomTabNavigationOptions => ({
    title: t(`${name}.title`),
    tabBarButtonTestID: `tab-${name}`,
    tabBarIcon: ({ focused }) => (
      <View style={[styles.pill, focused && styles.current]}>
        <Icon name={icon} tone={focused ? "ink" : "inkSoft"} />
      </View>
    ),
  });

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: inkSoft,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height }],
      }}
    >
      <Tab.Screen
        name="Workouts"
        component={WorkoutsScreen}
        options={tab("workouts", "activity")}
      />
      <Tab.Screen name="Search" component={SearchScreen} options={tab("search", "search")} />
      <Tab.Screen name="Zones" component={ZonesScreen} options={tab("zones", "heart")} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab("settings", "settings")}
      />
    </Tab.Navigator>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { paddingTop: 2, backgroundColor: palette.tabBar },
  label: { ...TYPE.tiny, fontWeight: "normal", marginTop: 2 },
  pill: {
    width: 52,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  current: { backgroundColor: palette.control, borderWidth: 1, borderColor: palette.controlRim },
}));
