import type { UserDataRule } from "./user_data_rule";

function createExportRule(name: string, table: string, columns: string): UserDataRule {
  const query = `
    SELECT task.title AS task_title, ${columns} FROM ${table} record
    JOIN tasks task ON task.id = task_id
    JOIN memberships membership ON membership.id = membership_id WHERE user_id = $1`;
  return { reference: "memberships.user_id", purgeStatement: null, export: { name, query } };
}

/** Time and comments are the business's records, and stay after a purge. */
export const PROJECTS_DATA_RULES: UserDataRule[] = [
  createExportRule("projectTime", "time_entries", "date, hours, note"),
  createExportRule("taskComments", "task_comments", "text, record.created_at")
];
