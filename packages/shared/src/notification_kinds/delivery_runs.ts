export const DELIVERY_RUNS_NOTIFICATION_KINDS = ["deliveryRunAssigned", "deliveryFailed"] as const;
