import { memoizePerAccount, type Account } from "../../services/account";
import { OVERVIEW_KEY } from "./queries";
import { refreshQueries } from "./timelineCache";

const MIN_REFRESH_INTERVAL_MS = 500;

const getRefresher = memoizePerAccount(account => {
  let isRunning = false;
  let isOutdated = false;
  return async () => {
    isOutdated = true;
    if (isRunning) return;
    isRunning = true;
    while (isOutdated) {
      isOutdated = false;
      await refreshQueries(account, OVERVIEW_KEY);
      await new Promise<void>(resolve => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS));
    }
    isRunning = false;
  };
});

/** Reloads the chats list and the unread count now, and once more after a burst of calls. */
export function refreshOverview(account: Account): void {
  void getRefresher(account)();
}
