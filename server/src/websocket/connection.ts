import { SOCKET_CLOSE_CODES } from "@tradehall/shared";
import { WebSocket } from "ws";
import type { ServerContext } from "../context";
import type { Caller } from "../http/route";
import type { ClientEvent } from "./events";
import { handleFrame, parseFrame, type ClientFrame } from "./frame_handler";

export const MAX_FRAMES_PER_WINDOW = 600;
const FRAME_WINDOW_MS = 10_000;
const MAX_PENDING_FRAME_COUNT = 200;
export const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface SocketSession extends Caller {
  sessionId: string;
  expiresAt: Date;
}

export interface Connection {
  session: SocketSession;
  /** Resolves when the socket has closed and its last handler has finished. */
  finished: Promise<void>;
  close(code: number): void;
  /** Drops the socket if it did not answer the previous ping, and pings it otherwise. */
  checkHeartbeat(): void;
}

/** Serves one socket. Its frames are handled one at a time, in the order of arrival. */
export function serveConnection(
  context: ServerContext,
  clientEvents: readonly ClientEvent[],
  socket: WebSocket,
  session: SocketSession
): Connection {
  const caller = { userId: session.userId, deviceId: session.deviceId };
  let lastHandler = Promise.resolve();
  let pendingFrameCount = 0;
  let windowStartMs = performance.now();
  let windowFrameCount = 0;
  let isAwaitingPong = false;

  function sendFrame(frame: string): void {
    if (socket.readyState !== WebSocket.OPEN) return;
    // A close frame would wait behind the unread data, so the connection is dropped instead.
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(frame);
  }

  function countFrame(): void {
    if (performance.now() - windowStartMs > FRAME_WINDOW_MS) {
      windowStartMs = performance.now();
      windowFrameCount = 0;
    }
    windowFrameCount++;
    if (windowFrameCount > MAX_FRAMES_PER_WINDOW || pendingFrameCount >= MAX_PENDING_FRAME_COUNT)
      socket.close(SOCKET_CLOSE_CODES.tooManyFrames);
  }

  async function answerFrame(frame: ClientFrame): Promise<void> {
    if (socket.readyState === WebSocket.OPEN) {
      const outcome = await handleFrame(context, clientEvents, caller, frame);
      if (frame.requestId !== undefined)
        sendFrame(JSON.stringify({ type: "ack", requestId: frame.requestId, ...outcome }));
    }
    pendingFrameCount--;
  }

  socket.on("message", (data, isBinary) => {
    countFrame();
    if (socket.readyState !== WebSocket.OPEN) return;
    const frame = isBinary ? null : parseFrame(data.toString());
    if (!frame) return socket.close(SOCKET_CLOSE_CODES.malformedFrame);
    pendingFrameCount++;
    lastHandler = lastHandler.then(() => answerFrame(frame));
  });
  socket.on("ping", countFrame);
  socket.on("pong", () => {
    isAwaitingPong = false;
    countFrame();
  });
  // ws closes the socket itself after a protocol error, such as an oversized frame.
  socket.on("error", error => context.logger.info({ err: error, ...caller }, "socket failed"));

  const unsubscribe = context.socketHub.subscribe({
    ...caller,
    sendFrame,
    reportMissedFrames: () => socket.close(SOCKET_CLOSE_CODES.eventsMissed)
  });
  return {
    session,
    finished: new Promise(resolve =>
      socket.once("close", () => {
        unsubscribe();
        resolve(lastHandler);
      })
    ),
    close: code => socket.close(code),
    checkHeartbeat() {
      if (isAwaitingPong) return socket.terminate();
      isAwaitingPong = true;
      socket.ping();
    }
  };
}
