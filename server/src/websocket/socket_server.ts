import { STATUS_CODES, type IncomingMessage, type Server } from "node:http";
import type { Duplex } from "node:stream";
import { MAX_FRAME_BYTES, SOCKET_CLOSE_CODES, SOCKET_PATH } from "@tradehall/shared";
import { decodeJwt } from "jose";
import { WebSocketServer } from "ws";
import type { ServerContext } from "../context";
import { ApiError } from "../http/api_error";
import { authenticateCaller } from "../modules/auth/session_service";
import { serveConnection, type Connection, type SocketSession } from "./connection";
import type { SocketContract } from "./events";
import { createPresenceTracker } from "./presence_tracker";
import { selectRevokedSessionIds } from "./socket_session_repository";

const SESSION_CHECK_INTERVAL_MS = 2000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_TIMEOUT_MS = 2000;
export const MAX_SOCKETS_PER_DEVICE = 5;

export interface SocketServer {
  /** Closes the sockets of expired tokens and revoked devices, and reports who went offline. */
  checkSessions(): Promise<void>;
  checkHeartbeats(): void;
  /** Closes every socket and waits for the handlers in progress. */
  stop(): Promise<void>;
}

async function authenticateHandshake(
  context: ServerContext,
  { url = "", headers: { authorization = "" } }: IncomingMessage
): Promise<SocketSession> {
  if (url.split("?")[0] !== SOCKET_PATH)
    throw new ApiError("NOT_FOUND", `the socket path is ${SOCKET_PATH}`);
  const caller = await authenticateCaller(context, authorization);
  const { sub = "", exp = 0 } = decodeJwt(authorization.replace(/^Bearer /i, ""));
  return { ...caller, sessionId: sub, expiresAt: new Date(exp * 1000) };
}

function refuseHandshake(stream: Duplex, status: number): void {
  const response = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  stream.end(response, () => stream.destroy());
}

export function attachSocketServer(
  context: ServerContext,
  httpServer: Server,
  contract: SocketContract
): SocketServer {
  const options = { noServer: true, maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  const webSocketServer = new WebSocketServer(options);
  const presence = createPresenceTracker(context, contract.presenceListeners);
  const connections = new Set<Connection>();

  function addConnection(connection: Connection): void {
    const { userId, deviceId } = connection.session;
    connections.add(connection);
    void connection.finished.then(() => connections.delete(connection));
    presence.recordConnection(userId);

    const deviceConnections = [...connections].filter(other => other.session.deviceId === deviceId);
    for (const oldConnection of deviceConnections.slice(0, -MAX_SOCKETS_PER_DEVICE))
      oldConnection.close(SOCKET_CLOSE_CODES.tooManySockets);
  }

  httpServer.on("upgrade", async (request, stream, head) => {
    // Node removes its own error listener before this event, and an unhandled one ends the process.
    stream.on("error", () => stream.destroy());
    try {
      const session = await authenticateHandshake(context, request);
      webSocketServer.handleUpgrade(request, stream, head, socket =>
        addConnection(serveConnection(context, contract.clientEvents, socket, session))
      );
    } catch (error) {
      if (!(error instanceof ApiError)) context.logger.error({ err: error }, "handshake failed");
      refuseHandshake(stream, error instanceof ApiError ? error.problem.status : 500);
    }
  });

  // Sessions are polled, because another process (the operator's CLI) can revoke them.
  async function checkSessions(): Promise<void> {
    const sessionIds = [...connections].map(connection => connection.session.sessionId);
    const revokedIds = new Set(
      sessionIds.length > 0 ? await selectRevokedSessionIds(context.pool, sessionIds) : []
    );
    const now = context.clock.getNow();
    for (const { session, close } of connections) {
      if (session.expiresAt <= now || revokedIds.has(session.sessionId))
        close(SOCKET_CLOSE_CODES.unauthenticated);
    }
    await presence.reportDisconnectedUsers();
  }

  function checkHeartbeats(): void {
    for (const connection of connections) connection.checkHeartbeat();
  }

  const timers = [
    setInterval(checkHeartbeats, HEARTBEAT_INTERVAL_MS),
    setInterval(
      () => checkSessions().catch(err => context.logger.error({ err }, "session check failed")),
      SESSION_CHECK_INTERVAL_MS
    )
  ];

  return {
    checkSessions,
    checkHeartbeats,
    async stop() {
      timers.forEach(clearInterval);
      webSocketServer.close();
      for (const connection of connections) connection.close(SOCKET_CLOSE_CODES.serverStopping);
      await Promise.all([...connections].map(connection => connection.finished));
      await presence.reportDisconnectedUsers();
    }
  };
}
