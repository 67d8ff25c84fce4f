import { northwards } from "@/__tests__/support/recordings";
import { RETRY_MAP_MS } from "@/components/phone/phoneMap";
import { PhoneEntry } from "@/index";
import { phonePhotos } from "@/services/photos/phonePhotos";
import { afterEach, beforeEach, describe, expect, it, jest } from "@jest/globals";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { format } from "date-fns/format";
import { File } from "expo-file-system";
import { Linking, NativeModules, PixelRatio, Platform, StyleSheet } from "react-native";

import { mockDisk } from "./nativeModules";
import { shortRun } from "../support/library";
import { provider } from "../support/simulatedHealthConnect";
import { appleHealth } from "../support/simulatedHealthKit";

const store = Platform.OS === "ios" ? appleHealth : provider;
const mapbox = NativeModules.RNMBXModule;
const RUN = shortRun("run", 2);
const PATIENTLY = { timeout: 60_000 };

const find = (testID) => screen.findByTestId(testID, {}, PATIENTLY);
const tap = async (testID) => fireEvent.press(await find(testID));
const layOut = (view) =>
  fireEvent(view, "layout", { nativeEvent: { layout: { width: 390, height: 360 } } });
const natives = (name) => screen.UNSAFE_root.findAll(({ type }) => type === name);

async function openTheRun(token) {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = token;
  render(<PhoneEntry />);
  await tap("button-connect-health");
  fireEvent.changeText(await find("input-max-hr"), "190");
  await tap("button-finish-onboarding");
  await tap("row-workout-run");
  const map = await find("map-route");
  expect(mapbox.setAccessToken).not.toHaveBeenCalled();
  layOut(map);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  store.reset();
  store.put([RUN]);
});

afterEach(() => void jest.useRealTimers());

it("without a token imports, and opens a workout on the grey map with Mapbox untouched", async () => {
  await openTheRun("");
  expect(await find("grey-map")).toBeOnTheScreen();
  expect(screen.getByTestId("detail-minutes-4")).toHaveTextContent("1 min");

  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(screen.getByTestId("callout-hr")).toHaveTextContent("120 bpm");

  await tap("button-share");
  expect(await screen.findByRole("radio", { name: "Solid" })).toBeChecked();
  expect(screen.queryByRole("radio", { name: "Map" })).toBeNull();
  expect([mapbox.setAccessToken.mock.calls, mapbox.setTelemetryEnabled.mock.calls]).toEqual([
    [],
    [],
  ]);
});

it("saves a card of 1080 by 1920 pixels with add-only access, and erases its file", async () => {
  const mediaLibrary = jest.requireMock(
    "../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext",
  );
  await openTheRun("");
  await tap("button-share");
  await tap("button-save-to-photos");
  await screen.findByText("Saved to Photos.");

  const [[, { width, height }]] = NativeModules.RNViewShot.captureRef.mock.calls;
  const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
  expect([width * pixelsPerUnit, height * pixelsPerUnit]).toEqual([1080, 1920]);
  expect(mediaLibrary.requestPermissionsAsync.mock.calls[0][0]).toBe(true);
  const card = new File(mediaLibrary.Asset.create.mock.calls[0][0]);
  expect([card.extension, card.base64Sync()]).toEqual([".png", btoa("png")]);
  await phonePhotos.erase();
  expect(card.exists).toBe(false);
});

it("sets and clears a date with the system's picker", async () => {
  NativeModules.RNCDatePicker.open.mockResolvedValue({
    action: "dateSetAction",
    timestamp: Date.now(),
  });
  await openTheRun("");
  await tap("button-back");
  await tap("tab-search");
  fireEvent.press(await screen.findByLabelText("From: Any"));
  if (Platform.OS === "ios") fireEvent.press(screen.getByText("Done"));
  await screen.findByLabelText(`From: ${format(Date.now(), "d MMM yyyy")}`);
  await tap("button-apply-search");
  expect(await screen.findByText("0 workouts")).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText("Clear “From”"));
  await tap("button-apply-search");
  expect(await screen.findByText("1 workout")).toBeOnTheScreen();
});

it("says that a database is from a newer version", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  mockDisk.database.pragma("user_version = 99");
  render(<PhoneEntry />);
  expect(await screen.findByText("Update Beatpath", {}, PATIENTLY)).toBeOnTheScreen();
  expect(mockDisk.database.pragma("user_version", { simple: true })).toBe(99);
});

it("keeps the totals of a workout with a damaged blob, and gets its route back from the store", async () => {
  await openTheRun("");
  await tap("button-back");
  await act(() => jest.advanceTimersByTimeAsync(1000));
  mockDisk.database.exec("UPDATE samples SET packed = zeroblob(64)");
  store.setAccess(false);
  await tap("row-workout-run");
  await screen.findByText("This workout’s detail is damaged");
  expect(screen.getByTestId("detail-minutes-4")).toHaveTextContent("1 min");

  store.setAccess(true);
  fireEvent.press(screen.getByText("Retry"));
  expect(await find("map-route")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  it("opens the privacy text from Health Connect's link, even before onboarding", async () => {
    Linking.getInitialURL.mockResolvedValueOnce("beatpath://privacy");
    render(<PhoneEntry />);
    expect(await screen.findByText("What leaves the phone", {}, PATIENTLY)).toBeOnTheScreen();
    await tap("button-back");
    expect(await find("button-connect-health")).toBeOnTheScreen();
  });
}

describe("with a token", () => {
  async function mountedMapbox() {
    layOut(await find("mapbox"));
    return waitFor(() => screen.UNSAFE_root.find(({ props }) => props.onDidFinishLoadingStyle));
  }

  it("turns telemetry off, and stays grey and tries again until the style loads", async () => {
    await openTheRun("pk.test");
    const { instance: firstTry } = await mountedMapbox();
    expect([mapbox.setAccessToken.mock.calls, mapbox.setTelemetryEnabled.mock.calls]).toEqual([
      [["pk.test"]],
      [[false]],
    ]);

    await act(() => jest.advanceTimersByTimeAsync(RETRY_MAP_MS));
    const secondTry = await mountedMapbox();
    expect(secondTry.instance === firstTry).toBe(false);
    expect(screen.getByTestId("grey-map")).toBeOnTheScreen();

    await act(async () => secondTry.props.onDidFinishLoadingStyle());
    expect(screen.queryByTestId("grey-map")).toBeNull();
    expect(natives("RNMBXMapView")[0].props).toMatchObject({
      styleURL: "mapbox://styles/mapbox/light-v11",
      logoEnabled: true,
      attributionEnabled: true,
    });
  });

  it("asks for a card's map at half size, and goes solid when Mapbox refuses", async () => {
    const download = jest.spyOn(File, "createDownloadTask").mockReturnValue({
      downloadAsync: () => Promise.reject(new Error("server returned HTTP 429")),
    });
    store.put([shortRun("run", 2, { route: northwards([400, 3]) })]);
    await openTheRun("pk.test");
    await tap("button-share");
    expect(await screen.findByText(/The map couldn’t be loaded/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Solid" })).toBeChecked();
    expect(download.mock.calls[0][0]).toMatch(/static\/[\d.,]+\/540x960@2x\?.*pk\.test$/);
  });

  it("fits the route, and follows taps and the camera without sending the route again", async () => {
    await openTheRun("pk.test");
    const map = await mountedMapbox();
    await act(async () => map.props.onDidFinishLoadingStyle());
    const [, lat, lon] = RUN.route[90];
    const { centerCoordinate } = natives("RNMBXCamera")[0].props.defaultStop;
    expect(JSON.parse(centerCoordinate).geometry.coordinates).toEqual([
      expect.closeTo(lon),
      expect.closeTo(lat),
    ]);
    const sent = () => natives("RNMBXShapeSource").map(({ props }) => props);
    const [route] = sent();

    await act(async () => map.props.onPress({ geometry: { coordinates: [lon, lat] } }));
    await act(async () =>
      map.props.onCameraChanged({
        properties: { center: [lon, lat], zoom: 19 },
        gestures: { isGestureActive: true },
      }),
    );
    expect(screen.getByTestId("callout-time")).toHaveTextContent("1:30");
    const { left, top, width } = StyleSheet.flatten(
      screen.getByTestId("marker-handle").props.style,
    );
    expect([left + width / 2, top + width / 2].map(Math.round)).toEqual([195, 180]);
    expect(JSON.parse(sent()[1].shape).features).toHaveLength(3);
    expect(sent()[0] === route).toBe(true);
  });
});
