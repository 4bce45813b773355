export const DELIVERY_RUN_STATUSES = ["planned", "active", "completed"] as const;
export type DeliveryRunStatus = (typeof DELIVERY_RUN_STATUSES)[number];

export const DELIVERY_STOP_STATUSES = ["pending", "delivered", "failed"] as const;
export type DeliveryStopStatus = (typeof DELIVERY_STOP_STATUSES)[number];

export const DELIVERY_FAILURE_REASONS = [
  "nobodyIn",
  "addressNotFound",
  "refused",
  "damaged",
  "outOfTime",
  "orderCancelled",
  "other"
] as const;

export const MAX_RUN_STOP_COUNT = 150;
