import { useEffect } from "react";
import { useAccount } from "../../services/account";
import { TRADE_QUERY_KEY } from "./queries";

const DOCUMENT_QUERY_NAMES: unknown[] = ["document", "documents"];

/** Refreshes orders, their cards and their documents when either party changes one. */
export function useTradeSync(): void {
  const { realtime, queryClient } = useAccount();
  useEffect(() => {
    const unsubscribers = [
      realtime.subscribe("trade.changed", () => {
        void queryClient.invalidateQueries({
          predicate: ({ queryKey }) =>
            queryKey.includes(TRADE_QUERY_KEY) || DOCUMENT_QUERY_NAMES.includes(queryKey[1])
        });
      }),
      // Events are not replayed, so a new connection may have missed some.
      realtime.subscribeToConnect(
        () => void queryClient.invalidateQueries({ queryKey: [TRADE_QUERY_KEY] })
      )
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [realtime, queryClient]);
}
