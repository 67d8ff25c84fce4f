// Jest only mounts the phone entry, which needs React Native's presets. The rest runs on Vitest.
module.exports = {
  testTimeout: 180_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/dev/__tests__/phone/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/dev/__tests__/phone/nativeModules.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/client/$1" },
    resolver: "react-native-worklets/jest/resolver",
    // As Metro does, since many packages ship only ES modules.
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: ["/node_modules/(@babel|better-sqlite3|@react-native/babel-preset)/"],
  })),
};
