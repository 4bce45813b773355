import type { OrderStatus } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import { CartListScreen, CartScreen } from "./screens/CartScreens";
import { CheckoutScreen } from "./screens/CheckoutScreen";
import { ConfirmOrderScreen } from "./screens/ConfirmOrderScreen";
import { IncomingInvoicesScreen } from "./screens/IncomingInvoicesScreen";
import { BuyerOrdersScreen, SellerOrdersScreen } from "./screens/OrderListScreens";
import { OrderScreen } from "./screens/OrderScreen";
import { TradeDocumentScreen } from "./screens/TradeDocumentScreen";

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

export const ordersRoutes = {
  MarketCarts: { path: "carts", component: CartListScreen },
  MarketCart: { path: "carts/:sellerId", component: CartScreen },
  MarketCheckout: { path: "carts/:sellerId/checkout", component: CheckoutScreen },
  BuyerOrders: { path: "my-orders", component: BuyerOrdersScreen },
  SellerOrders: {
    path: "market-orders",
    component: SellerOrdersScreen,
    access: "marketplace.sell"
  },
  MarketOrder: { path: "market-orders/:orderId", component: OrderScreen },
  ConfirmOrder: {
    path: "market-orders/:orderId/confirm",
    component: ConfirmOrderScreen,
    access: "marketplace.sell"
  },
  TradeDocument: { path: "trade-documents/:documentId", component: TradeDocumentScreen },
  IncomingInvoices: {
    path: "incoming-invoices",
    component: IncomingInvoicesScreen,
    access: "purchases.view"
  }
} satisfies RouteTable;
