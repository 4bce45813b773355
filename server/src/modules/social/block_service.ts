import type { ServerContext } from "../../context";
import type { Page, PageQuery } from "../../http/pagination";
import type { UserSummary } from "../users/user_schemas";
import { deleteBlock, insertBlock, selectBlockedUsers } from "./block_repository";
import { endConnection, runPairChange } from "./connection_service";
import { loadUserPage } from "./name_page";

export function blockUser(
  context: ServerContext,
  userId: string,
  otherUserId: string
): Promise<void> {
  return runPairChange(context, userId, otherUserId, async change => {
    await insertBlock(change.transaction, userId, otherUserId, change.now);
    await endConnection(change);
  });
}

/** The connection that the block ended is not restored. */
export function unblockUser(
  context: ServerContext,
  userId: string,
  otherUserId: string
): Promise<void> {
  return deleteBlock(context.pool, userId, otherUserId);
}

/** Lists names only, since the block hides the rest of each profile. */
export function listBlockedUsers(
  context: ServerContext,
  userId: string,
  query: PageQuery
): Promise<Page<UserSummary>> {
  return loadUserPage(context, query, (afterKey, rowLimit) =>
    selectBlockedUsers(context.pool, userId, afterKey, rowLimit)
  );
}
