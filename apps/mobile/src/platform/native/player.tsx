import { useImperativeHandle, useRef, type ReactElement } from "react";
import Video, { type VideoRef } from "react-native-video";
import type { Player, PlayerViewProps } from "../player";

const PROGRESS_INTERVAL_MS = 100;

function PlayerView({
  ref,
  url,
  isPaused,
  hasControls,
  onProgress,
  ...props
}: PlayerViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({
    seekTo: positionMs => videoRef.current?.seek(positionMs / 1000)
  }));
  return (
    <Video
      ref={videoRef}
      source={{ uri: url }}
      paused={isPaused}
      controls={hasControls}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={({ currentTime }) => onProgress(currentTime * 1000)}
      {...props}
    />
  );
}

export const nativePlayer: Player = { PlayerView };
