import Big from "big.js";
import { toAmountString } from "./money";

export const MAX_REQUEST_LINE_COUNT = 20;
export const MAX_OPEN_REQUEST_COUNT = 20;
export const MAX_QUOTATION_COUNT = 30;
export const MAX_LEAD_DAY_COUNT = 365;
export const REQUEST_OPEN_DAY_COUNT = 30;

/** An expired request takes no more quotations, but its buyer can still accept one. */
export const REQUEST_STATUSES = ["open", "expired", "ordered", "closed"] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const QUOTATION_STATUSES = ["sent", "expired", "accepted", "declined"] as const;
export type QuotationStatus = (typeof QUOTATION_STATUSES)[number];

export const REQUEST_SCOPES = ["open", "mine", "quoted"] as const;
export type RequestScope = (typeof REQUEST_SCOPES)[number];

export function isAwaitingDecision(status: RequestStatus): boolean {
  return status === "open" || status === "expired";
}

export interface ResaleTerms {
  /** The reseller's units in one of the supplier's. */
  unitsPerPack: string;
  markupPct: string;
  /** The rate at which the reseller sells. */
  taxRate: string;
}

const COST_DECIMAL_COUNT = 6;

/**
 * Returns one unit's cost and selling price. The cost includes the supplier's tax unless the
 * business is registered to reclaim it. The price includes tax if the business's prices do.
 */
export function calculateResalePrice(
  listing: { price: string; taxRate: string; pricesIncludeTax: boolean },
  business: { currency: string; pricesIncludeTax: boolean; isTaxRegistered: boolean },
  { unitsPerPack, markupPct, taxRate }: ResaleTerms
): { cost: string; price: string } {
  const { currency, pricesIncludeTax, isTaxRegistered } = business;
  const supplierTaxFactor = new Big(listing.taxRate).plus(1);
  const packCost = new Big(listing.price).times(isTaxRegistered ? 1 : supplierTaxFactor);
  // One division, at the end, keeps a price that falls on half a cent exact.
  const divisor = new Big(unitsPerPack).times(listing.pricesIncludeTax ? supplierTaxFactor : 1);
  const packPrice = packCost
    .times(new Big(markupPct).times("0.01").plus(1))
    .times(isTaxRegistered && pricesIncludeTax ? new Big(taxRate).plus(1) : 1);
  return {
    cost: packCost.div(divisor).round(COST_DECIMAL_COUNT).toFixed(),
    price: toAmountString(packPrice.div(divisor), currency)
  };
}
