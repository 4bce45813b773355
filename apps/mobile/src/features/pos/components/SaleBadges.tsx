import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import type { QueuedItem } from "../../../services/offlineQueue";
import type { Tone } from "../../../styles/theme";
import type { SaleReview } from "../reviewQueries";
import { isHeldSale } from "../saleQueue";

interface SyncBadgeProps {
  /** Undefined once the sale has left this device's queue. */
  queuedSale: QueuedItem<unknown> | undefined;
  isHeld?: boolean;
}

export function SyncBadge({ queuedSale, isHeld }: SyncBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (isHeld || (queuedSale && isHeldSale(queuedSale)))
    return <StatusBadge label={t("pos.receipt.held")} tone="amber" icon="clock-outline" />;
  if (!queuedSale)
    return <StatusBadge label={t("pos.receipt.synced")} tone="green" icon="cloud-check-outline" />;
  if (queuedSale.problem)
    return (
      <StatusBadge label={t("pos.receipt.needsAttention")} tone="red" icon="alert-circle-outline" />
    );
  return <StatusBadge label={t("pos.receipt.local")} tone="amber" icon="cloud-off-outline" />;
}

export function RefundBadge({ sale }: { sale: Schemas["SaleSummary"] }): ReactElement | null {
  const { t } = useTranslation();
  const refundedTotal = new Big(sale.refundedTotal);
  if (refundedTotal.eq(0)) return null;
  const labelKey = refundedTotal.eq(sale.total)
    ? "pos.receipt.refunded"
    : "pos.receipt.partlyRefunded";
  return <StatusBadge label={t(labelKey)} tone="violet" />;
}

const REVIEW_TONES: Record<SaleReview["state"], Tone> = {
  flagged: "amber",
  held: "red",
  reviewed: "green"
};

export function ReviewBadge({ state }: Pick<SaleReview, "state">): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge label={t(`pos.review.states.${state}`)} tone={REVIEW_TONES[state]} />;
}
