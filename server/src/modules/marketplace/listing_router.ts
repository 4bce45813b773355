import { enquiryInputSchema, idSchema, listingInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { requireRecord } from "../../http/api_error";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { sendMedia } from "../uploads/media_response";
import { mediaVariantSchema } from "../uploads/media_schemas";
import { getMediaRecord } from "../uploads/media_service";
import { sendEnquiry, shareListing } from "./enquiry_service";
import {
  listingDetailSchema,
  listingFilterSchema,
  listingSummarySchema,
  ownListingSchema,
  ratingSchema,
  searchQuerySchema,
  supplierSchema
} from "./listing_schemas";
import {
  findOwnListing,
  getListingDetail,
  isProductVisible,
  listOwnListings,
  saveListing
} from "./listing_service";
import { listRatings } from "./rating_service";
import { searchListings, searchSuppliers } from "./search_service";
import { getSupplier } from "./supplier_service";

export const buyerRoutes = [
  defineRoute({
    method: "get",
    path: "/listings",
    operationId: "searchListings",
    summary: "Search the listings that the caller may see, tolerating typos and accents",
    access: "signedIn",
    query: searchQuerySchema.extend(listingFilterSchema.shape),
    response: createPageSchema(listingSummarySchema),
    handle: ({ context, caller, query }) => searchListings(context, caller.userId, query)
  }),
  defineRoute({
    method: "get",
    path: "/listings/{listingId}",
    operationId: "getListing",
    summary: "Get a listing with its photos and seller",
    access: "signedIn",
    response: listingDetailSchema,
    handle: ({ context, caller, params }) =>
      getListingDetail(context, caller.userId, params.listingId)
  }),
  defineRoute({
    method: "post",
    path: "/listings/{listingId}/enquiries",
    operationId: "sendEnquiry",
    summary: "Ask the seller about a listing, which opens a chat and the seller's lead",
    access: "signedIn",
    body: enquiryInputSchema,
    response: z.object({ conversationId: z.uuid() }),
    handle: ({ context, caller, params, body }) =>
      sendEnquiry(context, caller.userId, params.listingId, body)
  }),
  defineRoute({
    method: "post",
    path: "/listings/{listingId}/shares",
    operationId: "shareListing",
    summary: "Send a listing as a card in a conversation",
    access: "signedIn",
    body: z.object({ id: idSchema, conversationId: idSchema }),
    handle: ({ context, caller, params, body }) =>
      shareListing(context, caller.userId, params.listingId, body)
  }),
  defineRoute({
    method: "get",
    path: "/listing-photos/{mediaId}/{variant}",
    operationId: "downloadListingPhoto",
    summary: "Read a photo of a public listing",
    access: "public",
    params: z.object({ variant: mediaVariantSchema }),
    downloadType: "image/webp",
    async handle({ context, params, response }) {
      const media = await getMediaRecord(context.pool, params.mediaId);
      const productId = media.attachedKind === "product" && media.attachedId;
      const isPublic = productId && (await isProductVisible(context.pool, null, productId));
      const photo = requireRecord(isPublic ? media : null, `mediaId ${params.mediaId}`);
      response.set({
        "Cache-Control": "public, max-age=3600",
        "Cross-Origin-Resource-Policy": "cross-origin"
      });
      await sendMedia(context, response, photo, params.variant);
    }
  }),
  defineRoute({
    method: "get",
    path: "/suppliers",
    operationId: "searchSuppliers",
    summary: "Search the businesses with listings, by name or by what they list",
    access: "signedIn",
    query: searchQuerySchema.extend({ category: listingFilterSchema.shape.category }),
    response: createPageSchema(supplierSchema),
    handle: ({ context, caller, query }) => searchSuppliers(context, caller.userId, query)
  }),
  defineRoute({
    method: "get",
    path: "/suppliers/{supplierId}",
    operationId: "getSupplier",
    summary: "Get a selling business with its rating",
    access: "signedIn",
    response: supplierSchema,
    handle: ({ context, caller, params }) => getSupplier(context, caller.userId, params.supplierId)
  }),
  defineRoute({
    method: "get",
    path: "/suppliers/{supplierId}/ratings",
    operationId: "listRatings",
    summary: "List the ratings of a supplier or of one of its listings, latest first",
    access: "signedIn",
    query: pageQuerySchema.extend({ listingId: idSchema.optional() }),
    response: createPageSchema(ratingSchema),
    handle: ({ context, params, query }) => listRatings(context, params.supplierId, query)
  })
];

const PRODUCT_LISTING_PATH = "/businesses/{businessId}/products/{productId}/listing";

export const sellerRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/listings",
    operationId: "listOwnListings",
    summary: "List the business's listings of any visibility, latest first",
    access: "marketplace.sell",
    query: searchQuerySchema,
    response: createPageSchema(ownListingSchema),
    handle: ({ context, member, query }) => listOwnListings(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: PRODUCT_LISTING_PATH,
    operationId: "getProductListing",
    summary: "Get a product's listing, if it has one",
    access: "marketplace.sell",
    response: z.object({ listing: ownListingSchema.nullable() }),
    handle: async ({ context, member, params }) => ({
      listing: await findOwnListing(context, member, params.productId)
    })
  }),
  defineRoute({
    method: "put",
    path: PRODUCT_LISTING_PATH,
    operationId: "saveListing",
    summary: "Publish a product, or change its listing",
    access: "marketplace.sell",
    body: listingInputSchema,
    response: ownListingSchema,
    handle: ({ context, member, params, body }) =>
      saveListing(context, member, params.productId, body)
  })
];
