import Config from "react-native-config";
import type { PlatformServices } from "../services";
import { createNetInfoConnectivity } from "./connectivity";
import { createSentryCrashReporter } from "./crashReporter";
import { nativeDatePicker } from "./datePicker";
import { getNativeDevice } from "./device";
import { nativeHaptics } from "./haptics";
import { nativeMediaServices } from "./media";
import { nativeScanner } from "./scanner";
import { nativePrinter } from "./printer";
import { openNativeSocket } from "./socket";
import { keychainTokenStorage, openMmkvStorage } from "./storage";
import { nativeClipboard } from "./clipboard";
import { nativeGeolocation } from "./geolocation";
import { nativeMicrophone } from "./microphone";
import { nativePlayer } from "./player";
import { nativeCallAudio } from "./callAudio";
import { nativeWebRtc } from "./webRtc";

export function getBuildSetting(name: string, defaultValue?: string): string {
  const value = Config[name] || defaultValue;
  if (value === undefined)
    throw new Error(`build setting ${name} is missing from apps/mobile/.env`);
  return value;
}

export function createNativeServices(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    connectivity: createNetInfoConnectivity(apiUrl),
    crashReporter: createSentryCrashReporter(getBuildSetting("SENTRY_DSN", "")),
    datePicker: nativeDatePicker,
    device: getNativeDevice(),
    haptics: nativeHaptics,
    media: nativeMediaServices,
    clipboard: nativeClipboard,
    geolocation: nativeGeolocation,
    microphone: nativeMicrophone,
    player: nativePlayer,
    openSocket: openNativeSocket,
    openStorage: openMmkvStorage,
    scanner: nativeScanner,
    printer: nativePrinter,
    callAudio: nativeCallAudio,
    webRtc: nativeWebRtc,
    tokenStorage: keychainTokenStorage
  };
}
