export const FINANCE_ERRORS = {} as const;
