import type { PlatformServices } from "../../src/platform/services";
import { createBrowserConnectivity } from "./connectivity";
import { browserDatePicker } from "./datePicker";
import { browserMediaServices } from "./media";
import { browserScanner } from "./scanner";
import { browserPrinter } from "./printer";
import { openBrowserSocket } from "./socket";
import { browserTokenStorage, openBrowserStorage } from "./storage";
import { browserGeolocation } from "./geolocation";
import { browserMicrophone } from "./microphone";
import { browserPlayer } from "./player";
import { browserCallAudio, browserWebRtc } from "./webRtc";

export function createBrowserServices(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    connectivity: createBrowserConnectivity(apiUrl),
    crashReporter: { reportError: error => console.error(error) },
    datePicker: browserDatePicker,
    device: {
      name: "Browser preview",
      locale: navigator.language,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      currency: null,
      generateId: () => crypto.randomUUID()
    },
    haptics: { playFeedback: () => undefined },
    media: browserMediaServices,
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    geolocation: browserGeolocation,
    microphone: browserMicrophone,
    player: browserPlayer,
    openSocket: openBrowserSocket,
    openStorage: openBrowserStorage,
    scanner: browserScanner,
    printer: browserPrinter,
    callAudio: browserCallAudio,
    webRtc: browserWebRtc,
    tokenStorage: browserTokenStorage
  };
}
