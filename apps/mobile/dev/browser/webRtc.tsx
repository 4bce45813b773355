import { useEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";
import type { CallAudio } from "../../src/platform/callAudio";
import type { PeerConnection, StreamViewProps, WebRtc } from "../../src/platform/webRtc";

function StreamView({ stream, isMirrored, style }: StreamViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream as MediaStream;
  }, [stream]);
  const transform = isMirrored ? "scaleX(-1)" : undefined;
  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        style={{ width: "100%", height: "100%", objectFit: "cover", transform }}
      />
    </View>
  );
}

async function captureTracks(constraints: MediaStreamConstraints): Promise<MediaStreamTrack[]> {
  return navigator.mediaDevices.getUserMedia(constraints).then(
    stream => stream.getTracks(),
    () => []
  );
}

export const browserWebRtc: WebRtc = {
  // Like a phone, this fails only if neither kind of track is available.
  async getUserMedia({ audio, video }) {
    const tracks = [...(await captureTracks({ audio })), ...(await captureTracks({ video }))];
    if (tracks.length === 0) throw new DOMException("Permission denied.", "SecurityError");
    return new MediaStream(tracks);
  },
  releaseStream: stream => (stream as MediaStream).getTracks().forEach(track => track.stop()),
  createPeerConnection(iceServers) {
    const connection = new RTCPeerConnection({ iceServers });
    const speaker = Object.assign(new Audio(), { autoplay: true });
    connection.addEventListener("track", ({ track }) => {
      if (track.kind === "audio") speaker.srcObject = new MediaStream([track]);
    });
    return connection as unknown as PeerConnection;
  },
  StreamView
};

const startNothing = (): (() => void) => () => undefined;

/** A browser has no ringtone and no audio routing. */
export const browserCallAudio: CallAudio = {
  startRingtone: startNothing,
  startRingback: startNothing,
  startSession: startNothing,
  setSpeakerOn: () => undefined
};
