import js from "@eslint/js";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

/** A server module may import only the modules before it. */
const SERVER_MODULES = [
  // Foundation
  "uploads",
  "users",
  "auth",
  "businesses",
  "numbering",
  "notifications",
  "activity",
  "webhooks",
  // Records
  "contacts",
  "products",
  "ledger",
  "inventory",
  "bills_of_materials",
  "accounts",
  // Workflows
  "team",
  "catalog",
  "stock_control",
  "pos",
  "open_orders",
  "imports",
  "documents",
  "document_sending",
  "expenses",
  "social",
  "feed",
  "chat",
  "calls",
  "hr",
  "payroll",
  "jobs",
  "crm",
  "marketplace",
  "orders",
  "delivery_runs",
  "sourcing",
  "purchasing",
  "campaigns",
  "projects",
  "progress_billing",
  "bookings",
  "attendance_registers",
  "forms",
  "agreements",
  "website",
  "calendar",
  "moderation",
  // Compositions
  "reports",
  "integrations",
  "workspace",
  "audit",
  "account",
  "downloads"
];

const serverModuleZones = SERVER_MODULES.slice(0, -1).map((name, index) => ({
  target: `server/src/modules/${name}`,
  from: SERVER_MODULES.slice(index + 1).map(laterName => `server/src/modules/${laterName}`),
  message: `Module ${name} may import only the modules before it in SERVER_MODULES.`
}));

const NATIVE_ONLY_PACKAGES = [
  "@react-native-community/datetimepicker",
  "@react-native-community/netinfo",
  "@sentry/react-native",
  "@react-native-community/geolocation",
  "expo-audio",
  "expo-clipboard",
  "expo-crypto",
  "react-native-incall-manager",
  "react-native-video",
  "react-native-webrtc",
  "expo-localization",
  "react-native-compressor",
  "react-native-config",
  "react-native-haptic-feedback",
  "react-native-image-picker",
  "react-native-keychain",
  "react-native-mmkv",
  "@react-native-documents/picker",
  "expo-print",
  "react-native-blob-util",
  "react-native-share",
  "react-native-vision-camera*"
];

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/generated.d.ts",
    "apps/mobile/android",
    "apps/mobile/ios"
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  { rules: { "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }] } },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    // Jest's module factories, screenshot captures and lazy screens are loaded synchronously.
    files: [
      "apps/mobile/__tests__/**",
      "apps/mobile/src/features/*/routes.ts",
      "e2e/screenshots/harness/captures.ts"
    ],
    rules: { "@typescript-eslint/no-require-imports": "off" }
  },
  {
    files: ["{apps/mobile,packages/shared,server}/{src,dev,benchmarks}/**/*.{ts,tsx}"],
    languageOptions: {
      parserOptions: {
        project: [
          "apps/mobile/tsconfig.json",
          "apps/mobile/dev/tsconfig.json",
          "apps/mobile/benchmarks/tsconfig.json",
          "packages/shared/tsconfig.json",
          "server/tsconfig.json"
        ],
        tsconfigRootDir: import.meta.dirname
      }
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error"
    }
  },
  {
    files: ["server/src/modules/*/**"],
    extends: [importX.flatConfigs.typescript],
    rules: {
      "import-x/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: serverModuleZones }
      ],
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["../*/*_repository"], message: "Call that module's service." }] }
      ]
    }
  },
  {
    files: ["apps/mobile/{src,dev}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" }
  },
  {
    files: ["apps/mobile/src/**"],
    ignores: ["apps/mobile/src/platform/native/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          // Metro bundles every module that an index file re-exports.
          paths: [{ name: "date-fns", message: "Import each function from its subpath." }],
          patterns: [
            {
              group: [...NATIVE_ONLY_PACKAGES, "**/platform/native"],
              message: "Use the capability through PlatformServices."
            },
            {
              regex: "^(\\.\\./)+(?!features/)[^./]+/screens(/|$)",
              message: "Navigate to another feature's screen by its route name."
            }
          ]
        }
      ]
    }
  }
);
