import { useLostMembershipCleanup } from "../features/business/useLostMembershipCleanup";
import { useChatSync } from "../features/chat/useChatSync";
import { useMessagePush } from "../features/chat/useMessagePush";
import { useStockCountSync } from "../features/inventory/useStockCountSync";
import { usePushRegistration } from "../features/notifications/usePushRegistration";
import { useTradeSync } from "../features/orders/useTradeSync";
import { usePosBackgroundSync } from "../features/pos/usePosBackgroundSync";
import { useRealtimeConnection } from "../services/realtime/hooks";

/** Runs for as long as a user is signed in, whichever screen is open. */
export function BackgroundTasks(): null {
  useRealtimeConnection();
  useChatSync();
  useMessagePush();
  useTradeSync();
  useLostMembershipCleanup();
  usePosBackgroundSync();
  useStockCountSync();
  usePushRegistration();
  return null;
}
