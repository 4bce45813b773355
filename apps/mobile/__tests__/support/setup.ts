import { configure } from "@testing-library/react-native";

// These libraries draw native views, which do not exist under Jest.
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock")
}));
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("@react-native-vector-icons/material-design-icons", () => ({
  MaterialDesignIcons: () => null
}));
jest.mock("expo-image", () => ({ Image: require("react-native").Image }));

require("react-native-reanimated").setUpTests();
// Screens load on first use, so the first query in a file also waits for Babel to transform them.
configure({ asyncUtilTimeout: 60_000 });

// The app talks to a loopback server, so its updates arrive outside act(); tests wait for them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
