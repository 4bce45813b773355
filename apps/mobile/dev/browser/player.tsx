import { useEffect, useImperativeHandle, useRef, type ReactElement } from "react";
import { View } from "react-native";
import type { Player, PlayerViewProps } from "../../src/platform/player";

function PlayerView({
  ref,
  url,
  isPaused,
  hasControls,
  style,
  ...props
}: PlayerViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      if (videoRef.current) videoRef.current.currentTime = positionMs / 1000;
    }
  }));
  useEffect(() => {
    if (isPaused) videoRef.current?.pause();
    // play() rejects when it is interrupted. A source that cannot be played also calls onError.
    else videoRef.current?.play().catch(() => undefined);
  }, [isPaused, url]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={url}
        controls={hasControls}
        style={{ position: "absolute", width: "100%", height: "100%" }}
        onLoadedData={props.onLoad}
        onTimeUpdate={event => props.onProgress(event.currentTarget.currentTime * 1000)}
        onEnded={props.onEnd}
        onError={props.onError}
      />
    </View>
  );
}

export const browserPlayer: Player = { PlayerView };
