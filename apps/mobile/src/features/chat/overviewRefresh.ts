import { memoizePerAccount, type Account } from "../../services/account";
import { OVERVIEW_KEYS } from "./queries";
import { refreshQueries } from "./timelineCache";

const MIN_REFRESH_INTERVAL_MS = 500;

type OverviewPart = keyof typeof OVERVIEW_KEYS;

const getRefresher = memoizePerAccount((account, part: OverviewPart) => {
  let isRunning = false;
  let isOutdated = false;
  return async () => {
    isOutdated = true;
    if (isRunning) return;
    isRunning = true;
    while (isOutdated) {
      isOutdated = false;
      await refreshQueries(account, OVERVIEW_KEYS[part]);
      await new Promise<void>(resolve => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS));
    }
    isRunning = false;
  };
});

/** Reloads each part that is on screen now, and once more after a burst of calls. */
export function refreshOverview(account: Account, ...parts: OverviewPart[]): void {
  for (const part of parts) void getRefresher(account, part)();
}
