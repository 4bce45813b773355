import { useEffect, useRef } from "react";
import type { Microphone, Recorder } from "../../src/platform/microphone";
import { toLocalFile } from "./media";

function stopTracks(recorder: MediaRecorder | null): void {
  for (const track of recorder?.stream.getTracks() ?? []) track.stop();
}

function useRecorder(): Recorder {
  const recorderRef = useRef<MediaRecorder>(null);
  useEffect(() => () => stopTracks(recorderRef.current), []);
  return {
    async startRecording() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
      if (!stream) return false;
      recorderRef.current = new MediaRecorder(stream, { mimeType: "audio/webm" });
      recorderRef.current.start();
      return true;
    },
    stopRecording: () =>
      new Promise(resolve => {
        const recorder = recorderRef.current;
        recorder?.addEventListener("dataavailable", ({ data }) =>
          resolve(toLocalFile(data, "voice.webm"))
        );
        recorder?.stop();
        stopTracks(recorder);
      })
  };
}

export const browserMicrophone: Microphone = { useRecorder };
