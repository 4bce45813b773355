import type { Account } from "../../services/account";
import { finishSession, isSessionOpen } from "./callActions";
import { closeSession, getSession, openSession, updateSession, type Call } from "./callStore";

function includesUser(call: Call, userId: string): boolean {
  return call.participants.some(participant => participant.userId === userId);
}

function showIncomingCall(account: Account, call: Call): void {
  const caller = call.participants.find(participant => participant.userId === call.callerUserId);
  const title = call.groupTitle ?? caller?.name ?? "";
  const pictureUrl = call.groupTitle ? null : (caller?.avatarUrl ?? null);
  const { conversationId, type, isMeeting } = call;
  openSession(account, "incoming", { conversationId, type, isMeeting, title, pictureUrl }, call);
}

/** Brings the session in line with the server's copy of a call. */
export function applyCall(account: Account, call: Call): void {
  const session = getSession(account);
  if (!isSessionOpen(session)) return call.isRinging ? showIncomingCall(account, call) : undefined;
  if (session.call?.id !== call.id || session.call.version >= call.version) return;

  const isInCall = includesUser(call, account.userId);
  if (session.phase === "incoming" && !call.isRinging)
    return isInCall
      ? finishSession(account, { outcome: "answeredElsewhere" })
      : closeSession(account);
  if (call.endReason) return finishSession(account, { outcome: call.endReason });
  if (session.phase === "joined" && !isInCall)
    return finishSession(account, { outcome: "connectionLost" });
  updateSession(account, { call });
}

/** Recovers what the socket missed: a call that rings, one that ended, or one that a restart left open. */
export async function syncCurrentCalls(account: Account): Promise<void> {
  const previousSession = getSession(account);
  const calls = await account.api.get("/calls/current", {}).catch(() => null);
  const session = getSession(account);
  // The answer says nothing of a call that this device began or joined after it asked.
  if (!calls || session?.phase === "joining" || session?.phase !== previousSession?.phase) return;

  const ownCall = isSessionOpen(session) ? session.call : null;
  if (ownCall && !calls.some(call => call.id === ownCall.id)) {
    if (session?.phase !== "joined") closeSession(account);
    else finishSession(account, { outcome: ownCall.answeredAt ? "completed" : "unanswered" });
  }
  for (const call of calls) {
    if (call.isRinging || call.id === ownCall?.id) applyCall(account, call);
    else account.realtime.send("call.end", { callId: call.id });
  }
}
