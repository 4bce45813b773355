import type { Database, Transaction } from "../../db/query";
import { requireRecord } from "../../http/api_error";
import { assertModuleActive, assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { acquireProjectLock, findVisibleProject } from "./project_access";
import type { ProjectRecord } from "./project_schemas";
import { selectTask } from "./task_repository";
import type { TaskRecord } from "./task_schemas";

export interface ProjectTask {
  task: TaskRecord;
  project: ProjectRecord;
}

/** Reports a task of a project that the member may not see as missing. */
export async function loadTask(
  database: Database,
  member: Member,
  taskId: string
): Promise<ProjectTask> {
  assertModuleActive(member, "projects");
  const task = await selectTask(database, taskId);
  const project = task && (await findVisibleProject(database, member, task.projectId));
  return requireRecord(task && project && { task, project }, `taskId ${taskId}`);
}

export async function lockTask(
  transaction: Transaction,
  member: Member,
  taskId: string
): Promise<ProjectTask> {
  const { project } = await loadTask(transaction, member, taskId);
  await acquireProjectLock(transaction, project.id);
  return loadTask(transaction, member, taskId);
}

/** Like `lockTask`, for a change that only the assignee or a project manager may make. */
export async function lockOwnTask(
  transaction: Transaction,
  member: Member,
  taskId: string
): Promise<TaskRecord> {
  const { task } = await lockTask(transaction, member, taskId);
  if (task.assigneeMembershipId !== member.membershipId)
    assertPermission(member, "projects.manage");
  return task;
}
