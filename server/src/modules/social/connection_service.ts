import { DECLINED_REQUEST_DELAY_DAYS, MAX_SENT_REQUEST_COUNT } from "@tradehall/shared";
import { addDays } from "date-fns";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { notifyUsers, withdrawNotifications } from "../notifications/notification_service";
import { getListedUser } from "../users/user_service";
import {
  deleteConnection,
  selectConnection,
  selectSentRequestCount,
  updateConnectionStatus,
  upsertRequest,
  type ConnectionRecord
} from "./connection_repository";
import type { ConnectionStatus } from "./social_schemas";

interface ConnectionResult {
  connectionStatus: ConnectionStatus;
}

/** A change that `userId` makes to their relationship with `otherUserId`. */
interface PairChange {
  transaction: Transaction;
  userId: string;
  otherUserId: string;
  connection: ConnectionRecord | null;
  now: Date;
}

/** Serialises the requests, answers and blocks between two users, whichever of them acts. */
export async function runPairChange<Result>(
  context: ServerContext,
  userId: string,
  otherUserId: string,
  operation: (change: PairChange) => Promise<Result>
): Promise<Result> {
  if (userId === otherUserId)
    throw new ApiError("SELF_NOT_ALLOWED", `userId ${userId} is the signed-in user`);
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `userPair:${[userId, otherUserId].sort().join()}`);
    const connection = await selectConnection(transaction, userId, otherUserId);
    return operation({ transaction, userId, otherUserId, connection, now: context.clock.getNow() });
  });
}

function notifyOtherUser(
  { transaction, userId, otherUserId, now }: PairChange,
  kind: "connectionRequested" | "connectionAccepted"
): Promise<void> {
  return notifyUsers(transaction, [otherUserId], {
    kind,
    businessId: null,
    subjectId: userId,
    actorUserId: userId,
    parameters: {},
    createdAt: now
  });
}

async function withdrawRequestNotification({
  transaction,
  userId,
  otherUserId,
  connection
}: PairChange): Promise<void> {
  if (connection?.status !== "pending") return;
  await withdrawNotifications(transaction, {
    kinds: ["connectionRequested"],
    subjectId: connection.fromUserId,
    userId: connection.fromUserId === userId ? otherUserId : userId
  });
}

async function applyAnswer(
  change: PairChange,
  connectionId: string,
  isAccepted: boolean
): Promise<ConnectionResult> {
  await updateConnectionStatus(
    change.transaction,
    connectionId,
    isAccepted ? "accepted" : "declined",
    change.now
  );
  await withdrawRequestNotification(change);
  if (isAccepted) await notifyOtherUser(change, "connectionAccepted");
  return { connectionStatus: isAccepted ? "connected" : "none" };
}

async function assertMayRequest({
  transaction,
  userId,
  otherUserId,
  connection,
  now
}: PairChange): Promise<void> {
  const declinedAt = connection?.fromUserId === userId && connection.declinedAt;
  if (declinedAt && now < addDays(declinedAt, DECLINED_REQUEST_DELAY_DAYS)) {
    throw new ApiError(
      "CONNECTION_RECENTLY_DECLINED",
      `userId ${otherUserId} declined a request within ${DECLINED_REQUEST_DELAY_DAYS} days`
    );
  }
  if ((await selectSentRequestCount(transaction, userId)) >= MAX_SENT_REQUEST_COUNT) {
    throw new ApiError(
      "TOO_MANY_SENT_REQUESTS",
      `limit is ${MAX_SENT_REQUEST_COUNT} unanswered requests`,
      { parameters: { limit: String(MAX_SENT_REQUEST_COUNT) } }
    );
  }
}

export function requestConnection(
  context: ServerContext,
  userId: string,
  otherUserId: string
): Promise<ConnectionResult> {
  return runPairChange<ConnectionResult>(context, userId, otherUserId, async change => {
    const { transaction, connection, now } = change;
    await getListedUser(transaction, userId, otherUserId);
    if (connection?.status === "accepted") return { connectionStatus: "connected" };
    if (connection?.status === "pending") {
      return connection.fromUserId === userId
        ? { connectionStatus: "sent" }
        : applyAnswer(change, connection.id, true);
    }
    await assertMayRequest(change);
    await upsertRequest(transaction, userId, otherUserId, now);
    await notifyOtherUser(change, "connectionRequested");
    return { connectionStatus: "sent" };
  });
}

export function answerConnectionRequest(
  context: ServerContext,
  userId: string,
  otherUserId: string,
  isAccepted: boolean
): Promise<ConnectionResult> {
  return runPairChange<ConnectionResult>(context, userId, otherUserId, async change => {
    const { connection } = change;
    if (connection?.status === "pending" && connection.fromUserId === otherUserId)
      return applyAnswer(change, connection.id, isAccepted);
    // A repeated answer succeeds.
    if (connection?.status === (isAccepted ? "accepted" : "declined"))
      return { connectionStatus: isAccepted ? "connected" : "none" };
    throw new ApiError(
      "CONNECTION_REQUEST_GONE",
      `userId ${otherUserId} has no pending request to userId ${userId}`
    );
  });
}

export async function endConnection(change: PairChange): Promise<void> {
  await deleteConnection(change.transaction, change.userId, change.otherUserId);
  await withdrawRequestNotification(change);
}

export async function removeConnection(
  context: ServerContext,
  userId: string,
  otherUserId: string
): Promise<ConnectionResult> {
  await runPairChange(context, userId, otherUserId, endConnection);
  return { connectionStatus: "none" };
}
