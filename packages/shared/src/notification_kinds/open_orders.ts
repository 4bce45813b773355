export const OPEN_ORDERS_NOTIFICATION_KINDS = [] as const;
