export const OPEN_ORDERS_ERRORS = {} as const;
