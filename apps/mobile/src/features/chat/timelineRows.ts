import type { QueuedMessage } from "./outbox";
import { hasNewerMessages, type Timeline } from "./timeline";
import type { Message } from "./types";

interface RowBase {
  /** The message's id, which it keeps when the server confirms it. */
  id: string;
  /** Set on the first row of each day. */
  dayStart: string | null;
}

export type TimelineRow =
  | (RowBase & { kind: "sent"; message: Message; startsRun: boolean })
  | (RowBase & { kind: "queued"; item: QueuedMessage });

/** Lists the loaded messages and then the queued ones. A run is one sender's consecutive messages. */
export function buildTimelineRows(
  timeline: Timeline,
  queuedMessages: QueuedMessage[],
  toCalendarDay: (time: string) => string
): TimelineRow[] {
  let currentDay = "";
  function takeDayStart(time: string): string | null {
    const day = toCalendarDay(time);
    if (day <= currentDay) return null;
    currentDay = day;
    return time;
  }

  const rows: TimelineRow[] = timeline.messages.map((message, index) => {
    const previous = timeline.messages[index - 1];
    const dayStart = takeDayStart(message.sentAt);
    const continuesRun =
      !dayStart && previous?.senderId === message.senderId && !previous.groupEvent;
    return { kind: "sent", id: message.id, message, dayStart, startsRun: !continuesRun };
  });
  if (hasNewerMessages(timeline)) return rows;

  const sentIds = new Set(rows.map(row => row.id));
  for (const item of queuedMessages) {
    const { id, createdAt } = item.payload;
    if (!sentIds.has(id))
      rows.push({ kind: "queued", id, item, dayStart: takeDayStart(createdAt) });
  }
  return rows;
}
