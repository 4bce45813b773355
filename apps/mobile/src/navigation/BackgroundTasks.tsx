import { useLostMembershipCleanup } from "../features/business/useLostMembershipCleanup";
import { usePosBackgroundSync } from "../features/pos/usePosBackgroundSync";

/** Runs for as long as a user is signed in, whichever screen is open. */
export function BackgroundTasks(): null {
  useLostMembershipCleanup();
  usePosBackgroundSync();
  return null;
}
