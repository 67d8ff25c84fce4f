// Stands in for native code only. Each library's JavaScript is the real one unless it says so here.
import "@rnmapbox/maps/setup-jest";
import "react-native-gesture-handler/jestSetup";

import { beforeEach, jest } from "@jest/globals";
import Sqlite from "better-sqlite3";
import { NativeModules } from "react-native";

import { nativeHealthConnect } from "../support/simulatedHealthConnect";

export const mockDisk = {};
beforeEach(() => void (mockDisk.database = new Sqlite()));

NativeModules.HealthConnect = nativeHealthConnect;
NativeModules.RNMBXModule.EventTypes.CameraChanged = "camerachanged";
NativeModules.RNViewShot.captureRef.mockResolvedValue(btoa("png"));
for (const picker of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${picker}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

// Views have no native tags here, and a capture needs one.
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  ...jest.requireActual("react-native/Libraries/ReactNative/RendererImplementation"),
  findNodeHandle: () => 1,
}));

jest.mock("react-native-nitro-modules", () => {
  const { nativeHealthKit } = jest.requireActual("../support/simulatedHealthKit");
  const unsimulated = (name) => () => {
    throw new Error(`HealthKit's ${name} is not simulated`);
  };
  const hybridObject = new Proxy(nativeHealthKit, {
    get: (methods, name) => methods[name] ?? unsimulated(name),
  });
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

jest.mock("../../../node_modules/expo-sqlite/build/ExpoSQLite", () => {
  const ownBytes = (value) => (ArrayBuffer.isView(value) ? new Uint8Array(value) : value);
  class NativeDatabase {
    sqlite = mockDisk.database;
    initAsync = async () => {};
    closeAsync = async () => {};
    prepareAsync = async (statement, sql) => void (statement.prepared = this.sqlite.prepare(sql));
  }
  class NativeStatement {
    async runAsync(_, values, blobs) {
      const params = Object.values({ ...values, ...blobs });
      if (!this.prepared.reader) this.prepared.run(params);
      this.rows = this.prepared.reader
        ? Array.from(this.prepared.raw().all(params), (row) => Array.from(row, ownBytes))
        : [];
      return { firstRowValues: this.rows.shift() ?? [] };
    }
    getColumnNamesAsync = async () => this.prepared.columns().map(({ name }) => name);
    getAllAsync = async () => this.rows;
    finalizeAsync = async () => {};
  }
  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: "/SQLite",
    ensureDatabasePathExistsAsync: async () => {},
  };
});

jest.mock("../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext", () => ({
  Query: class {},
  Album: class {},
  Asset: class {
    static create = jest.fn();
  },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

jest.mock("../../../node_modules/expo-haptics/src/ExpoHaptics", () => ({
  selectionAsync: jest.fn(),
  performHapticsAsync: jest.fn(),
}));

// There is no development server for the database inspector to call.
jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

// These four are replaced by the mocks that their makers supply.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));

// Nothing is laid out here, so the list is told how large things are.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measured(800),
    measureFirstChildLayout: measured(0),
    measureItemLayout: measured(100),
  };
});
