export const MARKETPLACE_NOTIFICATION_KINDS = [
  "orderPlaced",
  "orderConfirmed",
  "orderReduced",
  "orderShipped",
  "orderReady",
  "orderDelivered",
  "orderCancelled",
  "orderRated",
  "quotationReceived",
  "invoiceReceived"
] as const;
