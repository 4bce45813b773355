export const BOOKINGS_ERRORS = {} as const;
