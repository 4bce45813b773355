import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { defineJobHandler, type JobHandler, type JobType } from "../../jobs/job";
import { listParticipantUserIds } from "../chat/participant_service";
import { isBlockedEitherWay } from "../social/relationship_service";
import { lockCall, publishCall, recordCallChange } from "./call_change_service";
import { callEndEvent, callHeartbeatEvent } from "./call_events";
import { incrementMissedHeartbeats, selectLiveCallIds } from "./call_repository";
import type { CallRecord } from "./call_schemas";
import {
  dropAbsentParticipants,
  getRingDeadline,
  listParticipants,
  stopRinging
} from "./call_state";

export const RING_TIMEOUT_JOB: JobType<{ callId: string }> = {
  name: "stopRinging",
  payloadSchema: z.object({ callId: z.uuid() })
};

function handleRingTimeout(context: ServerContext, { callId }: { callId: string }): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const call = await lockCall(transaction, callId);
    await recordCallChange(
      transaction,
      context,
      callEndEvent,
      call,
      stopRinging(call, context.clock.getNow())
    );
  });
}

async function listAllowedUserIds(database: Database, call: CallRecord): Promise<string[]> {
  const [first, second] = listParticipants(call, "joined");
  if (
    !call.isMeeting &&
    first &&
    second &&
    (await isBlockedEitherWay(database, first.userId, second.userId))
  )
    return [];
  return listParticipantUserIds(database, call.conversationId);
}

/**
 * Absence is counted in unanswered heartbeats and not in time, so a server outage ends no call.
 * The server asks first because Android pauses a background app's timers, but not its socket.
 */
export async function checkLiveCalls(context: ServerContext): Promise<void> {
  for (const callId of await selectLiveCallIds(context.pool)) {
    await runInTransaction(context.pool, async transaction => {
      const previousCall = await lockCall(transaction, callId);
      const allowedUserIds = await listAllowedUserIds(transaction, previousCall);
      const now = context.clock.getNow();
      // The runner keeps a ring timeout locked for four hours if its process was killed.
      const currentCall =
        now >= getRingDeadline(previousCall) ? stopRinging(previousCall, now) : previousCall;
      const changedCall = dropAbsentParticipants(currentCall, allowedUserIds, now);
      const call = await recordCallChange(
        transaction,
        context,
        callEndEvent,
        previousCall,
        changedCall
      );
      await incrementMissedHeartbeats(transaction, callId);
      await publishCall(transaction, context, callHeartbeatEvent, call);
    });
  }
}

export const callJobHandlers: JobHandler[] = [
  defineJobHandler(RING_TIMEOUT_JOB, handleRingTimeout),
  { name: "checkLiveCalls", schedule: "* * * * *", run: checkLiveCalls }
];
