export const PROJECTS_ERRORS = {} as const;
