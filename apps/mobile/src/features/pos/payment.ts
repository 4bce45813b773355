import { sumDecimals, toAmountString, TENDER_METHODS, type TenderMethod } from "@tradehall/shared";
import Big from "big.js";
import type { IconName } from "../../components/ui";
import type { Schemas } from "../../services/api/types";
import type { Tone } from "../../styles/theme";

export type Payment = Pick<Schemas["SaleInput"], "tenders" | "cashReceived">;

/** What the customer hands over by each method. Only cash may exceed what is due. */
export type HandedAmounts = Partial<Record<TenderMethod, string | null>>;

export const METHOD_STYLES: Record<TenderMethod, { icon: IconName; tone: Tone }> = {
  cash: { icon: "cash", tone: "green" },
  card: { icon: "credit-card-outline", tone: "blue" },
  account: { icon: "account-clock-outline", tone: "violet" }
};

/** Negative if card and account together exceed the total. */
export function calculateCashDue(total: string, { card, account }: HandedAmounts): Big {
  return new Big(total).minus(sumDecimals([card ?? 0, account ?? 0]));
}

export function buildPayment(total: string, handed: HandedAmounts, currency: string): Payment {
  const cashDue = calculateCashDue(total, handed);
  const amounts = { ...handed, cash: cashDue };
  return {
    tenders: TENDER_METHODS.map(method => ({
      method,
      amount: toAmountString(amounts[method] ?? 0, currency)
    })).filter(tender => new Big(tender.amount).gt(0)),
    cashReceived: cashDue.gt(0) ? toAmountString(handed.cash ?? cashDue, currency) : null
  };
}
