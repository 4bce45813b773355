import type { z } from "zod";
import type { ServerContext } from "../context";
import type { Caller } from "../http/route";

/** An event that the server publishes. List it in its module's `serverEvents`. */
export interface ServerEvent<Payload = unknown> {
  type: string;
  summary: string;
  payload: z.ZodType<Payload>;
}

export function defineServerEvent<Payload>(event: ServerEvent<Payload>): ServerEvent<Payload> {
  return event;
}

interface HandlerInput<Payload> {
  context: ServerContext;
  caller: Caller;
  payload: Payload;
}

/** An event that a client sends. List it in its module's `clientEvents`. */
export interface ClientEvent {
  type: string;
  summary: string;
  payload: z.ZodType;
  /** The payload of the acknowledgement, which is null without it. */
  response?: z.ZodType;
  handle(input: HandlerInput<unknown>): Promise<unknown>;
}

/** An ApiError from `handle` becomes the acknowledgement's problem, and the socket stays open. */
export function defineClientEvent<
  Payload extends z.ZodType,
  Result extends z.ZodType | undefined = undefined
>(event: {
  type: string;
  summary: string;
  payload: Payload;
  response?: Result;
  handle(
    input: HandlerInput<z.output<Payload>>
  ): Promise<Result extends z.ZodType ? z.output<Result> : void>;
}): ClientEvent {
  return event as ClientEvent;
}

/** Called when a user's first socket opens, and shortly after their last one closes. */
export type PresenceListener = (
  context: ServerContext,
  userId: string,
  isOnline: boolean
) => Promise<void>;

export interface SocketContract {
  clientEvents: readonly ClientEvent[];
  serverEvents: readonly ServerEvent[];
  presenceListeners: readonly PresenceListener[];
}
