import { useEffect } from "react";
import { useAccount, type Account } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { MEMBERSHIPS_QUERY_KEY } from "../../services/queryCache";
import { useIsRealtimeConnected } from "../../services/realtime/hooks";
import { getOutbox } from "./outbox";
import { refreshOverview } from "./overviewRefresh";
import { useInboxQuery } from "./queries";
import { mergeMarks } from "./timeline";
import { refreshQueries, storeMessage, TIMELINES_KEY, updateTimelines } from "./timelineCache";
import type { Conversation } from "./types";
import { addTypist, clearTypist } from "./typingStore";

function isOwnParty({ userId, queryClient }: Account, partyId: string): boolean {
  const memberships = queryClient.getQueryData<Schemas["Member"][]>(MEMBERSHIPS_QUERY_KEY) ?? [];
  return partyId === userId || memberships.some(member => member.business.id === partyId);
}

function subscribeToChatEvents(account: Account): (() => void)[] {
  const { realtime, queryClient } = account;

  function updateConversation(
    conversationId: string,
    update: (conversation: Conversation) => Conversation
  ): void {
    updateTimelines(account, conversationId, timeline => ({
      ...timeline,
      conversation: update(timeline.conversation)
    }));
    refreshOverview(account, "lists");
  }

  return [
    realtime.subscribeToConnect(() => {
      void getOutbox(account).flushItems();
      void refreshQueries(account, TIMELINES_KEY);
      refreshOverview(account, "lists", "inbox");
    }),
    realtime.subscribe("message.new", message => {
      clearTypist(account, message.conversationId, message.senderId);
      storeMessage(account, message);
      refreshOverview(account, "lists");
      if (message.senderId !== account.userId) refreshOverview(account, "inbox");
    }),
    realtime.subscribe("message.changed", message => {
      storeMessage(account, message);
      refreshOverview(account, "lists", "inbox");
    }),
    realtime.subscribe("message.status", marks => {
      updateConversation(marks.conversationId, conversation => mergeMarks(conversation, [marks]));
      if (isOwnParty(account, marks.partyId)) refreshOverview(account, "inbox");
    }),
    realtime.subscribe("presence.changed", ({ conversationId, presence }) =>
      updateConversation(conversationId, conversation => ({ ...conversation, presence }))
    ),
    realtime.subscribe("conversation.changed", ({ conversationId }) => {
      // A closed conversation reloads too, so that a removed member's copy is deleted.
      void queryClient.invalidateQueries({
        queryKey: [...TIMELINES_KEY, conversationId],
        refetchType: "all"
      });
      refreshOverview(account, "lists", "inbox");
    }),
    realtime.subscribe("conversation.typing", typist => addTypist(account, typist))
  ];
}

/** Applies chat events, sends queued messages and confirms deliveries, whichever screen is open. */
export function useChatSync(): void {
  const account = useAccount();
  const isConnected = useIsRealtimeConnected();
  const undelivered = useInboxQuery().data?.undelivered;

  useEffect(() => {
    const cleanups = [getOutbox(account).start(), ...subscribeToChatEvents(account)];
    return () => cleanups.forEach(cleanup => cleanup());
  }, [account]);

  useEffect(() => {
    if (!isConnected) return;
    for (const mark of undelivered ?? [])
      account.realtime.send("message.status", { ...mark, status: "delivered" });
  }, [account, isConnected, undelivered]);
}
