import { EXPENSE_CATEGORIES } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";

export const expenseSchema = z
  .object({
    id: z.uuid(),
    locationId: z.uuid(),
    accountKey: z.string(),
    category: z.enum(EXPENSE_CATEGORIES),
    description: z.string(),
    date: z.iso.date(),
    amount: z.string(),
    tax: z.string(),
    receiptUrl: z.string().nullable(),
    recorderName: z.string(),
    isReversed: z.boolean()
  })
  .meta({ id: "Expense" });
export type Expense = z.infer<typeof expenseSchema>;
export type ExpenseRecord = Omit<Expense, "receiptUrl"> & {
  receiptMediaId: string | null;
  occurredAt: string;
};

export const expenseListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  category: z.enum(EXPENSE_CATEGORIES).optional()
});
export type ExpenseListQuery = z.infer<typeof expenseListQuerySchema>;
