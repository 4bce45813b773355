import { RING_TIMEOUT_SECONDS } from "@tradehall/shared";
import { useEffect } from "react";
import { useAccount } from "../../services/account";
import { leaveCall } from "./callActions";
import { closeSession, type CallSession } from "./callStore";

const OUTCOME_DISPLAY_MS = 2500;
const RECONNECT_TIMEOUT_MS = 45_000;
/** The server ends the ringing. This ends it on a device that has lost its connection. */
const LOCAL_RING_TIMEOUT_MS = (RING_TIMEOUT_SECONDS + 5) * 1000;

export function useSessionAudio({ phase, call, target, isSpeakerOn }: CallSession): void {
  const { callAudio } = useAccount().runtime.services;
  const isIncoming = phase === "incoming";
  const isJoined = phase === "joined";
  const isRingingOut = isJoined && call?.state === "ringing";
  const hasVideo = target.type === "video";

  useEffect(() => (isIncoming ? callAudio.startRingtone() : undefined), [callAudio, isIncoming]);
  useEffect(
    () => (isJoined ? callAudio.startSession(hasVideo) : undefined),
    [callAudio, isJoined, hasVideo]
  );
  useEffect(
    () => (isRingingOut ? callAudio.startRingback() : undefined),
    [callAudio, isRingingOut]
  );
  useEffect(() => {
    if (isJoined) callAudio.setSpeakerOn(isSpeakerOn);
  }, [callAudio, isJoined, isSpeakerOn]);
}

export function useSessionTimeouts({ phase, call, error, peersByUserId }: CallSession): void {
  const account = useAccount();
  // A refusal stays until the user closes it.
  const closeDelayMs = {
    incoming: LOCAL_RING_TIMEOUT_MS,
    finished: error ? null : OUTCOME_DISPLAY_MS,
    joining: null,
    denied: null,
    joined: null
  }[phase];
  const isWaitingForPeer =
    phase === "joined" &&
    call?.state === "active" &&
    !call.isMeeting &&
    !Object.values(peersByUserId).some(peer => peer.status === "connected");

  useEffect(() => {
    if (closeDelayMs === null) return;
    const timer = setTimeout(() => closeSession(account), closeDelayMs);
    return () => clearTimeout(timer);
  }, [account, closeDelayMs]);

  useEffect(() => {
    if (!isWaitingForPeer) return;
    const timer = setTimeout(() => leaveCall(account, "connectionLost"), RECONNECT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [account, isWaitingForPeer]);
}
