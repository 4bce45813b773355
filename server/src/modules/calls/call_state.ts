// A call's transitions, as pure functions.
import { MAX_CALL_PARTICIPANT_COUNT, RING_TIMEOUT_SECONDS } from "@tradehall/shared";
import { addSeconds } from "date-fns";
import { ApiError } from "../../http/api_error";
import type { Caller } from "../../http/route";
import type { CallRecord, ParticipantRecord, ParticipantStatus } from "./call_schemas";

const MAX_MISSED_HEARTBEAT_COUNT = 2;

export function listParticipants(
  call: CallRecord,
  ...statuses: ParticipantStatus[]
): ParticipantRecord[] {
  return call.participants.filter(participant => statuses.includes(participant.status));
}

export function findParticipant(call: CallRecord, userId: string): ParticipantRecord | undefined {
  return call.participants.find(participant => participant.userId === userId);
}

export function isJoinedOnDevice(call: CallRecord, caller: Caller): boolean {
  const participant = findParticipant(call, caller.userId);
  return participant?.status === "joined" && participant.deviceId === caller.deviceId;
}

export function getRingDeadline(call: CallRecord): Date {
  return addSeconds(call.startedAt, RING_TIMEOUT_SECONDS);
}

function changeStatus(
  call: CallRecord,
  from: ParticipantStatus,
  to: ParticipantStatus,
  isSelected: (participant: ParticipantRecord) => boolean = () => true
): CallRecord {
  return {
    ...call,
    participants: call.participants.map(participant =>
      participant.status === from && isSelected(participant)
        ? { ...participant, status: to }
        : participant
    )
  };
}

export function endCall(
  call: CallRecord,
  endReason: NonNullable<CallRecord["endReason"]>,
  now: Date
): CallRecord {
  return {
    ...changeStatus(changeStatus(call, "ringing", "missed"), "joined", "left"),
    state: endReason === "completed" || endReason === "declined" ? "ended" : "missed",
    endReason,
    endedAt: now.toISOString()
  };
}

/** A meeting needs one participant. Any other call needs two, counting those it rings for. */
function endIfDeserted(call: CallRecord, now: Date): CallRecord {
  const hasOtherSide = call.isMeeting || listParticipants(call, "joined", "ringing").length > 1;
  if (listParticipants(call, "joined").length > 0 && hasOtherSide) return call;
  if (call.answeredAt) return endCall(call, "completed", now);
  const isDeclined = !call.isMeeting && listParticipants(call, "declined").length > 0;
  return endCall(call, isDeclined ? "declined" : "unanswered", now);
}

export function joinCall(call: CallRecord, caller: Caller, now: Date): CallRecord {
  if (isJoinedOnDevice(call, caller)) return call;
  const status = findParticipant(call, caller.userId)?.status;
  if (status === "joined")
    throw new ApiError(
      "ALREADY_IN_CALL",
      `userId ${caller.userId} is in callId ${call.id} on another device`
    );
  const isAnswerable = status === "ringing" && now < getRingDeadline(call);
  if (call.endedAt || !(call.isMeeting || isAnswerable))
    throw new ApiError(
      "CALL_ENDED",
      `callId ${call.id} no longer rings for userId ${caller.userId}`
    );
  if (listParticipants(call, "joined").length >= MAX_CALL_PARTICIPANT_COUNT) {
    throw new ApiError(
      "CALL_FULL",
      `callId ${call.id} has ${MAX_CALL_PARTICIPANT_COUNT} participants`,
      {
        parameters: { maxCount: String(MAX_CALL_PARTICIPANT_COUNT) }
      }
    );
  }

  const joinedCall: CallRecord = {
    ...call,
    state: "active",
    answeredAt: call.answeredAt ?? now.toISOString(),
    participants: [
      ...call.participants.filter(participant => participant.userId !== caller.userId),
      { ...caller, status: "joined", joinVersion: call.version + 1, missedHeartbeatCount: 0 }
    ]
  };
  // A call to a business rings for each of its permitted members, and the first to answer takes it.
  return call.isMeeting ? joinedCall : changeStatus(joinedCall, "ringing", "answeredByOther");
}

/** Declines, cancels or hangs up. A device cannot hang up for another one. */
export function leaveCall(call: CallRecord, caller: Caller, now: Date): CallRecord {
  const isCaller = (participant: ParticipantRecord): boolean =>
    participant.userId === caller.userId;
  if (isJoinedOnDevice(call, caller))
    return endIfDeserted(changeStatus(call, "joined", "left", isCaller), now);
  if (findParticipant(call, caller.userId)?.status !== "ringing") return call;
  return endIfDeserted(changeStatus(call, "ringing", "declined", isCaller), now);
}

export function stopRinging(call: CallRecord, now: Date): CallRecord {
  if (listParticipants(call, "ringing").length === 0) return call;
  return endIfDeserted(changeStatus(call, "ringing", "missed"), now);
}

/** Drops the participants who stopped answering heartbeats or are not in `allowedUserIds`. */
export function dropAbsentParticipants(
  call: CallRecord,
  allowedUserIds: string[],
  now: Date
): CallRecord {
  const isAbsent = ({ userId, missedHeartbeatCount }: ParticipantRecord): boolean =>
    missedHeartbeatCount >= MAX_MISSED_HEARTBEAT_COUNT || !allowedUserIds.includes(userId);
  if (!listParticipants(call, "joined").some(isAbsent)) return call;
  return endIfDeserted(changeStatus(call, "joined", "left", isAbsent), now);
}
