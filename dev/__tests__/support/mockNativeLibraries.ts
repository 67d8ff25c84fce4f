import { beforeEach, vi } from "vitest";

import { provider } from "./simulatedHealthConnect";
import { appleHealth } from "./simulatedHealthKit";

vi.mock("expo-linking", () => ({ openSettings: vi.fn(), openURL: vi.fn() }));
vi.mock(
  "@kingstinct/react-native-healthkit",
  async () => (await import("./simulatedHealthKit")).nativeHealthKit,
);
vi.mock("react-native-health-connect", async () => ({
  ...(await import("./simulatedHealthConnect")).nativeHealthConnect,
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
}));

beforeEach(() => {
  appleHealth.reset();
  provider.reset();
});
