import type { LocalFile } from "./media";

export interface Recorder {
  /** Resolves with false if the user denies the microphone. */
  startRecording(): Promise<boolean>;
  stopRecording(): Promise<LocalFile>;
}

export interface Microphone {
  /** A React hook. The recorder is released when its component unmounts. */
  useRecorder(): Recorder;
}
