import { useEffect } from "react";
import { useAccount } from "../../services/account";
import { leaveCall } from "./callActions";
import { getSession, type Call } from "./callStore";
import { applyCall, syncCurrentCalls } from "./callSync";
import { CALLS_KEY } from "./queries";

/** Follows the server's call events for as long as a user is signed in. */
export function useCallEvents(): void {
  const account = useAccount();

  useEffect(() => {
    const { realtime, queryClient, runtime } = account;

    function refreshQueries(): void {
      void queryClient.invalidateQueries({ queryKey: CALLS_KEY });
    }

    function answerHeartbeat(call: Call): void {
      applyCall(account, call);
      const session = getSession(account);
      if (session?.phase === "joined" && session.call?.id === call.id)
        realtime.send("call.heartbeat", { callId: call.id });
    }

    const unsubscribers = [
      ...(["call.ring", "call.answer", "call.end"] as const).map(type =>
        realtime.subscribe(type, call => applyCall(account, call))
      ),
      // Every change to a call or a meeting also changes its message.
      ...(["message.new", "message.changed"] as const).map(type =>
        realtime.subscribe(
          type,
          ({ card }) => (card?.kind === "call" || card?.kind === "meeting") && refreshQueries()
        )
      ),
      realtime.subscribe("call.heartbeat", answerHeartbeat),
      realtime.subscribeToConnect(refreshQueries),
      realtime.subscribeToConnect(() => void syncCurrentCalls(account)),
      runtime.services.pushService?.onIncomingCall(() => void syncCurrentCalls(account))
    ];
    return () => {
      leaveCall(account);
      for (const unsubscribe of unsubscribers) unsubscribe?.();
    };
  }, [account]);
}
