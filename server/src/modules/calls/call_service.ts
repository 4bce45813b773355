import { MAX_CALL_PARTICIPANT_COUNT } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import type { Caller } from "../../http/route";
import { addJob } from "../../jobs/job";
import { publishEvent } from "../../websocket/publisher";
import type { Participation } from "../chat/conversation_schemas";
import { appendMessage } from "../chat/message_service";
import { getParticipation, lockParticipation } from "../chat/participant_service";
import {
  getCallRecord,
  isSilentEntry,
  lockCall,
  lockConversationCalls,
  publishCall,
  recordCallChange,
  saveCall
} from "./call_change_service";
import { callAnswerEvent, callEndEvent, callRingEvent, callSignalEvent } from "./call_events";
import { RING_TIMEOUT_JOB } from "./call_jobs";
import {
  resetMissedHeartbeats,
  selectCall,
  selectCallsOfUsers,
  selectLiveCall,
  selectRingableUserIds
} from "./call_repository";
import type { Call, CallRecord, ParticipantRecord, RingInput, SignalInput } from "./call_schemas";
import {
  endCall,
  findParticipant,
  getRingDeadline,
  isJoinedOnDevice,
  joinCall,
  leaveCall,
  listParticipants
} from "./call_state";
import { toCall, toCardParameters } from "./call_view";

/** A user who is in another call, or is being rung by one, misses this one. */
async function loadCallees(
  transaction: Transaction,
  participation: Participation
): Promise<ParticipantRecord[]> {
  const { kind, userIds, partyUserIds } = participation;
  // A meeting in a large group rings nobody. Its members join from the conversation.
  if (kind === "group" && userIds.length > MAX_CALL_PARTICIPANT_COUNT) return [];
  const otherUserIds = userIds.filter(userId => !partyUserIds.includes(userId));
  const calleeIds = await selectRingableUserIds(transaction, participation, otherUserIds);
  const busyUserIds = (await selectCallsOfUsers(transaction, calleeIds))
    .flatMap(call => listParticipants(call, "ringing", "joined"))
    .map(participant => participant.userId);
  return calleeIds.map(userId => ({
    userId,
    status: busyUserIds.includes(userId) ? "missed" : "ringing",
    deviceId: null,
    joinVersion: null,
    missedHeartbeatCount: 0
  }));
}

async function createCall(
  transaction: Transaction,
  context: ServerContext,
  caller: Caller,
  participation: Participation,
  input: RingInput
): Promise<CallRecord> {
  const now = context.clock.getNow();
  const isMeeting = input.isMeeting || participation.kind === "group";
  const callees = await loadCallees(transaction, participation);
  if (callees.length === 0 && !isMeeting)
    throw new ApiError(
      "CALL_NOT_ALLOWED",
      `nobody in conversationId ${input.conversationId} takes calls from userId ${caller.userId}`
    );

  const newCall: CallRecord = {
    ...input,
    isMeeting,
    callerUserId: caller.userId,
    state: isMeeting ? "active" : "ringing",
    endReason: null,
    version: 1,
    startedAt: now.toISOString(),
    answeredAt: null,
    endedAt: null,
    participants: [
      { ...caller, status: "joined", joinVersion: 1, missedHeartbeatCount: 0 },
      ...callees
    ]
  };
  const isBusy = !isMeeting && listParticipants(newCall, "ringing").length === 0;
  const call = isBusy ? endCall(newCall, "busy", now) : newCall;
  await appendMessage(transaction, context, participation, {
    id: call.id,
    card: { kind: "call", id: call.id, parameters: toCardParameters(call) },
    isSilent: isSilentEntry(call)
  });
  await saveCall(transaction, call);
  await addJob(
    transaction,
    RING_TIMEOUT_JOB,
    { callId: call.id },
    { runAt: getRingDeadline(call) }
  );
  await publishCall(transaction, context, callRingEvent, call);
  return call;
}

function recordJoin(
  transaction: Transaction,
  context: ServerContext,
  caller: Caller,
  call: CallRecord
): Promise<CallRecord> {
  return recordCallChange(
    transaction,
    context,
    callAnswerEvent,
    call,
    joinCall(call, caller, context.clock.getNow())
  );
}

/** Joins the conversation's call if it has one, so two people who call each other at once connect. */
export function startCall(context: ServerContext, caller: Caller, input: RingInput): Promise<Call> {
  return runInTransaction(context.pool, async transaction => {
    await lockConversationCalls(transaction, input.conversationId);
    const participation = await lockParticipation(transaction, input.conversationId, caller.userId);
    const existingCall =
      (await selectCall(transaction, input.id)) ??
      (await selectLiveCall(transaction, input.conversationId));
    if (existingCall && existingCall.conversationId !== input.conversationId)
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another call`);
    const call = existingCall
      ? await recordJoin(transaction, context, caller, existingCall)
      : await createCall(transaction, context, caller, participation, input);
    return toCall(transaction, context, call, caller.userId);
  });
}

export function answerCall(context: ServerContext, caller: Caller, callId: string): Promise<Call> {
  return runInTransaction(context.pool, async transaction => {
    const call = await lockCall(transaction, callId);
    await getParticipation(transaction, call.conversationId, caller.userId);
    return toCall(
      transaction,
      context,
      await recordJoin(transaction, context, caller, call),
      caller.userId
    );
  });
}

export function hangUpCall(context: ServerContext, caller: Caller, callId: string): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const call = await lockCall(transaction, callId);
    await recordCallChange(
      transaction,
      context,
      callEndEvent,
      call,
      leaveCall(call, caller, context.clock.getNow())
    );
  });
}

export function confirmHeartbeat(
  context: ServerContext,
  caller: Caller,
  callId: string
): Promise<void> {
  return resetMissedHeartbeats(context.pool, callId, caller.deviceId);
}

/** Throws NOT_FOUND unless the caller's device is in the call. */
export async function getJoinedCall(
  context: ServerContext,
  caller: Caller,
  callId: string
): Promise<CallRecord> {
  const call = await getCallRecord(context.pool, callId);
  if (!isJoinedOnDevice(call, caller))
    throw new ApiError("NOT_FOUND", `deviceId ${caller.deviceId} is not in callId ${callId}`);
  return call;
}

export async function relaySignal(
  context: ServerContext,
  caller: Caller,
  { callId, toUserId, signal }: SignalInput
): Promise<void> {
  const recipient = findParticipant(await getJoinedCall(context, caller, callId), toUserId);
  if (recipient?.status !== "joined" || !recipient.deviceId) return;
  publishEvent(
    context,
    callSignalEvent,
    { userIds: [toUserId], deviceId: recipient.deviceId },
    { callId, fromUserId: caller.userId, signal }
  );
}
