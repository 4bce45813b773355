const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@formatjs",
  "@gorhom",
  "@shopify",
  "expo[^/]*",
  "d3-[^/]+",
  "internmap"
];

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
  testMatch: ["<rootDir>/__tests__/**/*.test.{ts,tsx}"],
  transform: {
    "\\.(js|mjs|ts|tsx)$": "babel-jest",
    "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js"
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")})/)`],
  testTimeout: 120_000
};
