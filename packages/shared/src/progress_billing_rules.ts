import Big from "big.js";
import { roundAmount, sumDecimals, toAmountString } from "./money";

export const MAX_BILLING_STAGE_COUNT = 100;
export const MAX_RETENTION_PCT = "50";

export const PROGRESS_INVOICE_KINDS = ["progress", "release"] as const;
export type ProgressInvoiceKind = (typeof PROGRESS_INVOICE_KINDS)[number];

export interface BilledStage {
  price: string;
  billedAmount: string;
}

function calculateShare(amount: Big.BigSource, pct: string, currency: string): Big {
  return roundAmount(new Big(amount).times(pct).div(100), currency);
}

/**
 * Returns what is still to bill for the stage to reach `completePct`; negative if more is billed.
 * Only the cumulative amount is rounded, so the invoices add up to the price exactly.
 */
export function calculateStageCharge(
  stage: BilledStage,
  completePct: string,
  currency: string
): Big {
  return calculateShare(stage.price, completePct, currency).minus(stage.billedAmount);
}

/** Returns the retention on `chargedAmount`, rounded cumulatively over the project's invoices. */
export function calculateRetention(
  schedule: { retentionPct: string; billedAmount: string; retainedAmount: string },
  chargedAmount: Big,
  currency: string
): string {
  const billedAmount = sumDecimals([schedule.billedAmount, chargedAmount]);
  const retention = calculateShare(billedAmount, schedule.retentionPct, currency).minus(
    schedule.retainedAmount
  );
  // A cancelled invoice can leave the earlier retention a rounding step off in either direction.
  if (retention.lt(0)) return toAmountString(0, currency);
  return toAmountString(retention.gt(chargedAmount) ? chargedAmount : retention, currency);
}

/** Reads 100 only when the whole price is billed. */
export function calculateBilledPct({ price, billedAmount }: BilledStage): string {
  const pct = new Big(billedAmount).times(100).div(price).round(2);
  return pct.eq(100) && new Big(billedAmount).lt(price) ? "99.99" : pct.toFixed();
}
