import type { Permission } from "./permissions";

export const PROJECT_STATUSES = ["active", "completed"] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const TASK_STATUSES = ["todo", "doing", "done"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const PROJECT_LINK_KINDS = ["invoice", "bill", "expense"] as const;
export type ProjectLinkKind = (typeof PROJECT_LINK_KINDS)[number];

/** Linking reveals a record's amount, so it needs the permission that reads the record. */
export const PROJECT_LINK_PERMISSIONS = {
  invoice: "sales.view",
  bill: "purchases.view",
  expense: "expenses.manage"
} as const satisfies Record<ProjectLinkKind, Permission>;

export const MAX_PROJECT_MEMBER_COUNT = 500;
export const MAX_TASK_FILE_COUNT = 20;
export const MAX_TASK_COMMENT_COUNT = 500;
export const MAX_LOGGED_HOURS_PER_DAY = 24;

/** The business's wall-clock time on a task's due date. */
export const TASK_REMINDER_TIME = "09:00";
