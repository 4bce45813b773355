import type { Connectivity } from "./connectivity";
import type { CrashReporter } from "./crashReporter";
import type { DatePickerService } from "./datePicker";
import type { Device } from "./device";
import type { Haptics } from "./haptics";
import type { MediaServices } from "./media";
import type { PushService } from "./push";
import type { Scanner } from "./scanner";
import type { Printer } from "./printer";
import type { OpenSocket } from "./socket";
import type { OpenStorage, TokenStorage } from "./storage";
import type { Clipboard } from "./clipboard";
import type { Geolocation } from "./geolocation";
import type { Microphone } from "./microphone";
import type { Player } from "./player";
import type { CallAudio } from "./callAudio";
import type { WebRtc } from "./webRtc";

/** Every native capability that the app uses. An entry point passes the implementations in. */
export interface PlatformServices {
  apiUrl: string;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  datePicker: DatePickerService;
  device: Device;
  haptics: Haptics;
  media: MediaServices;
  clipboard: Clipboard;
  geolocation: Geolocation;
  microphone: Microphone;
  player: Player;
  openSocket: OpenSocket;
  openStorage: OpenStorage;
  pushService?: PushService;
  scanner: Scanner;
  printer: Printer;
  callAudio: CallAudio;
  webRtc: WebRtc;
  tokenStorage: TokenStorage;
}
