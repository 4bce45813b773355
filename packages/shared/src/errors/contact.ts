export const CONTACT_ERRORS = {} as const;
