/** The device's audio routing and tones during a call. Each start returns the function that stops it. */
export interface CallAudio {
  startRingtone(): () => void;
  /** The tone that a caller hears. */
  startRingback(): () => void;
  /** Routes sound for a call and keeps the screen awake. */
  startSession(hasVideo: boolean): () => void;
  setSpeakerOn(isOn: boolean): void;
}
