import type { ServerContext } from "../../context";
import { isConstraintViolation, type Database, type Transaction } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import type { ServerEvent } from "../../websocket/events";
import { publishAfterCommit } from "../../websocket/publisher";
import { changeCardMessage } from "../chat/message_service";
import { selectCall, upsertCall } from "./call_repository";
import type { Call, CallRecord } from "./call_schemas";
import { listParticipants } from "./call_state";
import { loadCallView, toCardParameters } from "./call_view";

/** Guards every call of the conversation. Take it before the conversation's own lock. */
export function lockConversationCalls(
  transaction: Transaction,
  conversationId: string
): Promise<void> {
  return acquireTransactionLock(transaction, `calls:${conversationId}`);
}

export async function getCallRecord(database: Database, callId: string): Promise<CallRecord> {
  return requireRecord(await selectCall(database, callId), `callId ${callId}`);
}

export async function lockCall(transaction: Transaction, callId: string): Promise<CallRecord> {
  await lockConversationCalls(
    transaction,
    (await getCallRecord(transaction, callId)).conversationId
  );
  return getCallRecord(transaction, callId);
}

export async function saveCall(transaction: Transaction, call: CallRecord): Promise<void> {
  await upsertCall(transaction, call).catch((error: unknown) => {
    throw isConstraintViolation(error, "call_participants_one_joined")
      ? new ApiError("ALREADY_IN_CALL", `the user who joins callId ${call.id} is in another call`)
      : error;
  });
}

/** Publishes to the users who are in, or rung by, `call` or `previousCall`. */
export async function publishCall(
  transaction: Transaction,
  context: ServerContext,
  event: ServerEvent<Call>,
  call: CallRecord,
  previousCall = call
): Promise<void> {
  const getCopy = await loadCallView(transaction, context, call);
  const recipients = [call, previousCall].flatMap(version =>
    listParticipants(version, "ringing", "joined")
  );
  for (const userId of new Set(recipients.map(participant => participant.userId)))
    publishAfterCommit(transaction, context, event, { userIds: [userId] }, getCopy(userId));
}

/** Stores and publishes the result of a transition, unless it changed nothing. */
export async function recordCallChange(
  transaction: Transaction,
  context: ServerContext,
  event: ServerEvent<Call>,
  previousCall: CallRecord,
  changedCall: CallRecord
): Promise<CallRecord> {
  if (changedCall === previousCall) return previousCall;
  const call = { ...changedCall, version: previousCall.version + 1 };
  await saveCall(transaction, call);
  await changeCardMessage(transaction, context, call.id, {
    parameters: toCardParameters(call),
    isSilent: isSilentEntry(call)
  });
  await publishCall(transaction, context, event, call, previousCall);
  return call;
}

/** A missed call and a running meeting count as unread messages. */
export function isSilentEntry(call: CallRecord): boolean {
  return call.state !== "missed" && !(call.isMeeting && call.state === "active");
}
