export const PROJECTS_NOTIFICATION_KINDS = ["taskAssigned", "taskCommented", "taskDue"] as const;
