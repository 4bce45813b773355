export const PURCHASE_ERRORS = {} as const;
