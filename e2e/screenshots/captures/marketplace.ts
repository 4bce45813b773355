import { pressButtons } from "../../support/buttons";

const addToCart = pressButtons("Add to cart", page =>
  page
    .getByRole("dialog")
    .getByRole("button", { name: /^Add to cart/ })
    .click()
);
const openSuppliers = page => page.getByRole("radio", { name: "Suppliers" }).click();

const MILK = /^Whole milk 1 L, crate/;
const DAIRY = /^Valley Dairy/;
const CUSTOMER = /^Priya Raman/;

function defineCapture(name, route, path, ...steps) {
  return {
    name: `marketplace-${name}`,
    route,
    login: "Owner",
    path,
    prepare: pressButtons(...steps)
  };
}

export const captures = [
  defineCapture("discover", "Discover", "/discover"),
  defineCapture("filters", "Discover", "/discover", "Filters"),
  defineCapture("suppliers", "Discover", "/discover", openSuppliers),
  defineCapture("supplier", "BusinessProfile", "/discover", openSuppliers, DAIRY),
  defineCapture(
    "supplier-listings",
    "SupplierListings",
    "/discover",
    openSuppliers,
    DAIRY,
    "See all listings"
  ),
  defineCapture("listing", "Listing", "/discover", MILK),
  defineCapture("ratings", "Ratings", "/discover", MILK, /^See all ratings/),
  defineCapture("enquiry", "Enquiry", "/discover", MILK, "Enquire"),
  defineCapture("quantity", "Listing", "/discover", MILK, "Add to cart"),
  defineCapture("cart", "MarketCart", "/discover", MILK, addToCart, "View cart"),
  defineCapture("carts", "MarketCarts", "/discover", MILK, addToCart, "Back", "Cart, 1 item"),
  defineCapture("carts-empty", "MarketCarts", "/carts"),
  defineCapture(
    "checkout",
    "MarketCheckout",
    "/discover",
    MILK,
    addToCart,
    "View cart",
    "Go to checkout"
  ),
  defineCapture("my-listings", "MyListings", "/my-listings"),
  defineCapture("listing-form", "EditListing", "/my-listings", /^Sourdough/),
  defineCapture("buyer-orders", "BuyerOrders", "/my-orders"),
  defineCapture("buyer-order", "MarketOrder", "/my-orders", DAIRY),
  defineCapture("rating", "MarketOrder", "/my-orders", DAIRY, "Rate this order"),
  defineCapture("seller-orders", "SellerOrders", "/market-orders"),
  defineCapture("seller-order", "MarketOrder", "/market-orders", CUSTOMER),
  defineCapture("confirm", "ConfirmOrder", "/market-orders", CUSTOMER, "Confirm order"),
  defineCapture("incoming-invoices", "IncomingInvoices", "/incoming-invoices"),
  defineCapture("invoice", "TradeDocument", "/incoming-invoices", DAIRY),
  defineCapture("chat", "Conversation", "/my-orders", DAIRY, "Open chat"),
  defineCapture("chat-enquiry", "Conversation", "/market-orders", CUSTOMER, "Open chat"),
  defineCapture(
    "share",
    "ShareListing",
    "/market-orders",
    CUSTOMER,
    "Open chat",
    /^Attach/,
    "Share a listing"
  )
];
