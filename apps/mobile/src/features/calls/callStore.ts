import type { CallType } from "@tradehall/shared";
import { createStore, useStore, type StoreApi } from "zustand";
import type { MediaStream } from "../../platform/webRtc";
import { memoizePerAccount, useAccount, type Account } from "../../services/account";
import type { Schemas } from "../../services/api/types";

export type Call = Schemas["Call"];
export type CallSignal = Schemas["CallSignal"];

export interface MediaState {
  isMuted: boolean;
  isCameraOn: boolean;
}

export interface PeerState extends MediaState {
  stream: MediaStream | null;
  status: "connecting" | "connected" | "reconnecting";
}

/** What a call is to, and how the screen names it. */
export interface CallTarget {
  conversationId: string;
  type: CallType;
  isMeeting: boolean;
  title: string;
  pictureUrl: string | null;
}

export type CallOutcome = NonNullable<Call["endReason"]> | "answeredElsewhere" | "connectionLost";

/** This device's part in a call, from the first ring until its screen closes. */
export interface CallSession extends MediaState {
  phase: "incoming" | "joining" | "denied" | "joined" | "finished";
  target: CallTarget;
  /** Null until the server has accepted an outgoing call. */
  call: Call | null;
  deniedDevice: "microphone" | "camera" | null;
  outcome: CallOutcome | null;
  /** The server's refusal, if that finished the session. */
  error: unknown;
  localStream: MediaStream | null;
  peersByUserId: Record<string, PeerState>;
  isFrontCamera: boolean;
  isSpeakerOn: boolean;
  isMinimized: boolean;
}

export const getCallStore = memoizePerAccount((): StoreApi<{ session: CallSession | null }> =>
  createStore(() => ({ session: null }))
);

export function getSession(account: Account): CallSession | null {
  return getCallStore(account).getState().session;
}

export function openSession(
  account: Account,
  phase: "incoming" | "joining",
  target: CallTarget,
  call: Call | null
): void {
  getCallStore(account).setState({
    session: {
      phase,
      target,
      call,
      deniedDevice: null,
      outcome: null,
      error: null,
      localStream: null,
      peersByUserId: {},
      isMuted: false,
      isCameraOn: false,
      isFrontCamera: true,
      isSpeakerOn: target.type === "video",
      isMinimized: false
    }
  });
}

export function updateSession(account: Account, changes: Partial<CallSession>): void {
  getCallStore(account).setState(({ session }) => ({
    session: session && { ...session, ...changes }
  }));
}

export function closeSession(account: Account): void {
  getCallStore(account).setState({ session: null });
}

export function useCallSession(): CallSession | null {
  return useStore(getCallStore(useAccount()), state => state.session);
}
