import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import type { Media } from "../uploads/media_schemas";
import { getMediaRecord, setAttachedFiles, toMedia } from "../uploads/media_service";
import { selectUsedCvIds } from "./candidate_repository";

/**
 * Runs a write to the user's profile or applications, then attaches exactly the CVs that they use.
 * The write is undone if one of them is not a document of the user.
 */
export function runCvChange(
  context: ServerContext,
  userId: string,
  applyChange: (transaction: Transaction) => Promise<void>
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `cv:${userId}`);
    await applyChange(transaction);
    const mediaIds = await selectUsedCvIds(transaction, userId);
    await setAttachedFiles(transaction, { kind: "cv", id: userId }, mediaIds, userId, ["document"]);
  });
}

export async function loadCv(
  context: ServerContext,
  mediaId: string | null
): Promise<Media | null> {
  return mediaId ? toMedia(context, await getMediaRecord(context.pool, mediaId)) : null;
}
