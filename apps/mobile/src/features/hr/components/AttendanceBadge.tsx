import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";
import type { AttendanceRecord } from "../attendanceQueries";

const TONES = {
  open: "green",
  onBreak: "amber",
  flagged: "red",
  removed: "red",
  locked: "blue"
} as const;

function getBadgeKind({
  status,
  breakStartedAt,
  isLocked
}: AttendanceRecord): keyof typeof TONES | null {
  if (status === "closed") return isLocked ? "locked" : null;
  return status === "open" && breakStartedAt ? "onBreak" : status;
}

export function AttendanceBadge({ record }: { record: AttendanceRecord }): ReactElement | null {
  const { t } = useTranslation();
  const kind = getBadgeKind(record);
  return kind && <StatusBadge label={t(`hr.attendance.statuses.${kind}`)} tone={TONES[kind]} />;
}
