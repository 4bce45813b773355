import { focusManager, useMutation, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useAccount } from "../../services/account";
import { useIsRealtimeConnected } from "../../services/realtime/hooks";
import { useTimelineQuery } from "./queries";
import { getLastLoadedNumber, hasNewerMessages, mergeMessages, type Timeline } from "./timeline";
import { fetchHistory, getTimelineKey, HISTORY_PAGE_SIZE, trimTimelines } from "./timelineCache";

/** A new object is a new request to scroll. */
export type ScrollTarget = { number: number; isHighlighted: boolean } | { number: null };

export interface TimelineView {
  query: UseQueryResult<Timeline>;
  /** The loaded run of messages, which is undefined while a distant one loads. */
  timeline: Timeline | undefined;
  anchorNumber: number | null;
  firstUnreadNumber: number | null;
  scrollTarget: ScrollTarget | null;
  pageStatus: "idle" | "pending" | "error" | "success";
  showMessage(number: number): void;
  showLatest(): void;
  loadOlder(): void;
  loadNewer(): void;
}

function getReadNumber({ conversation }: Timeline): number {
  return (
    conversation.members.find(member => member.partyId === conversation.partyId)?.readNumber ?? 0
  );
}

function findFirstUnreadNumber(timeline: Timeline): number | null {
  const { unreadCount, partyId } = timeline.conversation;
  if (unreadCount === 0) return null;
  const nextNumber = getReadNumber(timeline) + 1;
  if (nextNumber < (timeline.messages[0]?.number ?? 0)) return nextNumber;
  return (
    timeline.messages.find(message => message.number >= nextNumber && message.partyId !== partyId)
      ?.number ?? null
  );
}

/** Marks the loaded messages as read while the user can see the screen. */
function useReadMark(timeline: Timeline | undefined): void {
  const { realtime } = useAccount();
  const isConnected = useIsRealtimeConnected();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const conversationId = timeline?.conversation.id;
  const number = timeline ? getLastLoadedNumber(timeline) : 0;
  const shouldMark =
    isConnected && isScreenFocused && isAppActive && timeline && number > getReadNumber(timeline);

  useEffect(() => {
    if (shouldMark && conversationId)
      realtime.send("message.status", { conversationId, status: "read", number });
  }, [realtime, shouldMark, conversationId, number]);
}

/** Decides which part of a conversation is loaded, and where the list scrolls to. */
export function useTimelineView(
  conversationId: string,
  initialNumber: number | null
): TimelineView {
  const account = useAccount();
  const [anchorNumber, setAnchorNumber] = useState(initialNumber);
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget | null>(
    initialNumber ? { number: initialNumber, isHighlighted: true } : null
  );
  const [firstUnreadNumber, setFirstUnreadNumber] = useState<number | null>();
  const query = useTimelineQuery(conversationId, null);
  const anchoredQuery = useTimelineQuery(conversationId, anchorNumber);
  // Without a connection, the latest messages stand in for a distant run.
  const isAnchorUnavailable =
    !anchoredQuery.data && (anchoredQuery.isPaused || anchoredQuery.isError);
  const timeline = isAnchorUnavailable ? query.data : anchoredQuery.data;

  function scrollToNumber(number: number, isHighlighted: boolean): void {
    if (!timeline?.messages.some(message => message.number === number)) setAnchorNumber(number);
    setScrollTarget({ number, isHighlighted });
  }

  // The divider is fixed once, from the first response, before anything is marked as read.
  const isSettled = firstUnreadNumber !== undefined;
  if (!isSettled && query.data && query.isFetchedAfterMount && !query.isFetching) {
    const number = findFirstUnreadNumber(query.data);
    setFirstUnreadNumber(number);
    if (number && !scrollTarget) scrollToNumber(number, false);
  }
  useReadMark(isSettled ? timeline : undefined);
  useEffect(() => () => trimTimelines(account, conversationId), [account, conversationId]);

  const pageLoad = useMutation({
    async mutationFn(before: number) {
      const page = await fetchHistory(account, conversationId, before);
      account.queryClient.setQueryData<Timeline>(
        getTimelineKey(conversationId, anchorNumber),
        current => current && mergeMessages(current, page.messages)
      );
    }
  });

  return {
    query,
    timeline,
    anchorNumber,
    scrollTarget,
    firstUnreadNumber: firstUnreadNumber ?? null,
    pageStatus: pageLoad.status,
    showMessage: number => scrollToNumber(number, true),
    showLatest() {
      if (timeline && hasNewerMessages(timeline)) setAnchorNumber(null);
      setScrollTarget({ number: null });
    },
    loadOlder() {
      const firstNumber = timeline?.messages[0]?.number ?? 1;
      if (firstNumber > 1 && !pageLoad.isPending) pageLoad.mutate(firstNumber);
    },
    loadNewer() {
      if (anchorNumber && timeline && hasNewerMessages(timeline) && !pageLoad.isPending)
        pageLoad.mutate(getLastLoadedNumber(timeline) + 1 + HISTORY_PAGE_SIZE);
    }
  };
}
