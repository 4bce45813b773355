export const CRM_ERRORS = {} as const;
