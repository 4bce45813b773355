import { DOCUMENT_SIDES, MONEY_MOVEMENT_KINDS } from "@tradehall/shared";
import { z } from "zod";
import { moneyAccountSchema } from "../accounts/account_schemas";

export const accountBalanceSchema = z
  .object({ ...moneyAccountSchema.shape, balance: z.string() })
  .meta({ id: "AccountBalance" });
export type AccountBalance = z.infer<typeof accountBalanceSchema>;

export const accountTransactionSchema = z
  .object({
    id: z.string(),
    sourceKind: z.string(),
    sourceId: z.uuid(),
    movementKind: z.enum(MONEY_MOVEMENT_KINDS).nullable(),
    paymentSide: z.enum(DOCUMENT_SIDES).nullable(),
    description: z.string(),
    amount: z.string().describe("Positive for money in."),
    occurredAt: z.iso.datetime(),
    isReversed: z.boolean()
  })
  .meta({ id: "AccountTransaction" });
export type AccountTransaction = z.infer<typeof accountTransactionSchema>;
