import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";
import type { WorkOrderSummary } from "../queries";

const STATE_TONES = {
  ready: "blue",
  short: "red",
  completed: "green",
  cancelled: "orange"
} as const;

export function WorkOrderBadge({ order }: { order: WorkOrderSummary }): ReactElement {
  const { t } = useTranslation();
  const { status, shortageCount: count } = order;
  const plannedState = count > 0 ? "short" : "ready";
  const state = status === "planned" ? plannedState : status;
  return (
    <StatusBadge
      label={t(`billsOfMaterials.workOrders.states.${state}`, { count })}
      tone={STATE_TONES[state]}
    />
  );
}
