import Big from "big.js";

const NOTE_MULTIPLES = [1, 5, 10, 20, 50, 100, 200, 500];
const SUGGESTION_COUNT = 3;

/** Returns the next round amounts above `total` that a customer is likely to hand over. */
export function suggestCashAmounts(total: string): string[] {
  const amount = new Big(total);
  // Scaling by the total's magnitude suits currencies whose notes are in the thousands.
  const scale = new Big(10).pow(Math.max(0, amount.e - 1));
  const roundedAmounts = NOTE_MULTIPLES.map(multiple => {
    const step = scale.times(multiple);
    return amount.div(step).round(0, Big.roundUp).times(step);
  });
  const suggestions = roundedAmounts
    .filter(rounded => rounded.gt(amount))
    .map(rounded => rounded.toFixed());
  return [...new Set(suggestions)].slice(0, SUGGESTION_COUNT);
}
