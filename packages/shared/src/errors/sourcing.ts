export const SOURCING_ERRORS = {} as const;
