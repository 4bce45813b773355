export const FORMS_ERRORS = {} as const;
