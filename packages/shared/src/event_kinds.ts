export const NOTIFICATION_KINDS = ["saleFlagged", "saleHeld"] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const ACTIVITY_KINDS = ["priceChanged"] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];
