import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Settings: undefined;
    Devices: undefined;
    DeleteAccount: undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const settingsRoutes = {
  Settings: { path: "settings", getComponent: () => loadScreens().SettingsScreen },
  Devices: { path: "settings/devices", getComponent: () => loadScreens().DevicesScreen },
  DeleteAccount: {
    path: "settings/delete-account",
    getComponent: () => loadScreens().DeleteAccountScreen
  }
} satisfies RouteTable;
