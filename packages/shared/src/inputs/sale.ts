import { z } from "zod";
import { amountSchema, createDecimalSchema, createTextSchema } from "./primitives";

export const positiveAmountSchema = createDecimalSchema({
  maxDecimals: 3,
  maxValue: "999999999999",
  isPositive: true
});

export const CASH_COUNTERPARTS = ["expense", "bank", "owner", "tips"] as const;

export const cashMovementFieldsSchema = z.object({
  counterpart: z
    .enum(CASH_COUNTERPARTS)
    .default("owner")
    .describe("Where the cash goes, or comes from."),
  direction: z.enum(["in", "out"]),
  amount: positiveAmountSchema,
  note: createTextSchema(200).min(1)
});
export type CashMovementFields = z.infer<typeof cashMovementFieldsSchema>;

export const shiftCountSchema = z.object({ countedCash: amountSchema });

export const refundFieldsSchema = z.object({
  method: z.enum(["cash", "card"]).describe("Pays what is not credited to the customer's account."),
  restocksItems: z.boolean(),
  note: createTextSchema(200)
});
