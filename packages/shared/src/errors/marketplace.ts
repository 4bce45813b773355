export const MARKETPLACE_ERRORS = {} as const;
