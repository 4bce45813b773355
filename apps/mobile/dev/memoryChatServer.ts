import type { Server } from "node:http";
import { SOCKET_PATH } from "@tradehall/shared";
import { WebSocketServer } from "ws";
import type { Schemas } from "../src/services/api/types";
import type { ClientPayload } from "../src/services/realtime/types";

type Message = Schemas["Message"];

/** A handler's result acknowledges the frame. A problem refuses it, and NO_ACK leaves it unanswered. */
type FrameHandler = (payload: never) => unknown;
export const NO_ACK = Symbol("no acknowledgement");

export interface MemoryChatServer {
  /** Every frame received, oldest first. */
  frames: { type: string; payload: unknown; accessToken: string }[];
  messages: Message[];
  /** By event type. An event without a handler is acknowledged with null. */
  handlers: Record<string, FrameHandler>;
  /** Stores a message once, numbers it and publishes `message.new`. */
  addMessage(message: Pick<Message, "id" | "conversationId"> & Partial<Message>): Message;
  publish(type: string, payload: unknown): void;
  getSocketCount(): number;
  dropSockets(): void;
}

interface MemoryChatServerOptions {
  /** The sender of every `message.send`. */
  userId: string;
  isTokenValid?(accessToken: string): boolean;
}

/** A stand-in for the server's socket, for one user and without a database. */
export function attachMemoryChatServer(
  httpServer: Server,
  { userId, isTokenValid = () => true }: MemoryChatServerOptions
): MemoryChatServer {
  const getToken = (authorization = ""): string => authorization.replace("Bearer ", "");
  const webSocketServer = new WebSocketServer({
    server: httpServer,
    path: SOCKET_PATH,
    verifyClient: ({ req }, accept) => accept(isTokenValid(getToken(req.headers.authorization)))
  });

  const server: MemoryChatServer = {
    frames: [],
    messages: [],
    handlers: {
      "message.send": ({ id, conversationId, text }: ClientPayload<"message.send">) =>
        server.addMessage({ id, conversationId, text })
    },
    addMessage(input) {
      const existing = server.messages.find(message => message.id === input.id);
      if (existing) return existing;
      const number =
        server.messages.filter(message => message.conversationId === input.conversationId).length +
        1;
      const message: Message = {
        number,
        sequence: number,
        senderId: userId,
        senderName: "",
        partyId: input.senderId ?? userId,
        text: "",
        mentions: [],
        media: [],
        fileKind: null,
        replyTo: null,
        reactions: [],
        card: null,
        groupEvent: null,
        isForwarded: false,
        isEdited: false,
        isDeleted: false,
        sentAt: new Date().toISOString(),
        ...input
      };
      server.messages.push(message);
      server.publish("message.new", message);
      return message;
    },
    publish(type, payload) {
      for (const socket of webSocketServer.clients) socket.send(JSON.stringify({ type, payload }));
    },
    getSocketCount: () => webSocketServer.clients.size,
    dropSockets: () => webSocketServer.clients.forEach(socket => socket.terminate())
  };

  webSocketServer.on("connection", (socket, request) => {
    socket.on("message", async data => {
      const { type, requestId, payload } = JSON.parse(data.toString());
      server.frames.push({ type, payload, accessToken: getToken(request.headers.authorization) });
      const result = (await server.handlers[type]?.(payload as never)) ?? null;
      if (requestId === undefined || result === NO_ACK) return;
      const isProblem = typeof result === "object" && result !== null && "detail" in result;
      socket.send(
        JSON.stringify({ type: "ack", requestId, [isProblem ? "problem" : "payload"]: result })
      );
    });
  });
  return server;
}
