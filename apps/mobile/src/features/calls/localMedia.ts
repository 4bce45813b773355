import type { MediaStream, VideoConstraints, WebRtc } from "../../platform/webRtc";
import type { Account } from "../../services/account";
import { getSession, updateSession } from "./callStore";

// Each participant of a meeting uploads a copy to every other, so the picture is kept small.
const VIDEO_FORMAT = { width: 640, height: 480, frameRate: 24 };

function getVideoConstraints(isFrontCamera: boolean): VideoConstraints {
  return { ...VIDEO_FORMAT, facingMode: isFrontCamera ? "user" : "environment" };
}

/** Returns the stream, or the device that the user has denied. */
export async function captureLocalMedia(
  webRtc: WebRtc,
  hasVideo: boolean
): Promise<MediaStream | "microphone" | "camera"> {
  const stream = await webRtc
    .getUserMedia({ audio: true, video: hasVideo && getVideoConstraints(true) })
    .catch(() => null);
  if (!stream) return "microphone";
  const hasMicrophone = stream.getAudioTracks().length > 0;
  if (hasMicrophone && (!hasVideo || stream.getVideoTracks().length > 0)) return stream;
  webRtc.releaseStream(stream);
  return hasMicrophone ? "camera" : "microphone";
}

export function setMuted(account: Account, isMuted: boolean): void {
  for (const track of getSession(account)?.localStream?.getAudioTracks() ?? [])
    track.enabled = !isMuted;
  updateSession(account, { isMuted });
}

export function setCameraOn(account: Account, isCameraOn: boolean): void {
  for (const track of getSession(account)?.localStream?.getVideoTracks() ?? [])
    track.enabled = isCameraOn;
  updateSession(account, { isCameraOn });
}

export async function switchCamera(account: Account): Promise<void> {
  const session = getSession(account);
  const isFrontCamera = !session?.isFrontCamera;
  await session?.localStream
    ?.getVideoTracks()[0]
    ?.applyConstraints(getVideoConstraints(isFrontCamera));
  updateSession(account, { isFrontCamera });
}
