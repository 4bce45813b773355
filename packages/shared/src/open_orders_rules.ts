import Big from "big.js";
import { sumDecimals } from "./money";
import {
  calculateDocumentTotals,
  spreadDiscount,
  type PricingInput,
  type PricingLine,
  type Totals
} from "./pricing";

export const OPEN_ORDER_KINDS = ["table", "tab", "takeaway"] as const;
export type OpenOrderKind = (typeof OPEN_ORDER_KINDS)[number];

export const ORDER_ITEM_STATUSES = ["sent", "ready", "served"] as const;
export type OrderItemStatus = (typeof ORDER_ITEM_STATUSES)[number];

export const MAX_DINING_TABLE_COUNT = 300;
export const MAX_OPEN_ORDER_COUNT = 500;
export const MAX_OPTION_GROUP_COUNT = 100;
export const MAX_OPTION_COUNT = 30;
export const MAX_ORDER_ITEM_QTY = 99;
export const MAX_COVER_COUNT = 99;

export interface OptionChoice {
  groupId: string;
  name: string;
}

export interface OptionRules {
  id: string;
  isRequired: boolean;
  allowsMultiple: boolean;
  options: readonly { name: string; priceDelta: string }[];
}

function listChosenOptions(
  group: OptionRules,
  choices: readonly OptionChoice[]
): OptionRules["options"] {
  return group.options.filter(option =>
    choices.some(choice => choice.groupId === group.id && choice.name === option.name)
  );
}

/** Returns the first of `groups` in which `choices` has too few or too many options. */
export function findUnsatisfiedGroup<Group extends OptionRules>(
  groups: readonly Group[],
  choices: readonly OptionChoice[]
): Group | undefined {
  return groups.find(group => {
    const chosenCount = listChosenOptions(group, choices).length;
    return chosenCount === 0 ? group.isRequired : chosenCount > 1 && !group.allowsMultiple;
  });
}

/** Adds the chosen options' deltas to `price`. A choice that `groups` does not offer is left out. */
export function applyOptions(
  price: string,
  groups: readonly OptionRules[],
  choices: readonly OptionChoice[]
): { unitPrice: string; optionNames: string[] } {
  const options = groups.flatMap(group => listChosenOptions(group, choices));
  return {
    unitPrice: sumDecimals([price, ...options.map(option => option.priceDelta)]).toFixed(),
    optionNames: options.map(option => option.name)
  };
}

export function getUnpaidQty(item: { qty: number; paidQty: number; voidedQty: number }): number {
  return item.qty - item.paidQty - item.voidedQty;
}

interface PricedItem {
  unitPrice: string;
  taxRate: string;
}

export function toItemPricingLine(
  { unitPrice, taxRate }: PricedItem,
  qty: number
): Required<PricingLine> {
  return { unitPrice, taxRate, qty: String(qty), discountPct: "0", discountAmount: "0" };
}

/** Prices `getQty(item)` units of each item, as the sale that pays for them does. */
export function calculateItemTotals<Item extends PricedItem>(
  { currency, pricesIncludeTax }: Omit<PricingInput, "lines">,
  items: readonly Item[],
  getQty: (item: Item) => number
): Totals {
  const lines = items.map(item => toItemPricingLine(item, getQty(item)));
  const { subtotal, tax, total } = calculateDocumentTotals({ currency, pricesIncludeTax, lines });
  return { subtotal, tax, total };
}

/** Returns shares that add up to `amount` exactly. The first ones carry the leftover minor units. */
export function splitEqually(amount: string, shareCount: number, currency: string): string[] {
  const weights = Array.from({ length: shareCount }, () => new Big(amount));
  return spreadDiscount(amount, weights, currency);
}
