import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { useWorkspace } from "../../business/workspace";

export function DifferenceBadge({ difference }: { difference: Big }): ReactElement {
  const { t } = useTranslation();
  const amount = useWorkspace().formatMoney(difference.abs());
  if (difference.eq(0)) return <StatusBadge label={t("pos.shifts.balanced")} tone="green" />;
  if (difference.gt(0))
    return <StatusBadge label={t("pos.shifts.over", { amount })} tone="amber" />;
  return <StatusBadge label={t("pos.shifts.short", { amount })} tone="red" />;
}

export function ShiftBadge({ shift }: { shift: Schemas["ShiftSummary"] }): ReactElement {
  const { t } = useTranslation();
  if (shift.state === "open") return <StatusBadge label={t("pos.shifts.open")} tone="blue" />;
  if (shift.cashDifference === null)
    return <StatusBadge label={t("pos.shifts.notCounted")} tone="amber" />;
  return <DifferenceBadge difference={new Big(shift.cashDifference)} />;
}
