import {
  idSchema,
  INDUSTRIES,
  LISTING_CATEGORIES,
  LISTING_VISIBILITIES,
  PRODUCT_ICONS,
  PRODUCT_TYPES,
  PRODUCT_UNITS,
  unitPriceSchema
} from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";
import { mediaSchema } from "../uploads/media_schemas";

const ratingSummarySchema = z
  .object({ average: z.number().nullable(), count: z.int() })
  .meta({ id: "RatingSummary" });

/** What any viewer may see. It names no product, cost or stock quantity. */
export const listingSummarySchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    category: z.enum(LISTING_CATEGORIES),
    type: z.enum(PRODUCT_TYPES),
    unit: z.enum(PRODUCT_UNITS),
    icon: z.enum(PRODUCT_ICONS),
    thumbnailUrl: z.string().nullable().describe("Stable while the listing is public."),
    price: z.string(),
    taxRate: z.string(),
    pricesIncludeTax: z.boolean(),
    currency: z.string(),
    minQty: z.string(),
    visibility: z.enum(LISTING_VISIBILITIES),
    allowsReselling: z.boolean(),
    sellerId: z.uuid(),
    sellerName: z.string(),
    rating: ratingSummarySchema
  })
  .meta({ id: "ListingSummary" });
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export interface ListingRecord extends Omit<ListingSummary, "thumbnailUrl"> {
  sequence: number;
  productId: string;
  description: string;
  photoIds: string[];
  publisherUserId: string;
  isRemoved: boolean;
  isArchived: boolean;
}
export type Listing = ListingRecord & ListingSummary;

export const supplierSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    industry: z.enum(INDUSTRIES),
    logoUrl: z.string().nullable(),
    currency: z.string(),
    isOwn: z.boolean().describe("Whether the viewer is a member."),
    rating: ratingSummarySchema
  })
  .meta({ id: "Supplier" });
export type Supplier = z.infer<typeof supplierSchema>;
export type SupplierRecord = Omit<Supplier, "logoUrl"> & {
  logoMediaId: string | null;
  pricesIncludeTax: boolean;
};

export const listingDetailSchema = listingSummarySchema
  .extend({
    description: z.string(),
    photos: z.array(mediaSchema),
    isInStock: z.boolean().nullable().describe("Null when the seller does not track its stock."),
    seller: supplierSchema
  })
  .meta({ id: "ListingDetail" });
export type ListingDetail = z.infer<typeof listingDetailSchema>;

export const ownListingSchema = listingSummarySchema
  .extend({
    productId: z.uuid(),
    description: z.string(),
    isRemoved: z.boolean().describe("Removed by the operator after a report."),
    isArchived: z.boolean().describe("The product is archived, which hides the listing.")
  })
  .meta({ id: "OwnListing" });

export const searchQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const listingFilterSchema = z.object({
  category: z.enum(LISTING_CATEGORIES).optional(),
  type: z.enum(PRODUCT_TYPES).optional(),
  minPrice: unitPriceSchema.optional(),
  maxPrice: unitPriceSchema.optional(),
  sellerId: idSchema.optional()
});
export type ListingFilter = z.infer<typeof listingFilterSchema>;

export const ratingSchema = z
  .object({
    id: z.uuid(),
    authorName: z.string(),
    stars: z.int(),
    comment: z.string(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "Rating" });
export type Rating = z.infer<typeof ratingSchema>;
