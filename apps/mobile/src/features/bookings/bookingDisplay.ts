import {
  addCalendarDays,
  RESOURCE_KINDS,
  type BookingStage,
  type ResourceKind
} from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import { useWorkspace } from "../business/workspace";
import { useHrFormatters } from "../hr/useHrFormatters";
import { useBookingFigures, type BookingSpan } from "./queries";

export const KIND_ICONS: Record<ResourceKind, IconName> = {
  room: "bed-outline",
  unit: "home-city-outline"
};

export const STAGE_TONES: Record<BookingStage, Tone> = {
  upcoming: "blue",
  current: "green",
  ended: "violet",
  cancelled: "red"
};

/** Returns `requestedKind` if it is valid, or else the kind that the location or its industry uses. */
export function useResourceKind(requestedKind: ResourceKind | undefined): ResourceKind {
  const { business } = useWorkspace();
  const figures = useBookingFigures();
  if (requestedKind && RESOURCE_KINDS.includes(requestedKind)) return requestedKind;
  if (business.industry === "property") return "unit";
  return figures?.roomCount === 0 && figures.unitCount > 0 ? "unit" : "room";
}

/** A stay is shown until its departure day, which follows its last night. */
export function useBookingDateFormatter(): (kind: ResourceKind, span: BookingSpan) => string {
  const { t } = useTranslation();
  const { formatDay } = useWorkspace();
  const { formatPeriod } = useHrFormatters();
  return (kind, { startDate, endDate }) =>
    endDate
      ? formatPeriod({ startDate, endDate: addCalendarDays(endDate, kind === "room" ? 1 : 0) })
      : t("bookings.from", { date: formatDay(startDate) });
}
