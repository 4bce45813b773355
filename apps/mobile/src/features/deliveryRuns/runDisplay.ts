import type { DeliveryRunStatus, DeliveryStopStatus } from "@tradehall/shared";
import i18next from "i18next";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import type { RunSummary } from "./queries";

export const RUN_STATUS_STYLES: Record<DeliveryRunStatus, { icon: IconName; tone: Tone }> = {
  planned: { icon: "calendar-clock-outline", tone: "amber" },
  active: { icon: "truck-fast-outline", tone: "blue" },
  completed: { icon: "flag-checkered", tone: "green" }
};

export const STOP_STATUS_STYLES: Record<DeliveryStopStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: "map-marker-outline", tone: "blue" },
  delivered: { icon: "check", tone: "green" },
  failed: { icon: "close", tone: "red" }
};

export function describeProgress({
  status,
  pendingCount,
  deliveredCount,
  failedCount
}: RunSummary): string {
  const doneCount = deliveredCount + failedCount;
  if (status === "planned")
    return i18next.t("deliveryRuns.stopCount", { count: pendingCount + doneCount });
  const progress = i18next.t("deliveryRuns.progress", {
    doneCount,
    count: doneCount + pendingCount
  });
  return failedCount > 0
    ? `${progress} · ${i18next.t("deliveryRuns.failedCount", { count: failedCount })}`
    : progress;
}

export function describeOrder({ orderNumber }: { orderNumber: string | null }): string | null {
  return orderNumber && i18next.t("deliveryRuns.order", { number: orderNumber });
}
