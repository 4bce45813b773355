import { amountSchema, getCurrencyDigits, isPayableAmount } from "@tradehall/shared";
import { z } from "zod";

/** Refuses an amount finer than the currency's minor unit, which rounding would silently change. */
export function createPayableSchema(
  currency: string,
  schema: z.ZodString = amountSchema
): z.ZodType<string, string> {
  const params = { rule: "maxDecimals", maxDecimals: getCurrencyDigits(currency) };
  return schema.pipe(z.string().refine(amount => isPayableAmount(amount, currency), { params }));
}

/** Returns "0" for a field that is empty or does not hold a number yet. */
export function readTypedAmount(value: unknown): string {
  return amountSchema.safeParse(value).data ?? "0";
}
