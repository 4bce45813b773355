import type { TaskCommentInput, TaskInput, TaskStatus } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database,
  type Transaction
} from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type { TaskComment, TaskKey, TaskListQuery, TaskRecord } from "./task_schemas";

const SORT_DATE = "coalesce(due_date, '9999-12-31')";

const TASK_SELECT = `
  SELECT task.id, task.business_id, project_id, project.name AS project_name,
    project.status AS project_status, title, task.description, task.status, assignee_membership_id,
    assignee.name AS assignee_name, due_date, ${SORT_DATE} AS sort_date, task.created_at,
    media_ids::text[], cardinality(media_ids) AS file_count,
    (SELECT count(*)::int FROM task_comments WHERE task_id = task.id) AS comment_count,
    (SELECT trim_scale(coalesce(sum(hours), 0)) FROM time_entries WHERE task_id = task.id) AS logged_hours
  FROM tasks task
  JOIN projects project ON project.id = project_id
  LEFT JOIN memberships membership ON membership.id = assignee_membership_id
  LEFT JOIN users assignee ON assignee.id = membership.user_id`;

/** Finished tasks keep their assignee after they leave the project, but no longer show to them. */
const IS_ASSIGNEE_ON_PROJECT = `EXISTS (
  SELECT FROM project_members WHERE project_id = project.id AND membership_id = assignee_membership_id)`;

const SCOPE_CONDITIONS = {
  project: "project_id = $2",
  business: "project.business_id = $2",
  own: `assignee_membership_id = $2 AND project.status = 'active' AND ${IS_ASSIGNEE_ON_PROJECT}`,
  joined: "project_id IN (SELECT project_id FROM project_members WHERE membership_id = $2)"
};
export type TaskScope = keyof typeof SCOPE_CONDITIONS;

export function selectTask(database: Database, taskId: string): Promise<TaskRecord | null> {
  return queryOptionalRow(database, `${TASK_SELECT} WHERE task.id = $1`, [taskId]);
}

export function selectTaskPage(
  database: Database,
  { business, membershipId }: Member,
  scope: TaskScope,
  { projectId, status, search }: TaskListQuery,
  afterKey: TaskKey | null,
  rowLimit: number
): Promise<TaskRecord[]> {
  return queryRows(
    database,
    `${TASK_SELECT}
     WHERE task.business_id = $1 AND ${SCOPE_CONDITIONS[scope]} AND title ILIKE $3
       AND ($4::text IS NULL OR task.status = $4 OR ($4 = 'open' AND task.status <> 'done'))
       AND ($5::date IS NULL OR (${SORT_DATE}, task.created_at, task.id) > ($5, $6, $7))
     ORDER BY sort_date, task.created_at, task.id LIMIT $8`,
    [
      business.id,
      { project: projectId, business: business.id, own: membershipId, joined: membershipId }[scope],
      toContainsPattern(search),
      status,
      afterKey?.[0],
      afterKey?.[1],
      afterKey?.[2],
      rowLimit
    ]
  );
}

/** The unfinished tasks of member $1 in active projects, due by $2. */
const IS_DUE = `assignee_membership_id = $1 AND due_date <= $2
  AND task.status <> 'done' AND project.status = 'active'`;

export function selectDueTasks(
  database: Database,
  membershipId: string,
  startDate: string,
  endDate: string
): Promise<(TaskRecord & { dueDate: string })[]> {
  return queryRows(database, `${TASK_SELECT} WHERE ${IS_DUE} AND due_date >= $3`, [
    membershipId,
    endDate,
    startDate
  ]);
}

export function selectDueTaskCount(
  database: Database,
  membershipId: string,
  endDate: string
): Promise<{ count: number }> {
  return queryRow(
    database,
    `SELECT count(*)::int FROM tasks task JOIN projects project ON project.id = project_id WHERE ${IS_DUE}`,
    [membershipId, endDate]
  );
}

/** Returns false if `task.id` belongs to another project. */
export async function upsertTask(
  transaction: Transaction,
  businessId: string,
  task: TaskInput & { id: string; remindAt: Date | null },
  now: Date
): Promise<boolean> {
  const { id, projectId, title, description, assigneeMembershipId, dueDate, remindAt } = task;
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO tasks (id, business_id, project_id, title, description, assignee_membership_id, due_date, remind_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE SET title = $4, description = $5, assignee_membership_id = $6, due_date = $7,
       remind_at = CASE WHEN tasks.due_date = $7 THEN tasks.remind_at ELSE $8 END
     WHERE tasks.project_id = $3`,
    [id, businessId, projectId, title, description, assigneeMembershipId, dueDate, remindAt, now]
  );
  return rowCount === 1;
}

export async function updateTaskStatus(
  transaction: Transaction,
  taskId: string,
  status: TaskStatus
): Promise<void> {
  await executeStatement(transaction, "UPDATE tasks SET status = $2 WHERE id = $1", [
    taskId,
    status
  ]);
}

export async function updateTaskFiles(
  transaction: Transaction,
  taskId: string,
  mediaIds: string[]
): Promise<void> {
  await executeStatement(transaction, "UPDATE tasks SET media_ids = $2 WHERE id = $1", [
    taskId,
    mediaIds
  ]);
}

export async function deleteTask(transaction: Transaction, taskId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM tasks WHERE id = $1", [taskId]);
}

/** Clears every reminder that is due, and returns the tasks that still need one. */
export function claimDueReminders(
  transaction: Transaction,
  now: Date
): Promise<{ id: string; businessId: string; title: string; userId: string }[]> {
  return queryRows(
    transaction,
    `WITH task AS (UPDATE tasks SET remind_at = NULL WHERE remind_at <= $1 RETURNING *)
     SELECT task.id, task.business_id, title, membership.user_id FROM task
     JOIN projects project ON project.id = project_id AND project.status = 'active'
     JOIN memberships membership ON membership.id = assignee_membership_id AND membership.status = 'active'
     JOIN businesses business ON business.id = task.business_id AND 'projects' = ANY(active_modules)
     WHERE task.status <> 'done'`,
    [now]
  );
}

export function selectComments(database: Database, taskId: string): Promise<TaskComment[]> {
  return queryRows(
    database,
    `SELECT comment.id, membership_id, author.name AS author_name, text, comment.created_at
     FROM task_comments comment
     JOIN memberships membership ON membership.id = membership_id
     JOIN users author ON author.id = membership.user_id
     WHERE task_id = $1 ORDER BY comment.created_at, comment.id`,
    [taskId]
  );
}

/** Returns false if `comment.id` is taken. */
export async function insertComment(
  transaction: Transaction,
  { business, membershipId }: Member,
  comment: TaskCommentInput & { taskId: string },
  now: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO task_comments (id, business_id, task_id, membership_id, text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [comment.id, business.id, comment.taskId, membershipId, comment.text, now]
  );
  return insertedCount === 1;
}

export async function deleteComment(transaction: Transaction, commentId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM task_comments WHERE id = $1", [commentId]);
}
