import type { CallType } from "@tradehall/shared";
import i18next from "i18next";
import type { IconName } from "../../components/ui";
import type { Formatters } from "../../i18n/formatters";
import type { Tone } from "../../styles/theme";
import { formatDuration } from "../media/mediaFormatting";
import type { Meeting } from "./queries";

export const CALL_ICONS: Record<CallType, IconName> = {
  voice: "phone-outline",
  video: "video-outline"
};

interface CallEntryDisplay {
  type: CallType;
  title: string;
  detail: string;
  tone?: Tone;
}

/** Describes a call from its message's parameters, for the user who made it or for the others. */
export function describeCallEntry(
  parameters: Record<string, string>,
  isOwn: boolean
): CallEntryDisplay {
  const { t } = i18next;
  const { state, endReason, durationSeconds } = parameters;
  const type = parameters.type === "video" ? "video" : "voice";
  const kind = parameters.isMeeting === "true" ? "meeting" : type;
  const title = t(`calls.kinds.${kind}`);
  if (state === "missed" && !isOwn)
    return {
      type,
      title: t(`calls.missedKinds.${kind}`),
      detail: t("calls.tapToCallBack"),
      tone: "red"
    };
  if (durationSeconds)
    return { type, title, detail: formatDuration(Number(durationSeconds) * 1000) };
  if (endReason === "declined" || endReason === "busy" || endReason === "unanswered")
    return { type, title, detail: t(`calls.outcomes.${endReason}`) };
  return {
    type,
    title,
    detail: t(state === "ringing" ? "calls.ringing" : "calls.inProgress"),
    tone: "green"
  };
}

export function describeMeetingTime(
  { startsAt, endsAt }: Meeting,
  { formatDateTime, formatTime }: Formatters
): string {
  return `${formatDateTime(startsAt)} – ${formatTime(endsAt)}`;
}
