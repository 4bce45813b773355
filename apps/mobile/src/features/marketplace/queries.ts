import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { EnquiryInput, ListingCategory, ListingInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type ListingSummary = Schemas["ListingSummary"];
export type ListingDetail = Schemas["ListingDetail"];
export type OwnListing = Schemas["OwnListing"];
export type Supplier = Schemas["Supplier"];
export type Rating = Schemas["Rating"];

export const MARKETPLACE_QUERY_KEY = "marketplace";

export interface ListingFilter {
  category?: ListingCategory;
  type?: ListingSummary["type"];
  minPrice?: string;
  maxPrice?: string;
  sellerId?: string;
}

export function useListingSearchQuery(
  filter: ListingFilter,
  search: string
): PagedQuery<ListingSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [MARKETPLACE_QUERY_KEY, "listings", filter],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/listings", { query: { ...filter, search, cursor }, signal })
  });
}

export function useListingQuery(listingId: string): UseQueryResult<ListingDetail> {
  const api = useApi();
  return useQuery({
    queryKey: [MARKETPLACE_QUERY_KEY, "listing", listingId],
    queryFn: ({ signal }) => api.get("/listings/{listingId}", { path: { listingId }, signal })
  });
}

export function useSupplierSearchQuery(
  category: ListingCategory | undefined,
  search: string
): PagedQuery<Supplier> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [MARKETPLACE_QUERY_KEY, "suppliers", { category }],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/suppliers", { query: { category, search, cursor }, signal })
  });
}

export function useSupplierQuery(supplierId: string): UseQueryResult<Supplier> {
  const api = useApi();
  return useQuery({
    queryKey: [MARKETPLACE_QUERY_KEY, "supplier", supplierId],
    queryFn: ({ signal }) => api.get("/suppliers/{supplierId}", { path: { supplierId }, signal })
  });
}

export function useRatingListQuery(supplierId: string, listingId?: string): PagedQuery<Rating> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [MARKETPLACE_QUERY_KEY, "ratings", supplierId, { listingId }],
    fetchPage: (cursor, signal) =>
      api.get("/suppliers/{supplierId}/ratings", {
        path: { supplierId },
        query: { listingId, cursor },
        signal
      })
  });
}

export function useSendEnquiry(
  listingId: string
): UseMutationResult<{ conversationId: string }, Error, EnquiryInput> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.post("/listings/{listingId}/enquiries", { path: { listingId }, body })
  });
}

export function useShareListing(body: {
  id: string;
  conversationId: string;
}): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: listingId => api.post("/listings/{listingId}/shares", { path: { listingId }, body })
  });
}

export function useOwnListingListQuery(search: string): PagedQuery<OwnListing> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "listings"],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/listings", {
        path: { businessId },
        query: { search, cursor },
        signal
      })
  });
}

const PRODUCT_LISTING_URL = "/businesses/{businessId}/products/{productId}/listing";

export function useProductListingQuery(
  productId: string
): UseQueryResult<{ listing: OwnListing | null }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "productListing", productId],
    queryFn: ({ signal }) =>
      api.get(PRODUCT_LISTING_URL, { path: { businessId, productId }, signal })
  });
}

export function useSaveListing(
  productId: string
): UseMutationResult<OwnListing, Error, ListingInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { businessId } = useWorkspace();
  return useBusinessMutation(async body => {
    const listing = await api.put(PRODUCT_LISTING_URL, { path: { businessId, productId }, body });
    queryClient.setQueryData([businessId, "productListing", productId], { listing });
    void queryClient.invalidateQueries({ queryKey: [MARKETPLACE_QUERY_KEY] });
    return listing;
  });
}
