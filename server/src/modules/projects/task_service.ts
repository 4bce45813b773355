import {
  isModuleActive,
  MAX_TASK_FILE_COUNT,
  TASK_REMINDER_TIME,
  type DateRange,
  type TaskInput,
  type TaskStatus
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { loadPage, type Page } from "../../http/pagination";
import { assertModuleActive } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate, toInstant } from "../businesses/business_time";
import { runOperation } from "../documents/document_access";
import { withdrawNotifications } from "../notifications/notification_service";
import { loadMediaById, setAttachedFiles } from "../uploads/media_service";
import { loadProject, lockProject, canManageProjects } from "./project_access";
import { insertProjectMembers } from "./project_repository";
import { assertActiveMembers, assertProjectActive } from "./project_service";
import { loadTask, lockOwnTask, lockTask } from "./task_access";
import { notifyTaskMembers } from "./task_notifications";
import {
  deleteTask,
  selectComments,
  selectDueTaskCount,
  selectDueTasks,
  selectTask,
  selectTaskPage,
  updateTaskFiles,
  updateTaskStatus,
  upsertTask,
  type TaskScope
} from "./task_repository";
import {
  taskKeySchema,
  type Task,
  type TaskKey,
  type TaskListQuery,
  type TaskRecord
} from "./task_schemas";

function getTaskScope(member: Member, { projectId, scope }: TaskListQuery): TaskScope {
  if (projectId) return "project";
  if (scope === "own") return "own";
  return canManageProjects(member) ? "business" : "joined";
}

export async function listTasks(
  context: ServerContext,
  member: Member,
  query: TaskListQuery
): Promise<Page<TaskRecord>> {
  assertModuleActive(member, "projects");
  if (query.projectId) await loadProject(context.pool, member, query.projectId);
  return loadPage<TaskRecord, TaskKey>(query, {
    keySchema: taskKeySchema,
    getKey: task => [task.sortDate, task.createdAt, task.id],
    selectRows: (afterKey, rowLimit) =>
      selectTaskPage(context.pool, member, getTaskScope(member, query), query, afterKey, rowLimit)
  });
}

/** Lists the member's unfinished tasks that are due in `range`, or none while the module is inactive. */
export async function listDueTasks(
  database: Database,
  { business, membershipId }: Member,
  range: DateRange
): Promise<(TaskRecord & { dueDate: string })[]> {
  if (!isModuleActive(business.activeModules, "projects")) return [];
  return selectDueTasks(database, membershipId, range.startDate, range.endDate);
}

/** Counts the member's unfinished tasks that are due today or earlier. */
export async function countDueTasks(
  context: ServerContext,
  member: Member
): Promise<{ count: number }> {
  assertModuleActive(member, "projects");
  const today = toBusinessDate(member.business, context.clock.getNow());
  return selectDueTaskCount(context.pool, member.membershipId, today);
}

export async function getTask(
  context: ServerContext,
  member: Member,
  taskId: string
): Promise<Task> {
  const { task } = await loadTask(context.pool, member, taskId);
  const mediaById = await loadMediaById(context, task.mediaIds);
  return {
    ...task,
    files: task.mediaIds.flatMap(mediaId => mediaById.get(mediaId) ?? []),
    comments: await selectComments(context.pool, taskId)
  };
}

/** A new assignee joins the project and is notified. */
export async function saveTask(
  context: ServerContext,
  member: Member,
  taskId: string,
  input: TaskInput
): Promise<Task> {
  const { business } = member;
  const { projectId, assigneeMembershipId, dueDate } = input;
  await runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    assertProjectActive(await lockProject(transaction, member, projectId));
    const previous = await selectTask(transaction, taskId);
    const newAssigneeIds =
      assigneeMembershipId && assigneeMembershipId !== previous?.assigneeMembershipId
        ? [assigneeMembershipId]
        : [];
    await assertActiveMembers(transaction, business.id, newAssigneeIds, "assigneeMembershipId");
    const dueTime = dueDate ? toInstant(business, dueDate, TASK_REMINDER_TIME) : null;
    const task = { ...input, id: taskId, remindAt: dueTime && dueTime > now ? dueTime : null };
    if (!(await upsertTask(transaction, business.id, task, now)))
      throw new ApiError("ID_CONFLICT", `taskId ${taskId} belongs to another project`);
    await insertProjectMembers(transaction, business.id, projectId, newAssigneeIds);
    await notifyTaskMembers(operation, "taskAssigned", task, newAssigneeIds);
  });
  return getTask(context, member, taskId);
}

export function setTaskStatus(
  context: ServerContext,
  member: Member,
  taskId: string,
  status: TaskStatus
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await lockOwnTask(transaction, member, taskId);
    await updateTaskStatus(transaction, taskId, status);
  });
}

async function replaceTaskFiles(
  transaction: Transaction,
  member: Member,
  taskId: string,
  mediaIds: string[]
): Promise<void> {
  const attachment = { kind: "task", id: taskId } as const;
  await setAttachedFiles(transaction, attachment, mediaIds, member.userId, [
    "image",
    "video",
    "document"
  ]);
  await updateTaskFiles(transaction, taskId, mediaIds);
}

export function attachTaskFile(
  context: ServerContext,
  member: Member,
  taskId: string,
  mediaId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const { mediaIds } = await lockOwnTask(transaction, member, taskId);
    if (mediaIds.includes(mediaId)) return;
    if (mediaIds.length >= MAX_TASK_FILE_COUNT) {
      throw new ApiError(
        "TASK_FILE_LIMIT",
        `taskId ${taskId} has the maximum of ${MAX_TASK_FILE_COUNT} files`,
        {
          parameters: { maxCount: String(MAX_TASK_FILE_COUNT) }
        }
      );
    }
    await replaceTaskFiles(transaction, member, taskId, [...mediaIds, mediaId]);
  });
}

export function detachTaskFile(
  context: ServerContext,
  member: Member,
  taskId: string,
  mediaId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const { mediaIds } = await lockOwnTask(transaction, member, taskId);
    await replaceTaskFiles(
      transaction,
      member,
      taskId,
      mediaIds.filter(id => id !== mediaId)
    );
  });
}

export function removeTask(context: ServerContext, member: Member, taskId: string): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const { task } = await lockTask(transaction, member, taskId);
    if (Number(task.loggedHours) > 0)
      throw new ApiError("TASK_HAS_TIME", `taskId ${taskId} has ${task.loggedHours} logged hours`);
    await replaceTaskFiles(transaction, member, taskId, []);
    await withdrawNotifications(transaction, {
      subjectId: taskId,
      kinds: ["taskAssigned", "taskCommented", "taskDue"]
    });
    await deleteTask(transaction, taskId);
  });
}
