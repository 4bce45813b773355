export { DeleteAccountScreen } from "./DeleteAccountScreen";
export { DevicesScreen } from "./DevicesScreen";
export { SettingsScreen } from "./SettingsScreen";
