import type { OrderStatus } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    MarketCarts: undefined;
    MarketCart: { sellerId: string };
    MarketCheckout: { sellerId: string };
    BuyerOrders: undefined;
    SellerOrders: { status?: OrderStatus } | undefined;
    MarketOrder: { orderId: string };
    ConfirmOrder: { orderId: string };
    TradeDocument: { documentId: string };
    IncomingInvoices: undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const ordersRoutes = {
  MarketCarts: { path: "carts", getComponent: () => loadScreens().CartListScreen },
  MarketCart: { path: "carts/:sellerId", getComponent: () => loadScreens().CartScreen },
  MarketCheckout: {
    path: "carts/:sellerId/checkout",
    getComponent: () => loadScreens().CheckoutScreen
  },
  BuyerOrders: { path: "my-orders", getComponent: () => loadScreens().BuyerOrdersScreen },
  SellerOrders: {
    path: "market-orders",
    getComponent: () => loadScreens().SellerOrdersScreen,
    access: "marketplace.sell"
  },
  MarketOrder: { path: "market-orders/:orderId", getComponent: () => loadScreens().OrderScreen },
  ConfirmOrder: {
    path: "market-orders/:orderId/confirm",
    getComponent: () => loadScreens().ConfirmOrderScreen,
    access: "marketplace.sell"
  },
  TradeDocument: {
    path: "trade-documents/:documentId",
    getComponent: () => loadScreens().TradeDocumentScreen
  },
  IncomingInvoices: {
    path: "incoming-invoices",
    getComponent: () => loadScreens().IncomingInvoicesScreen,
    access: "purchases.view"
  }
} satisfies RouteTable;
