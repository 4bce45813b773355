export const CALLS_ERRORS = {} as const;
