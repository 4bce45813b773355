import type { RouteTable } from "../../navigation/types";
import { EditListingScreen } from "./screens/EditListingScreen";
import { EnquiryScreen } from "./screens/EnquiryScreen";
import { ListingScreen } from "./screens/ListingScreen";
import { ShareListingScreen, SupplierListingsScreen } from "./screens/ListingSearchScreens";
import { MyListingsScreen } from "./screens/MyListingsScreen";
import { RatingsScreen } from "./screens/RatingsScreen";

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

export const marketplaceRoutes = {
  Listing: { path: "listings/:listingId", component: ListingScreen },
  Enquiry: { path: "listings/:listingId/enquire", component: EnquiryScreen },
  SupplierListings: { path: "suppliers/:supplierId/listings", component: SupplierListingsScreen },
  Ratings: { path: "suppliers/:supplierId/ratings", component: RatingsScreen },
  ShareListing: { path: "share-listing/:conversationId", component: ShareListingScreen },
  MyListings: { path: "my-listings", component: MyListingsScreen, access: "marketplace.sell" },
  EditListing: {
    path: "my-listings/:productId",
    component: EditListingScreen,
    access: "marketplace.sell"
  }
} satisfies RouteTable;
