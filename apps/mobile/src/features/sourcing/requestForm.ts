import {
  MAX_REQUEST_LINE_COUNT,
  requestLineInputSchema,
  sourcingRequestInputSchema
} from "@tradehall/shared";
import { z } from "zod";

export const productChoiceSchema = z.object({ id: z.string(), name: z.string() }).nullable();

export const requestFormSchema = sourcingRequestInputSchema.extend({
  lines: z
    .array(
      requestLineInputSchema.omit({ productId: true }).extend({ product: productChoiceSchema })
    )
    .min(1)
    .max(MAX_REQUEST_LINE_COUNT)
});
export type RequestValues = z.infer<typeof requestFormSchema>;

export const EMPTY_REQUEST_LINE: RequestValues["lines"][number] = {
  description: "",
  qty: "1",
  unit: "each",
  product: null
};
