import type { Account } from "../../services/account";
import {
  closeSession,
  getCallStore,
  getSession,
  openSession,
  updateSession,
  type Call,
  type CallOutcome,
  type CallSession,
  type CallTarget
} from "./callStore";
import { captureLocalMedia } from "./localMedia";
import { startPeerMesh } from "./peerMesh";

export function isSessionOpen(session: CallSession | null): session is CallSession {
  return session !== null && session.phase !== "finished";
}

export function finishSession(
  account: Account,
  result: { outcome: CallOutcome } | { error: unknown }
): void {
  updateSession(account, { ...result, phase: "finished", isMinimized: false });
}

/** Calls `cleanUp` once, when the session that is open now finishes or closes. */
function runAfterSession(account: Account, cleanUp: () => void): void {
  const unsubscribe = getCallStore(account).subscribe(({ session }) => {
    if (isSessionOpen(session)) return;
    unsubscribe();
    cleanUp();
  });
}

function requestJoin({ realtime, runtime }: Account, { call, target }: CallSession): Promise<Call> {
  if (call) return realtime.request("call.answer", { callId: call.id });
  const { conversationId, type, isMeeting } = target;
  return realtime.request("call.ring", {
    id: runtime.services.device.generateId(),
    conversationId,
    type,
    isMeeting
  });
}

/** Opens the microphone and camera, then starts or answers the session's call. */
export async function joinSession(account: Account, hasVideo: boolean): Promise<void> {
  const session = getSession(account);
  if (!isSessionOpen(session)) return;
  const { webRtc } = account.runtime.services;
  let isAbandoned = false;
  runAfterSession(account, () => (isAbandoned = true));
  updateSession(account, { phase: "joining", deniedDevice: null });

  const localStream = await captureLocalMedia(webRtc, hasVideo);
  if (typeof localStream === "string") {
    if (!isAbandoned) updateSession(account, { phase: "denied", deniedDevice: localStream });
    return;
  }
  if (isAbandoned) return webRtc.releaseStream(localStream);
  let stopPeerMesh: (() => void) | undefined;
  runAfterSession(account, () => {
    stopPeerMesh?.();
    webRtc.releaseStream(localStream);
  });
  updateSession(account, { localStream, isCameraOn: hasVideo });

  try {
    const call = await requestJoin(account, session);
    if (isAbandoned) return account.realtime.send("call.end", { callId: call.id });
    if (call.endReason) return finishSession(account, { outcome: call.endReason });
    updateSession(account, { phase: "joined", call });
    stopPeerMesh = startPeerMesh(account, call, localStream);
  } catch (error) {
    if (!isAbandoned) finishSession(account, { error });
  }
}

/** During another call, this shows that call instead. */
export function startCall(account: Account, target: CallTarget): void {
  if (isSessionOpen(getSession(account))) return updateSession(account, { isMinimized: false });
  openSession(account, "joining", target, null);
  void joinSession(account, target.type === "video");
}

/** Declines, cancels or hangs up. Without an outcome to show, the screen closes at once. */
export function leaveCall(account: Account, outcome?: CallOutcome): void {
  const session = getSession(account);
  if (isSessionOpen(session) && session.call)
    account.realtime.send("call.end", { callId: session.call.id });
  if (outcome) finishSession(account, { outcome });
  else closeSession(account);
}
