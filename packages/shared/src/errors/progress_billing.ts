export const PROGRESS_BILLING_ERRORS = {} as const;
