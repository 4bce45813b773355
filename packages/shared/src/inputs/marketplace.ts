import { z } from "zod";
import {
  FULFILMENT_METHODS,
  LISTING_CATEGORIES,
  LISTING_VISIBILITIES,
  MAX_CART_LINE_COUNT,
  MAX_RATING_STARS
} from "../marketplace_rules";
import { MAX_DOCUMENT_LINE_COUNT } from "./document";
import {
  createTextSchema,
  idSchema,
  nameSchema,
  positiveQuantitySchema,
  quantitySchema,
  unitPriceSchema
} from "./primitives";

export const listingInputSchema = z.object({
  title: nameSchema,
  description: createTextSchema(2000),
  category: z.enum(LISTING_CATEGORIES),
  price: unitPriceSchema.describe("Includes tax if the business's prices do."),
  minQty: positiveQuantitySchema,
  visibility: z.enum(LISTING_VISIBILITIES),
  allowsReselling: z.boolean()
});
export type ListingInput = z.infer<typeof listingInputSchema>;

export const enquiryInputSchema = z.object({
  id: idSchema,
  text: createTextSchema(1000).min(1)
});
export type EnquiryInput = z.infer<typeof enquiryInputSchema>;

const cartLineSchema = z.object({ listingId: idSchema, qty: positiveQuantitySchema });

export const cartInputSchema = z.object({
  sellerId: idSchema,
  buyerBusinessId: idSchema.nullable().describe("Null buys as the signed-in user."),
  lines: z.array(cartLineSchema).min(1).max(MAX_CART_LINE_COUNT)
});
export type CartInput = z.infer<typeof cartInputSchema>;

export const productMatchSchema = z.object({
  productId: idSchema.nullable().describe("The buyer's product. Null keeps the line out of stock."),
  unitsPerPack: positiveQuantitySchema.describe("The buyer's units in one of the seller's."),
  createsProduct: z.boolean().describe("Adds the listing to the buyer's products instead.")
});
export type ProductMatchInput = z.infer<typeof productMatchSchema>;

export const fulfilmentInputSchema = z.object({
  fulfilmentMethod: z.enum(FULFILMENT_METHODS),
  deliveryAddress: createTextSchema(500).describe("Required for delivery."),
  collectionPointId: idSchema.nullable().describe("A seller's location. Required for collection."),
  note: createTextSchema(1000)
});
export type FulfilmentInput = z.infer<typeof fulfilmentInputSchema>;

export const checkoutInputSchema = fulfilmentInputSchema.extend({
  id: idSchema,
  sellerId: idSchema,
  buyerBusiness: z.object({ id: idSchema, locationId: idSchema }).nullable(),
  lines: z
    .array(cartLineSchema.extend({ match: productMatchSchema.nullish() }))
    .min(1)
    .max(MAX_CART_LINE_COUNT),
  expectedTotal: z.string().max(40).describe("The total that the buyer was shown, unchanged.")
});
export type CheckoutInput = z.infer<typeof checkoutInputSchema>;

export const orderConfirmationSchema = z.object({
  locationId: idSchema.describe("The location whose stock fills the order."),
  lines: z
    .array(
      z.object({
        lineNumber: z.int(),
        qty: quantitySchema,
        productId: idSchema
          .nullish()
          .describe("The seller's product, for a line that did not come from a listing.")
      })
    )
    .max(MAX_DOCUMENT_LINE_COUNT)
    .describe("A line that is left out is confirmed in full.")
});
export type OrderConfirmation = z.infer<typeof orderConfirmationSchema>;

export const orderNoteSchema = z.object({ note: createTextSchema(500) });

export const ratingInputSchema = z.object({
  stars: z.int().min(1).max(MAX_RATING_STARS),
  comment: createTextSchema(1000)
});
export type RatingInput = z.infer<typeof ratingInputSchema>;
