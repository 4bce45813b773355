import Big from "big.js";
import { z } from "zod";
import { amountSchema, createDecimalSchema, createTextSchema, idSchema } from "./primitives";

export const EXPENSE_CATEGORIES = [
  "rent",
  "utilities",
  "supplies",
  "equipment",
  "repairs",
  "transport",
  "marketing",
  "software",
  "insurance",
  "professionalFees",
  "meals",
  "bankFees",
  "other"
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const MONEY_ACCOUNT_TYPES = ["cash", "bank", "card"] as const;
export type MoneyAccountType = (typeof MONEY_ACCOUNT_TYPES)[number];
export const MAX_MONEY_ACCOUNT_COUNT = 50;

export const MONEY_MOVEMENT_KINDS = [
  "transfer",
  "contribution",
  "drawing",
  "taxPayment",
  "taxRefund",
  "openingBalance",
  "openingDebt"
] as const;
export type MoneyMovementKind = (typeof MONEY_MOVEMENT_KINDS)[number];

const positiveAmountSchema = createDecimalSchema({
  maxDecimals: 3,
  maxValue: "999999999999",
  isPositive: true
});
export const accountKeySchema = z.string().regex(/^[\w:-]{1,60}$/);
const bookingDateSchema = z.iso
  .date()
  .refine(date => date >= "1970", "expected a date in 1970 or later");

/** Adds an issue on `field` unless `part` is empty or less than `amount`. */
function checkPartOfAmount(
  context: z.RefinementCtx,
  field: string,
  part: string | null,
  amount: string
): void {
  const isComparable =
    amountSchema.safeParse(part).success && amountSchema.safeParse(amount).success;
  if (!isComparable || new Big(part ?? 0).lt(amount)) return;
  context.addIssue({
    code: "custom",
    path: [field],
    params: { rule: "belowAmount" },
    message: `expected ${field} below amount ${amount}`
  });
}

export const accountNameInputSchema = z.object({ name: createTextSchema(60).min(1) });

export const newAccountInputSchema = accountNameInputSchema.extend({
  id: idSchema,
  type: z.enum(MONEY_ACCOUNT_TYPES)
});
export type NewAccountInput = z.infer<typeof newAccountInputSchema>;

export const expenseInputSchema = z
  .object({
    id: idSchema,
    locationId: idSchema,
    accountKey: accountKeySchema,
    category: z.enum(EXPENSE_CATEGORIES),
    description: createTextSchema(200),
    date: bookingDateSchema,
    amount: positiveAmountSchema.describe("What was paid, including tax."),
    tax: amountSchema.nullable(),
    receiptMediaId: idSchema.nullable()
  })
  .superRefine((expense, context) =>
    checkPartOfAmount(context, "tax", expense.tax, expense.amount)
  );
export type ExpenseInput = z.infer<typeof expenseInputSchema>;

export const moneyMovementInputSchema = z
  .object({
    id: idSchema,
    locationId: idSchema,
    kind: z.enum(MONEY_MOVEMENT_KINDS),
    accountKey: accountKeySchema,
    toAccountKey: accountKeySchema.nullable().describe("Where a transfer arrives."),
    date: bookingDateSchema,
    amount: positiveAmountSchema,
    fee: amountSchema.nullable().describe("The part of a transfer's amount that does not arrive."),
    note: createTextSchema(200)
  })
  .superRefine((movement, context) => {
    checkPartOfAmount(context, "fee", movement.fee, movement.amount);
    if (
      movement.kind !== "transfer" ||
      (movement.toAccountKey && movement.toAccountKey !== movement.accountKey)
    )
      return;
    context.addIssue({
      code: "custom",
      path: ["toAccountKey"],
      params: { rule: "otherAccount" },
      message: "expected a toAccountKey other than accountKey"
    });
  });
export type MoneyMovementInput = z.infer<typeof moneyMovementInputSchema>;
