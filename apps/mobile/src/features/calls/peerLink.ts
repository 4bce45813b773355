import type {
  IceCandidate,
  IceServer,
  MediaStream,
  PeerConnection,
  WebRtc
} from "../../platform/webRtc";
import type { CallSignal, PeerState } from "./callStore";

const CONNECT_TIMEOUT_MS = 10_000;
/** ICE often recovers from a brief disconnection by itself. */
const RECOVERY_TIMEOUT_MS = 2000;

export interface PeerLinkOptions {
  webRtc: WebRtc;
  localStream: MediaStream;
  receivesVideo: boolean;
  /** Exactly one of the two ends makes offers, so offers never cross. */
  isOfferer: boolean;
  loadIceServers(): Promise<IceServer[]>;
  sendSignal(signal: CallSignal): void;
  onChange(changes: Partial<PeerState>): void;
}

export interface PeerLink {
  receiveSignal(signal: CallSignal): void;
  close(): void;
}

/**
 * Keeps a connection to one participant. Whenever it is down for too long, the offerer replaces it
 * under the next attempt number. That one rule covers a network change and any lost signal.
 */
export function createPeerLink(options: PeerLinkOptions): PeerLink {
  const { webRtc, localStream, sendSignal, onChange } = options;
  let connection: PeerConnection | null = null;
  let attempt = 0;
  let isClosed = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingSteps = Promise.resolve();

  // Steps run one at a time, so a candidate waits for the description that was sent before it.
  // A step that fails leaves the connection down, and the offerer's timer starts another attempt.
  function enqueueStep(step: () => Promise<void>): void {
    pendingSteps = pendingSteps.then(() => (isClosed ? undefined : step())).catch(() => undefined);
  }

  function scheduleRetry(delayMs: number): void {
    clearTimeout(retryTimer);
    if (options.isOfferer) retryTimer = setTimeout(() => enqueueStep(sendOffer), delayMs);
  }

  function handleStateChange(): void {
    const state = connection?.connectionState;
    if (state === "connected") {
      clearTimeout(retryTimer);
      onChange({ status: "connected" });
    } else if (state === "disconnected" || state === "failed") {
      scheduleRetry(RECOVERY_TIMEOUT_MS);
      onChange({ status: "reconnecting" });
    }
  }

  function sendCandidate(
    candidateAttempt: number,
    { candidate, sdpMid, sdpMLineIndex }: IceCandidate
  ): void {
    enqueueStep(async () =>
      sendSignal({ kind: "candidate", attempt: candidateAttempt, candidate, sdpMid, sdpMLineIndex })
    );
  }

  async function replaceConnection(nextAttempt: number): Promise<PeerConnection> {
    const iceServers = await options.loadIceServers();
    if (isClosed) throw new Error(`the link closed before attempt ${nextAttempt}`);
    connection?.close();
    attempt = nextAttempt;
    connection = webRtc.createPeerConnection(iceServers);
    for (const track of localStream.getTracks()) connection.addTrack(track, localStream);
    connection.onicecandidate = ({ candidate }) =>
      candidate && sendCandidate(nextAttempt, candidate);
    connection.ontrack = ({ streams: [stream] }) => stream && onChange({ stream });
    connection.onconnectionstatechange = handleStateChange;
    return connection;
  }

  async function sendOffer(): Promise<void> {
    scheduleRetry(CONNECT_TIMEOUT_MS);
    const nextConnection = await replaceConnection(attempt + 1);
    const offer = await nextConnection.createOffer({ offerToReceiveVideo: options.receivesVideo });
    await nextConnection.setLocalDescription(offer);
    sendSignal({ kind: "offer", attempt, sdp: offer.sdp });
  }

  async function applySignal(signal: CallSignal): Promise<void> {
    if (signal.kind === "media")
      return onChange({ isMuted: signal.isMuted, isCameraOn: signal.isCameraOn });
    if (signal.kind === "offer") {
      const nextConnection = await replaceConnection(signal.attempt);
      await nextConnection.setRemoteDescription({ type: "offer", sdp: signal.sdp });
      const answer = await nextConnection.createAnswer();
      await nextConnection.setLocalDescription(answer);
      return sendSignal({ kind: "answer", attempt, sdp: answer.sdp });
    }
    if (signal.attempt !== attempt) return;
    await (signal.kind === "candidate"
      ? connection?.addIceCandidate(signal)
      : connection?.setRemoteDescription({ type: "answer", sdp: signal.sdp }));
  }

  if (options.isOfferer) enqueueStep(sendOffer);
  return {
    receiveSignal: signal => enqueueStep(() => applySignal(signal)),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      connection?.close();
    }
  };
}
