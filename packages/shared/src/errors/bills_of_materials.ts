export const BILLS_OF_MATERIALS_ERRORS = {} as const;
