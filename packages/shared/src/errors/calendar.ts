export const CALENDAR_ERRORS = {} as const;
