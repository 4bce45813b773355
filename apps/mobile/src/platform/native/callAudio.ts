import { RING_TIMEOUT_SECONDS } from "@tradehall/shared";
import InCallManager from "react-native-incall-manager";
import type { CallAudio } from "../callAudio";

const SYSTEM_SOUND = "_DEFAULT_";
const VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];

export const nativeCallAudio: CallAudio = {
  startRingtone() {
    InCallManager.startRingtone(
      SYSTEM_SOUND,
      VIBRATION_PATTERN_MS,
      "default",
      RING_TIMEOUT_SECONDS
    );
    return () => InCallManager.stopRingtone();
  },
  startRingback() {
    InCallManager.startRingback("_DTMF_");
    return () => InCallManager.stopRingback();
  },
  startSession(hasVideo) {
    InCallManager.start({ media: hasVideo ? "video" : "audio" });
    // Android mutes the microphone of an app in the background, as it is once the screen locks.
    InCallManager.setKeepScreenOn(true);
    return () => {
      InCallManager.setKeepScreenOn(false);
      InCallManager.stop();
    };
  },
  setSpeakerOn: isOn => InCallManager.setForceSpeakerphoneOn(isOn)
};
