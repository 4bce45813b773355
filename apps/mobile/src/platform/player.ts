import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface PlayerHandle {
  seekTo(positionMs: number): void;
}

export interface PlayerViewProps {
  ref?: Ref<PlayerHandle>;
  url: string;
  isPaused: boolean;
  /** Shows the system's playback controls. */
  hasControls?: boolean;
  style?: StyleProp<ViewStyle>;
  onLoad(): void;
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(): void;
}

/** Plays a video or a sound recording. */
export interface Player {
  PlayerView: ComponentType<PlayerViewProps>;
}
