import { useRef, useState, type RefObject } from "react";
import type { PlayerHandle, PlayerViewProps } from "../../platform/player";
import { useMediaUrl } from "../../services/useMediaUrl";

interface Playback {
  status: "loading" | "ready" | "failed";
  playerProps: Pick<PlayerViewProps, "url" | "onLoad" | "onProgress" | "onError"> & {
    ref: RefObject<PlayerHandle | null>;
  };
  retryPlayback(): void;
}

/** Keeps a recording playing past its address's expiry, by renewing the address and seeking back. */
export function usePlayback(url: string, onProgress?: (positionMs: number) => void): Playback {
  // A refetched list carries a new address for the same file, which would restart the player.
  const [initialUrl] = useState(url);
  const { absoluteUrl, renewUrl } = useMediaUrl(initialUrl);
  const [status, setStatus] = useState<Playback["status"]>("loading");
  const playerRef = useRef<PlayerHandle>(null);
  const positionMsRef = useRef(0);

  return {
    status,
    retryPlayback: () => setStatus("loading"),
    playerProps: {
      ref: playerRef,
      url: absoluteUrl,
      onLoad() {
        if (positionMsRef.current > 0) playerRef.current?.seekTo(positionMsRef.current);
        setStatus("ready");
      },
      onProgress(positionMs) {
        if (status !== "ready") return;
        positionMsRef.current = positionMs;
        onProgress?.(positionMs);
      },
      async onError() {
        setStatus("loading");
        if (!(await renewUrl())) setStatus("failed");
      }
    }
  };
}
