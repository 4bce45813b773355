export const BOOKINGS_NOTIFICATION_KINDS = [] as const;
