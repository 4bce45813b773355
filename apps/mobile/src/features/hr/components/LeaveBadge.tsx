import type { LeaveStatus } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";

const TONES = {
  requested: "amber",
  approved: "green",
  rejected: "red",
  cancelled: "blue"
} as const;

export function LeaveBadge({ status }: { status: LeaveStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge label={t(`hr.leave.statuses.${status}`)} tone={TONES[status]} />;
}
