import type { ServerContext } from "../context";
import type { PresenceListener } from "./events";

export interface PresenceTracker {
  recordConnection(userId: string): void;
  /** Reports the users who have no socket left. One who reconnected since is not reported. */
  reportDisconnectedUsers(): Promise<void>;
}

export function createPresenceTracker(
  context: ServerContext,
  listeners: readonly PresenceListener[]
): PresenceTracker {
  const reportedUserIds = new Set<string>();
  // Reports run one at a time, so that a wave of reconnections cannot occupy the whole pool.
  let lastReport = Promise.resolve();

  function reportPresence(userId: string, isOnline: boolean): void {
    for (const listener of listeners) {
      lastReport = lastReport
        .then(() => listener(context, userId, isOnline))
        .catch(error => context.logger.error({ err: error, userId }, "presence listener failed"));
    }
  }

  return {
    recordConnection(userId) {
      if (reportedUserIds.has(userId)) return;
      reportedUserIds.add(userId);
      reportPresence(userId, true);
    },
    async reportDisconnectedUsers() {
      const userIds = [...reportedUserIds];
      const onlineUserIds = new Set(context.socketHub.filterOnlineUserIds(userIds));
      for (const userId of userIds) {
        if (!onlineUserIds.has(userId) && reportedUserIds.delete(userId))
          reportPresence(userId, false);
      }
      await lastReport;
    }
  };
}
