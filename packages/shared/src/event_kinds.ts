export const NOTIFICATION_KINDS = ["saleFlagged", "saleHeld"] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const ACTIVITY_KINDS = [
  "priceChanged",
  "productArchived",
  "stockAdjusted",
  "stockTransferred",
  "stockCounted",
  "saleRefunded",
  "cashAdded",
  "cashRemoved",
  "shiftClosed",
  "saleReviewed",
  "productsImported"
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];
