export const DELIVERY_RUNS_NOTIFICATION_KINDS = [] as const;
