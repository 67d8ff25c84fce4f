import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("client", import.meta.url)) } },
  test: {
    include: ["{client,dev}/__tests__/**/*.test.ts"],
    setupFiles: [
      "client/__tests__/support/setup.ts",
      "dev/__tests__/support/mockNativeLibraries.ts",
    ],
    testTimeout: 120_000,
    unstubEnvs: true,
  },
});
