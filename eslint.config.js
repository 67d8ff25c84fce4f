const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");

// Each layer may import only from those after it.
const LAYERS = ["screens", "components", "hooks", "context", "services", "db", "lib"].map(
  (folder) => `./client/${folder}`,
);

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "ios", "android", "test-results", "playwright-report"] },
  expo,
  prettier,
  {
    settings: { "import/resolver": { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./client", from: ["./dev", "./e2e", "./bench"] },
            ...LAYERS.slice(1).map((target, index) => ({
              target,
              from: LAYERS.slice(0, index + 1),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**", "e2e/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["client/lib/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(?!@/lib/|\\./|date-fns|d3-|es-toolkit|zod)",
              message: "lib/ is pure TypeScript: no React and no I/O.",
            },
          ],
        },
      ],
    },
  },
  // The benchmark installs its own packages when it runs.
  { files: ["bench/**"], rules: { "import/no-unresolved": "off" } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
