import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Listing: { listingId: string };
    Enquiry: { listingId: string };
    SupplierListings: { supplierId: string };
    Ratings: { supplierId: string; listingId?: string };
    ShareListing: { conversationId: string; sellerId?: string };
    MyListings: undefined;
    EditListing: { productId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const marketplaceRoutes = {
  Listing: { path: "listings/:listingId", getComponent: () => loadScreens().ListingScreen },
  Enquiry: { path: "listings/:listingId/enquire", getComponent: () => loadScreens().EnquiryScreen },
  SupplierListings: {
    path: "suppliers/:supplierId/listings",
    getComponent: () => loadScreens().SupplierListingsScreen
  },
  Ratings: {
    path: "suppliers/:supplierId/ratings",
    getComponent: () => loadScreens().RatingsScreen
  },
  ShareListing: {
    path: "share-listing/:conversationId",
    getComponent: () => loadScreens().ShareListingScreen
  },
  MyListings: {
    path: "my-listings",
    getComponent: () => loadScreens().MyListingsScreen,
    access: "marketplace.sell"
  },
  EditListing: {
    path: "my-listings/:productId",
    getComponent: () => loadScreens().EditListingScreen,
    access: "marketplace.sell"
  }
} satisfies RouteTable;
