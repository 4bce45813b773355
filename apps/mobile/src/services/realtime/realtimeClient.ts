import { focusManager, onlineManager } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";
import type { Socket } from "../../platform/socket";
import { RequestError } from "../api/requestError";
import { createPendingRequests } from "./pendingRequests";
import { getReconnectDelayMs } from "./reconnectDelay";
import type {
  ClientEventType,
  ClientPayload,
  ClientResponse,
  ServerEventType,
  ServerFrame,
  ServerPayload
} from "./types";

const HEARTBEAT_INTERVAL_MS = 25_000;
const HANDSHAKE_TIMEOUT_MS = 15_000;
/** A connection that lasted this long resets the backoff. */
const STABLE_CONNECTION_MS = 5000;

export interface RealtimeOptions {
  /** Opens a socket with the current access token. */
  openSocket(): Socket;
  /** Runs before each reconnection, to replace an access token that has expired. */
  renewAccessToken(): Promise<unknown>;
}

export interface RealtimeClient {
  store: StoreApi<{ isConnected: boolean }>;
  /** Resolves with the acknowledgement. Rejects with a RequestError, at once if disconnected. */
  request<Type extends ClientEventType>(
    type: Type,
    payload: ClientPayload<Type>
  ): Promise<ClientResponse<Type>>;
  /** Asks for no acknowledgement, and drops the event if disconnected. */
  send<Type extends ClientEventType>(type: Type, payload: ClientPayload<Type>): void;
  /** Returns a function that ends the subscription. */
  subscribe<Type extends ServerEventType>(
    type: Type,
    listener: (payload: ServerPayload<Type>) => void
  ): () => void;
  /** Calls `listener` after each connection, the first included: earlier events were missed. */
  subscribeToConnect(listener: () => void): () => void;
  /** Connects, and reconnects until the returned function is called. */
  start(): () => void;
}

function createConnectionError(): RequestError {
  return new RequestError({ status: 0, code: "NO_CONNECTION", detail: "the socket is closed" });
}

export function createRealtimeClient(options: RealtimeOptions): RealtimeClient {
  const store = createStore(() => ({ isConnected: false }));
  const subscriptions = new Set<{ type: string; listener(payload: unknown): void }>();
  // A dead connection can stay open, and shows only as a missing acknowledgement.
  const pendingRequests = createPendingRequests(handleFailure);
  let socket: Socket | null = null;
  let isStarted = false;
  let failureCount = 0;
  let openedAtMs = Infinity;
  /** The handshake timeout, the next heartbeat or the next attempt, depending on the state. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendRequest(type: string, payload: unknown): Promise<unknown> {
    if (!store.getState().isConnected) return Promise.reject(createConnectionError());
    const { requestId, response } = pendingRequests.addRequest();
    socket?.send(JSON.stringify({ type, requestId, payload }));
    return response;
  }

  function sendHeartbeat(): void {
    setTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    sendRequest("ping", null).catch(() => undefined);
  }

  function dispatchFrame(frame: ServerFrame): void {
    if (frame.type === "ack") return pendingRequests.acknowledgeRequest(frame);
    for (const { type, listener } of [...subscriptions])
      if (type === frame.type) listener(frame.payload);
  }

  function openConnection(): void {
    if (!isStarted || socket) return;
    setTimer(handleFailure, HANDSHAKE_TIMEOUT_MS);
    socket = options.openSocket();
    socket.onmessage = event => dispatchFrame(JSON.parse(event.data));
    socket.onclose = handleFailure;
    socket.onopen = () => {
      openedAtMs = Date.now();
      setTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
      store.setState({ isConnected: true });
    };
  }

  function closeConnection(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = null;
    openedAtMs = Infinity;
    store.setState({ isConnected: false });
    pendingRequests.rejectAll(createConnectionError());
  }

  function reopenConnection(): void {
    options
      .renewAccessToken()
      .then(openConnection)
      .catch(() => !socket && handleFailure());
  }

  function handleFailure(): void {
    if (Date.now() - openedAtMs > STABLE_CONNECTION_MS) failureCount = 0;
    closeConnection();
    if (isStarted) setTimer(reopenConnection, getReconnectDelayMs(failureCount++));
  }

  function checkConnection(): void {
    failureCount = 0;
    if (store.getState().isConnected) sendHeartbeat();
    else if (!socket) reopenConnection();
  }

  return {
    store,
    request: sendRequest as RealtimeClient["request"],
    send(type, payload) {
      if (store.getState().isConnected) socket?.send(JSON.stringify({ type, payload }));
    },
    subscribe(type, listener) {
      const subscription = { type, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    subscribeToConnect: listener =>
      store.subscribe(
        (state, previous) => state.isConnected && !previous.isConnected && listener()
      ),
    start() {
      isStarted = true;
      const unsubscribers = [
        onlineManager.subscribe(isOnline => (isOnline ? checkConnection() : handleFailure())),
        focusManager.subscribe(isFocused => isFocused && checkConnection())
      ];
      openConnection();
      return () => {
        isStarted = false;
        for (const unsubscribe of unsubscribers) unsubscribe();
        closeConnection();
      };
    }
  };
}
