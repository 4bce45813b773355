export const INTEGRATIONS_ERRORS = {} as const;
