// The parts of the standard WebRTC interfaces that calls use.
import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface MediaTrack {
  enabled: boolean;
  applyConstraints(constraints: VideoConstraints): Promise<void>;
}

export interface MediaStream {
  getTracks(): MediaTrack[];
  getAudioTracks(): MediaTrack[];
  getVideoTracks(): MediaTrack[];
}

export interface VideoConstraints {
  facingMode: "user" | "environment";
  width: number;
  height: number;
  frameRate: number;
}

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
}

export interface SessionDescription {
  type: "offer" | "answer";
  sdp: string;
}

export interface PeerConnection {
  readonly connectionState: string;
  onicecandidate: ((event: { candidate: IceCandidate | null }) => void) | null;
  ontrack: ((event: { streams: MediaStream[] }) => void) | null;
  onconnectionstatechange: (() => void) | null;
  addTrack(track: MediaTrack, stream: MediaStream): void;
  createOffer(options: { offerToReceiveVideo: boolean }): Promise<SessionDescription>;
  createAnswer(): Promise<SessionDescription>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export interface StreamViewProps {
  stream: MediaStream;
  isMirrored?: boolean;
  /** Draws this view above another stream's view. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface WebRtc {
  /** On a phone, this resolves with one kind of track missing if only that permission is denied. */
  getUserMedia(constraints: { audio: true; video: VideoConstraints | false }): Promise<MediaStream>;
  /** Stops the stream's tracks, which turns the microphone and camera off. */
  releaseStream(stream: MediaStream): void;
  /** A connection plays the sound that it receives without any view. */
  createPeerConnection(iceServers: IceServer[]): PeerConnection;
  StreamView: ComponentType<StreamViewProps>;
}
