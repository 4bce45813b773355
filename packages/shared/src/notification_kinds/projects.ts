export const PROJECTS_NOTIFICATION_KINDS = [] as const;
