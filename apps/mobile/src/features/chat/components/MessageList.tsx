import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View, type NativeScrollEvent } from "react-native";
import { Button, EmptyState, IconButton } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useQueuedMessages } from "../outbox";
import { hasNewerMessages, type Timeline } from "../timeline";
import { buildTimelineRows, type TimelineRow } from "../timelineRows";
import type { ScrollTarget, TimelineView } from "../useTimelineView";
import type { MessageHandlers } from "./SentMessage";
import { TimelineItem } from "./TimelineItem";

const HIGHLIGHT_DURATION_MS = 2000;
/** Leaves some earlier messages visible above the one that the list scrolls to. */
const TARGET_VIEW_OFFSET = -80;
/** As a fraction of the list's height. Nearer to the end than this, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;

interface MessageListProps extends Omit<MessageHandlers, "onShowMessage"> {
  view: TimelineView;
  timeline: Timeline;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y < layoutMeasurement.height * (1 + FOLLOW_THRESHOLD);
}

function getRowNumber(row: TimelineRow): number | undefined {
  return row.kind === "sent" ? row.message.number : undefined;
}

export function MessageList({ view, timeline, ...handlers }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { toCalendarDay } = useFormatters();
  const { conversation } = timeline;
  const queuedMessages = useQueuedMessages(conversation.id);
  const rows = useMemo(
    () => buildTimelineRows(timeline, queuedMessages, toCalendarDay),
    [timeline, queuedMessages, toCalendarDay]
  );
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [highlightedNumber, setHighlightedNumber] = useState<number | null>(null);
  const hasOlder = (timeline.messages[0]?.number ?? 1) > 1;
  const isDistant = view.anchorNumber !== null && hasNewerMessages(timeline);
  const findRowIndex = (number: number | null): number =>
    rows.findIndex(row => getRowNumber(row) === number);
  const [start] = useState(() => ({
    target: view.scrollTarget,
    index: findRowIndex(view.scrollTarget?.number ?? null)
  }));

  const scrollToTarget = useEffectEvent((target: ScrollTarget) => {
    setHighlightedNumber(target.number !== null && target.isHighlighted ? target.number : null);
    if (target === start.target) return;
    if (target.number === null) return listRef.current?.scrollToEnd({ animated: false });
    const index = findRowIndex(target.number);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewOffset: TARGET_VIEW_OFFSET });
  });
  useEffect(() => {
    if (!view.scrollTarget) return;
    scrollToTarget(view.scrollTarget);
    const timer = setTimeout(() => setHighlightedNumber(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [view.scrollTarget]);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="hand-wave-outline"
        title={t("chat.conversation.emptyTitle")}
        message={t("chat.conversation.emptyMessage", { title: conversation.title })}
      />
    );
  }

  const olderIndicator =
    view.pageStatus === "error" ? (
      <Button label={t("common.retry")} variant="plain" onPress={view.loadOlder} />
    ) : (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.primary}
        style={styles.indicator}
      />
    );
  return (
    <View style={styles.fill}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.id}
        renderItem={({ item: row }) => (
          <TimelineItem
            {...handlers}
            row={row}
            conversation={conversation}
            isFirstUnread={getRowNumber(row) === view.firstUnreadNumber}
            isHighlighted={getRowNumber(row) === highlightedNumber}
            onShowMessage={view.showMessage}
          />
        )}
        initialScrollIndex={start.index >= 0 ? start.index : undefined}
        initialScrollIndexParams={{ viewOffset: start.index >= 0 ? TARGET_VIEW_OFFSET : 0 }}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: isDistant ? undefined : FOLLOW_THRESHOLD,
          animateAutoScrollToBottom: false
        }}
        ListHeaderComponent={hasOlder ? olderIndicator : null}
        onStartReached={view.loadOlder}
        onStartReachedThreshold={1}
        onEndReached={view.loadNewer}
        onScroll={event => setIsAtEnd(isNearEnd(event.nativeEvent))}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {(!isAtEnd || isDistant) && (
        <View
          style={[
            styles.latestButton,
            { backgroundColor: colors.cardBackground, borderColor: colors.separator }
          ]}
        >
          <IconButton
            icon="chevron-double-down"
            label={t("chat.conversation.scrollToLatest")}
            onPress={view.showLatest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  indicator: { height: size.button },
  latestButton: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    borderWidth: 1,
    borderRadius: radius.full
  }
});
