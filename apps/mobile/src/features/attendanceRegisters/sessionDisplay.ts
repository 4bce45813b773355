import {
  getIsoWeekday,
  getWeekRange,
  listCalendarDays,
  type SessionKind,
  type SessionStatus
} from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import { useWorkspace } from "../business/workspace";
import { useHrFormatters } from "../hr/useHrFormatters";
import type { ClassSummary } from "./classQueries";

export const SESSION_ICON_STYLES: Record<SessionKind, { icon: IconName; tone: Tone }> = {
  lesson: { icon: "school-outline", tone: "violet" },
  visit: { icon: "home-heart", tone: "orange" }
};

export const SESSION_STATUS_TONES: Record<SessionStatus, Tone> = {
  scheduled: "blue",
  started: "amber",
  completed: "green",
  cancelled: "red"
};

/** Selects the words for a list that can hold both kinds of session. */
export function useSessionTerms(): SessionKind | "mixed" {
  const { industry } = useWorkspace().business;
  if (industry === "education") return "lesson";
  return industry === "care" ? "visit" : "mixed";
}

/** Formats "Mon, Wed · 16:00 – 17:00". */
export function useTimetableFormatter(): (summary: ClassSummary) => string {
  const { t } = useTranslation();
  const { formatShortWeekday } = useHrFormatters();
  return ({ weekdays, startDate, startTime, endTime }) => {
    const dates = listCalendarDays(getWeekRange(startDate)).filter(date =>
      weekdays.includes(getIsoWeekday(date))
    );
    const times = t("hr.times.sameDay", { start: startTime, end: endTime });
    return `${dates.map(formatShortWeekday).join(", ")} · ${times}`;
  };
}
