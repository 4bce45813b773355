export const CONTACT_ERRORS = {
  CONTACT_UNKNOWN: 422
} as const;
