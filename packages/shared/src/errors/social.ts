export const SOCIAL_ERRORS = {} as const;
