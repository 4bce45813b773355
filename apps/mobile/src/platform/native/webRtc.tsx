import type { ReactElement } from "react";
import {
  mediaDevices,
  RTCPeerConnection,
  RTCView,
  type MediaStream as NativeStream
} from "react-native-webrtc";
import type { PeerConnection, StreamViewProps, WebRtc } from "../webRtc";

function StreamView({ stream, isMirrored, isInset, style }: StreamViewProps): ReactElement {
  return (
    <RTCView
      streamURL={(stream as NativeStream).toURL()}
      mirror={isMirrored}
      zOrder={isInset ? 1 : 0}
      objectFit="cover"
      style={style}
    />
  );
}

export const nativeWebRtc: WebRtc = {
  getUserMedia: constraints => mediaDevices.getUserMedia(constraints),
  releaseStream: stream => (stream as NativeStream).release(),
  // The library types each event handler's argument as a plain Event.
  createPeerConnection: iceServers =>
    new RTCPeerConnection({ iceServers }) as unknown as PeerConnection,
  StreamView
};
