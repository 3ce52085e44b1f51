import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import importSort from "eslint-plugin-simple-import-sort";
import globals from "globals";

import { phoneConfig } from "./eslint.phone.js";

// Imports run one way: dev, test and bench → app or server → core.
const mayNotImport = (workspace, others) => ({
  files: [`${workspace}/**`],
  ignores: [`${workspace}/test/**`],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          {
            regex: `^(@citrine/|(\\.\\.?/)+)(${[...others, "dev", "test", "journeys", "bench"].join("|")})(/|$)`,
            message: `${workspace}/ may not import from there; see docs/architecture.md.`,
          },
        ],
      },
    ],
  },
});

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/.data", "**/test-results"]),
  js.configs.recommended,
  expo,
  {
    plugins: { "simple-import-sort": importSort },
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "simple-import-sort/imports": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      // These parse every imported package, and misread CommonJS and Flow.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      // The resolver doesn't read packages' "exports", so it checks relative paths only.
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
    },
  },
  {
    files: ["*.js", "{server,dev,test,bench}/**", "core/test/**", "app/*.config.js", "app/test/**"],
    languageOptions: { globals: globals.node },
    rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
  },
  { files: ["app/test/**"], languageOptions: { globals: globals.jest } },
  phoneConfig,
  mayNotImport("core", ["app", "server"]),
  mayNotImport("server", ["app"]),
  mayNotImport("app", ["server"]),
]);
