import type { Schemas } from "../api/types";

export type ClientEventType = keyof Schemas["ClientEvents"];
export type ClientPayload<Type extends ClientEventType> = Schemas["ClientEvents"][Type]["payload"];
export type ClientResponse<Type extends ClientEventType> =
  Schemas["ClientEvents"][Type]["response"];

export type ServerEventType = keyof Schemas["ServerEvents"];
export type ServerPayload<Type extends ServerEventType> = Schemas["ServerEvents"][Type]["payload"];

/** An event, or the acknowledgement of the request with `requestId`. */
export interface ServerFrame {
  type: string;
  requestId?: number;
  payload?: unknown;
  problem?: Schemas["Problem"];
}
