import { subDays } from "date-fns/subDays";
import i18next from "i18next";
import { useFormatters } from "../../i18n/formatters";
import type { LocalFile } from "../../platform/media";
import { useAppRuntime } from "../../services/appRuntime";
import { formatDuration } from "../media/mediaFormatting";
import type { OutgoingMessage } from "./outbox";
import type { Media, Message } from "./types";

const MAX_LISTED_NAME_COUNT = 3;
const WEEKDAY_RANGE_DAYS = 6;

export function getFirstName(name: string): string {
  return name.split(" ")[0] ?? name;
}

export function getLocalFileKind({ type }: LocalFile): Media["kind"] {
  return (
    (["image", "video", "audio"] as const).find(kind => type.startsWith(`${kind}/`)) ?? "document"
  );
}

type MessageContent = Pick<Message, "text" | "fileKind"> &
  Partial<Pick<Message, "isDeleted" | "media">>;

/** Returns one line that stands for a message, in a list or a quote. */
export function describeContent({ text, fileKind, isDeleted, media }: MessageContent): string {
  if (isDeleted) return i18next.t("chat.message.deleted");
  if (text || !fileKind) return text.replace(/\s+/g, " ");
  const file = media?.[0];
  if (file?.kind === "document") return file.fileName;
  const label = i18next.t(`chat.files.${fileKind}`);
  return file?.durationMs ? `${label} · ${formatDuration(file.durationMs)}` : label;
}

export function describeOutgoing({ text, files, forwarded }: OutgoingMessage): string {
  const fileKind = files?.[0] ? getLocalFileKind(files[0]) : (forwarded?.fileKind ?? null);
  return describeContent({ text, fileKind });
}

export function describeGroupEvent(
  message: Message,
  groupEvent: NonNullable<Message["groupEvent"]>,
  userId: string
): string {
  const names = message.mentions
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(user => user.name)
    .join(", ");
  const count = message.mentions.length - MAX_LISTED_NAME_COUNT;
  return i18next.t(`chat.groupEvents.${groupEvent}`, {
    actor: message.senderId === userId ? i18next.t("chat.you") : message.senderName,
    title: message.text,
    names: count > 0 ? i18next.t("chat.groupEvents.andOthers", { names, count }) : names
  });
}

interface ChatTimeFormatters {
  isToday(time: string): boolean;
  /** "Today", "Yesterday", a weekday within the last week, or else the date. */
  formatRelativeDay(time: string): string;
  /** The time of day for today, and the relative day otherwise. */
  formatListTime(time: string): string;
}

export function useChatTimeFormatters(): ChatTimeFormatters {
  const { toCalendarDay, formatWeekday, formatDate, formatTime } = useFormatters();
  const { clock } = useAppRuntime();
  const getPastDay = (dayCount: number): string => toCalendarDay(subDays(clock.getNow(), dayCount));
  const isToday = (time: string): boolean => toCalendarDay(time) >= getPastDay(0);

  function formatRelativeDay(time: string): string {
    if (isToday(time)) return i18next.t("chat.today");
    const day = toCalendarDay(time);
    if (day === getPastDay(1)) return i18next.t("chat.yesterday");
    return day >= getPastDay(WEEKDAY_RANGE_DAYS) ? formatWeekday(time) : formatDate(time);
  }
  return {
    isToday,
    formatRelativeDay,
    formatListTime: time => (isToday(time) ? formatTime(time) : formatRelativeDay(time))
  };
}
