import type { IceServer, MediaStream } from "../../platform/webRtc";
import type { Account } from "../../services/account";
import {
  getCallStore,
  getSession,
  updateSession,
  type Call,
  type CallSignal,
  type PeerState
} from "./callStore";
import { createPeerLink, type PeerLink } from "./peerLink";

/** Half of the credentials' lifetime. */
const ICE_SERVERS_STALE_TIME_MS = 30 * 60_000;

export const INITIAL_PEER_STATE: PeerState = {
  stream: null,
  status: "connecting",
  isMuted: false,
  isCameraOn: false
};

/** Links this device to each other participant of the session's call, until the returned function is called. */
export function startPeerMesh(
  account: Account,
  { id: callId, type }: Call,
  localStream: MediaStream
): () => void {
  const { api, queryClient, realtime, runtime } = account;
  // A participant who leaves and joins again has a new joinVersion, and so a new link.
  const linksByJoinVersion = new Map<number, PeerLink & { userId: string }>();

  function loadIceServers(): Promise<IceServer[]> {
    return queryClient.fetchQuery({
      queryKey: ["iceServers", callId],
      queryFn: () => api.get("/calls/{callId}/ice-servers", { path: { callId } }),
      staleTime: ICE_SERVERS_STALE_TIME_MS,
      meta: { isTransient: true }
    });
  }

  function sendSignal(toUserId: string, signal: CallSignal): void {
    realtime.send("call.signal", { callId, toUserId, signal });
  }

  function sendMediaState(): void {
    const { isMuted = false, isCameraOn = false } = getSession(account) ?? {};
    for (const { userId } of linksByJoinVersion.values())
      sendSignal(userId, { kind: "media", isMuted, isCameraOn });
  }

  function updatePeer(userId: string, changes: Partial<PeerState>): void {
    const peers = getSession(account)?.peersByUserId ?? {};
    updateSession(account, {
      peersByUserId: { ...peers, [userId]: { ...INITIAL_PEER_STATE, ...peers[userId], ...changes } }
    });
    if (changes.status === "connected") sendMediaState();
  }

  function updateLinks(): void {
    const participants = getSession(account)?.call?.participants ?? [];
    const ownJoinVersion =
      participants.find(({ userId }) => userId === account.userId)?.joinVersion ?? 0;
    for (const [joinVersion, link] of linksByJoinVersion) {
      if (participants.some(participant => participant.joinVersion === joinVersion)) continue;
      link.close();
      linksByJoinVersion.delete(joinVersion);
      updatePeer(link.userId, INITIAL_PEER_STATE);
    }
    for (const { userId, joinVersion } of participants) {
      if (userId === account.userId || linksByJoinVersion.has(joinVersion)) continue;
      const link = createPeerLink({
        webRtc: runtime.services.webRtc,
        localStream,
        receivesVideo: type === "video",
        isOfferer: ownJoinVersion > joinVersion,
        loadIceServers,
        sendSignal: signal => sendSignal(userId, signal),
        onChange: changes => updatePeer(userId, changes)
      });
      linksByJoinVersion.set(joinVersion, { ...link, userId });
    }
  }

  const unsubscribers = [
    getCallStore(account).subscribe(({ session }, { session: previous }) => {
      if (session?.call !== previous?.call) updateLinks();
      if (session?.isMuted !== previous?.isMuted || session?.isCameraOn !== previous?.isCameraOn)
        sendMediaState();
    }),
    realtime.subscribeToConnect(sendMediaState),
    realtime.subscribe("call.signal", payload => {
      for (const link of linksByJoinVersion.values())
        if (payload.callId === callId && link.userId === payload.fromUserId)
          link.receiveSignal(payload.signal);
    })
  ];
  updateLinks();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    for (const link of linksByJoinVersion.values()) link.close();
  };
}
