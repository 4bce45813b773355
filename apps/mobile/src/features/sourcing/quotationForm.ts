import {
  quotationLineInputSchema,
  sourcingQuotationInputSchema,
  unitPriceSchema,
  type SourcingQuotationInput
} from "@tradehall/shared";
import { z } from "zod";
import { productChoiceSchema } from "./requestForm";

export const quotationLineFormSchema = quotationLineInputSchema.omit({ productId: true }).extend({
  qty: z.string(),
  /** Null leaves the line out of the quotation. */
  unitPrice: unitPriceSchema.nullable(),
  product: productChoiceSchema
});

export const quotationFormSchema = sourcingQuotationInputSchema
  .extend({ lines: z.array(quotationLineFormSchema) })
  .superRefine(({ lines }, context) => {
    if (lines.every(line => line.unitPrice === null))
      context.addIssue({ code: "custom", path: ["lines", 0, "unitPrice"], input: null });
  });
export type QuotationValues = z.infer<typeof quotationFormSchema>;

export function toQuotationInput(values: QuotationValues): SourcingQuotationInput {
  const lines = values.lines.flatMap(({ lineNumber, unitPrice, taxRate, product }) =>
    unitPrice === null ? [] : { lineNumber, unitPrice, taxRate, productId: product?.id ?? null }
  );
  return { ...values, lines };
}
