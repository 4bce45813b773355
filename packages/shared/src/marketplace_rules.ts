export const LISTING_VISIBILITIES = ["public", "connections", "hidden"] as const;

export const LISTING_CATEGORIES = [
  "food",
  "drinks",
  "home",
  "clothing",
  "health",
  "electronics",
  "office",
  "packaging",
  "building",
  "transport",
  "professional",
  "other"
] as const;
export type ListingCategory = (typeof LISTING_CATEGORIES)[number];

export const MAX_CART_LINE_COUNT = 100;
export const MAX_RATING_STARS = 5;

export const ORDER_STATUSES = ["placed", "confirmed", "shipped", "delivered", "cancelled"] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const FULFILMENT_METHODS = ["delivery", "collection"] as const;
export type FulfilmentMethod = (typeof FULFILMENT_METHODS)[number];

export const TRADE_PARTIES = ["buyer", "seller"] as const;
export type TradeParty = (typeof TRADE_PARTIES)[number];

const NEXT_ORDER_STATUSES: Record<OrderStatus, readonly OrderStatus[]> = {
  placed: ["confirmed", "cancelled"],
  confirmed: ["shipped", "cancelled"],
  shipped: ["delivered"],
  delivered: [],
  cancelled: []
};

export function canChangeOrderStatus(status: OrderStatus, nextStatus: OrderStatus): boolean {
  return NEXT_ORDER_STATUSES[status].includes(nextStatus);
}
