export const HR_ERRORS = {} as const;
