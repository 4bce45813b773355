export { CartListScreen, CartScreen } from "./CartScreens";
export { CheckoutScreen } from "./CheckoutScreen";
export { ConfirmOrderScreen } from "./ConfirmOrderScreen";
export { IncomingInvoicesScreen } from "./IncomingInvoicesScreen";
export { BuyerOrdersScreen, SellerOrdersScreen } from "./OrderListScreens";
export { OrderScreen } from "./OrderScreen";
export { TradeDocumentScreen } from "./TradeDocumentScreen";
