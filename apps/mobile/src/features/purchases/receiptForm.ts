import { quantitySchema } from "@tradehall/shared";
import i18next from "i18next";
import { z } from "zod";

export const receiptFormSchema = z.object({
  items: z.array(
    z
      .object({
        lineNumber: z.int(),
        productId: z.string().nullable(),
        name: z.string(),
        unitsPerPack: z.string(),
        remainingQty: z.string(),
        qty: quantitySchema.nullable()
      })
      .superRefine(({ name, remainingQty, qty }, context) => {
        if (!(Number(qty) > Number(remainingQty))) return;
        const message = i18next.t("errors.RECEIPT_EXCEEDS_ORDER", { name, remainingQty });
        context.addIssue({ code: "custom", path: ["qty"], input: qty, params: { message } });
      })
  )
});
export type ReceiptFormValues = z.infer<typeof receiptFormSchema>;
