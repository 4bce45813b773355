import type { ServerContext } from "../context";
import type { Transaction } from "../db/query";
import { runAfterCommit } from "../db/transaction";
import type { ServerEvent } from "./events";
import type { Recipients } from "./socket_hub";

function serializeEvent<Payload>(event: ServerEvent<Payload>, payload: Payload): string {
  // Parsing strips the properties that the contract does not declare.
  return JSON.stringify({ type: event.type, payload: event.payload.parse(payload) });
}

/** Publishes at once. Use it for events that describe nothing stored, such as typing. */
export function publishEvent<Payload>(
  context: ServerContext,
  event: ServerEvent<Payload>,
  recipients: Recipients,
  payload: NoInfer<Payload>
): void {
  context.socketHub.deliverFrame(recipients, serializeEvent(event, payload));
}

/** Publishes only if `transaction` commits. */
export function publishAfterCommit<Payload>(
  transaction: Transaction,
  context: ServerContext,
  event: ServerEvent<Payload>,
  recipients: Recipients,
  payload: NoInfer<Payload>
): void {
  const frame = serializeEvent(event, payload);
  runAfterCommit(transaction, () => context.socketHub.deliverFrame(recipients, frame));
}
