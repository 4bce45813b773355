import { z } from "zod";
import { MAX_COVER_COUNT, MAX_OPTION_COUNT } from "../open_orders_rules";
import { createTextSchema, idSchema, unitPriceSchema } from "./primitives";

const MAX_GROUP_PRODUCT_COUNT = 500;

export const shortNameSchema = createTextSchema(40).min(1);
export const coverCountSchema = z.int().min(1).max(MAX_COVER_COUNT);
export const itemNoteSchema = createTextSchema(200);

export const diningTableInputSchema = z.object({
  locationId: idSchema,
  name: shortNameSchema,
  area: createTextSchema(40),
  seatCount: coverCountSchema
});
export type DiningTableInput = z.infer<typeof diningTableInputSchema>;

export const optionGroupInputSchema = z.object({
  name: shortNameSchema,
  isRequired: z.boolean(),
  allowsMultiple: z.boolean(),
  options: z
    .array(z.object({ name: shortNameSchema, priceDelta: unitPriceSchema }))
    .min(1)
    .max(MAX_OPTION_COUNT)
    .superRefine((options, context) => {
      const index = options.findIndex(
        ({ name }, index) => options.findIndex(other => other.name === name) < index
      );
      if (index < 0) return;
      const message = "expected a name that no other option of the group has";
      context.addIssue({
        code: "custom",
        path: [index, "name"],
        params: { rule: "unique" },
        message
      });
    }),
  productIds: z.array(idSchema).max(MAX_GROUP_PRODUCT_COUNT)
});
export type OptionGroupInput = z.infer<typeof optionGroupInputSchema>;
