import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";
import { useToday } from "../../business/useToday";
import type { ClassSummary } from "../classQueries";

export function PlacesBadge({ summary }: { summary: ClassSummary }): ReactElement {
  const { t } = useTranslation();
  const count = Number(summary.capacity) - summary.enrolledCount;
  if (summary.endDate < useToday())
    return <StatusBadge label={t("attendanceRegisters.class.ended")} tone="violet" />;
  if (count <= 0) return <StatusBadge label={t("attendanceRegisters.class.full")} tone="amber" />;
  return <StatusBadge label={t("attendanceRegisters.class.placesLeft", { count })} tone="green" />;
}
