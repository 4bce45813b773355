import type { RouteTable } from "../../navigation/types";
import { DeleteAccountScreen } from "./screens/DeleteAccountScreen";
import { DevicesScreen } from "./screens/DevicesScreen";
import { SettingsScreen } from "./screens/SettingsScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    Settings: undefined;
    Devices: undefined;
    DeleteAccount: undefined;
  }
}

export const settingsRoutes = {
  Settings: { path: "settings", component: SettingsScreen },
  Devices: { path: "settings/devices", component: DevicesScreen },
  DeleteAccount: { path: "settings/delete-account", component: DeleteAccountScreen }
} satisfies RouteTable;
