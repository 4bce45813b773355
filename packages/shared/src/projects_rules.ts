export const PROJECT_STATUSES = ["active", "completed"] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const TASK_STATUSES = ["todo", "doing", "done"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const PROJECT_LINK_KINDS = ["invoice", "expense"] as const;
export type ProjectLinkKind = (typeof PROJECT_LINK_KINDS)[number];

export const MAX_PROJECT_MEMBER_COUNT = 500;
export const MAX_TASK_FILE_COUNT = 20;
export const MAX_TASK_COMMENT_COUNT = 500;
export const MAX_LOGGED_HOURS_PER_DAY = 24;

/** The business's wall-clock time on a task's due date. */
export const TASK_REMINDER_TIME = "09:00";
