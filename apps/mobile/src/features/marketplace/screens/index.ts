export { EditListingScreen } from "./EditListingScreen";
export { EnquiryScreen } from "./EnquiryScreen";
export { ListingScreen } from "./ListingScreen";
export { ShareListingScreen, SupplierListingsScreen } from "./ListingSearchScreens";
export { MyListingsScreen } from "./MyListingsScreen";
export { RatingsScreen } from "./RatingsScreen";
