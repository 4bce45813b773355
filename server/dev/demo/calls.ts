import { randomUUID } from "node:crypto";
import { addDays, startOfHour, subSeconds } from "date-fns";
import type { ServerContext } from "../../src/context";
import { answerCall, hangUpCall, startCall } from "../../src/modules/calls/call_service";
import { scheduleMeeting } from "../../src/modules/calls/meeting_service";
import { openConversation } from "../../src/modules/chat/conversation_service";
import type { DemoData } from "./demo_data";

export async function createDemoCalls(
  context: ServerContext,
  { people: { owner, cashier } }: DemoData
): Promise<void> {
  const now = context.clock.getNow();
  const rewindClock = (secondCount: number): ServerContext => ({
    ...context,
    clock: { getNow: () => subSeconds(now, secondCount) }
  });
  const { id: conversationId } = await openConversation(context, owner.userId, {
    userId: cashier.userId
  });

  const answeredCall = await startCall(rewindClock(260), owner, {
    id: randomUUID(),
    conversationId,
    type: "voice",
    isMeeting: false
  });
  await answerCall(rewindClock(255), cashier, answeredCall.id);
  await hangUpCall(rewindClock(112), owner, answeredCall.id);

  await scheduleMeeting(rewindClock(80), owner.userId, conversationId, {
    id: randomUUID(),
    title: "Plan the spring stocktake",
    startsAt: startOfHour(addDays(now, 2)).toISOString(),
    durationMinutes: 30
  });

  const missedCall = await startCall(rewindClock(40), cashier, {
    id: randomUUID(),
    conversationId,
    type: "video",
    isMeeting: false
  });
  await hangUpCall(rewindClock(10), cashier, missedCall.id);
}
