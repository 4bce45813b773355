export const JOBS_ERRORS = {} as const;
