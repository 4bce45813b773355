import {
  fulfilmentInputSchema,
  hasPermission,
  positiveQuantitySchema,
  type ProductMatchInput
} from "@tradehall/shared";
import { z } from "zod";
import type { Member } from "../business/queries";
import { getOpenLocations } from "../business/workspace";
import type { ProductChoice } from "./components/MatchField";
import type { CartPreview } from "./queries";

export const checkoutFormSchema = fulfilmentInputSchema
  .extend({
    buyerBusinessId: z.string().nullable(),
    locationId: z.string().nullable(),
    /** What the user has chosen, by listing id. A line without an entry takes its default. */
    matches: z.record(
      z.string(),
      z.object({ product: z.custom<ProductChoice>(), unitsPerPack: positiveQuantitySchema })
    )
  })
  .superRefine(({ fulfilmentMethod, deliveryAddress }, context) => {
    if (fulfilmentMethod === "delivery" && !deliveryAddress)
      context.addIssue({ code: "custom", path: ["deliveryAddress"], input: deliveryAddress });
  });
export type CheckoutValues = z.infer<typeof checkoutFormSchema>;
export type MatchValues = CheckoutValues["matches"][string];

export type BuyerValues = Pick<
  CheckoutValues,
  "buyerBusinessId" | "locationId" | "deliveryAddress"
>;

export function getBuyerValues(member: Member | undefined, locationId?: string): BuyerValues {
  const locations = member ? getOpenLocations(member) : [];
  const location = locations.find(({ id }) => id === locationId) ?? locations[0];
  return {
    buyerBusinessId: member?.business.id ?? null,
    locationId: location?.id ?? null,
    deliveryAddress: location?.address ?? ""
  };
}

/** The remembered match, or else a new product for goods that the member may add. */
export function getDefaultMatch(
  { listing, match }: CartPreview["lines"][number],
  member: Member
): MatchValues {
  const createsProduct = listing.type === "good" && hasPermission(member, "products.manage");
  return match ?? { product: createsProduct ? "new" : null, unitsPerPack: "1" };
}

export function toMatchInput({ product, unitsPerPack }: MatchValues): ProductMatchInput {
  const createsProduct = product === "new";
  return { productId: createsProduct ? null : (product?.id ?? null), unitsPerPack, createsProduct };
}
