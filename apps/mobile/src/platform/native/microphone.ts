import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder
} from "expo-audio";
import type { Microphone, Recorder } from "../microphone";
import { describeLocalFile } from "./media";

const VOICE_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 48_000 };

function useRecorder(): Recorder {
  const recorder = useAudioRecorder(VOICE_OPTIONS);
  return {
    async startRecording() {
      if (!(await requestRecordingPermissionsAsync()).granted) return false;
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      return true;
    },
    async stopRecording() {
      await recorder.stop();
      // While recording is allowed, iOS plays sound through the earpiece.
      await setAudioModeAsync({ allowsRecording: false });
      if (!recorder.uri) throw new Error("the recorder stopped without an output uri");
      return describeLocalFile(recorder.uri, "voice.m4a", "audio/mp4");
    }
  };
}

export const nativeMicrophone: Microphone = { useRecorder };
