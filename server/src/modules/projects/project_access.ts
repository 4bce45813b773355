import { hasPermission } from "@tradehall/shared";
import type { Database, Transaction } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import { assertModuleActive } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { selectProject } from "./project_repository";
import type { ProjectRecord } from "./project_schemas";

export function canManageProjects(member: Member): boolean {
  return hasPermission(member, "projects.manage");
}

/** Returns null unless the member is on the project or holds `projects.manage`. */
export async function findVisibleProject(
  database: Database,
  member: Member,
  projectId: string
): Promise<ProjectRecord | null> {
  const project = await selectProject(database, member.business.id, projectId);
  const isVisible =
    canManageProjects(member) || project?.membershipIds.includes(member.membershipId);
  return isVisible ? project : null;
}

/** Checks the module, and reports a project that the member may not see as missing. */
export async function loadProject(
  database: Database,
  member: Member,
  projectId: string
): Promise<ProjectRecord> {
  assertModuleActive(member, "projects");
  return requireRecord(
    await findVisibleProject(database, member, projectId),
    `projectId ${projectId}`
  );
}

/** Guards the project with its members, tasks, time and links. */
export function acquireProjectLock(transaction: Transaction, projectId: string): Promise<void> {
  return acquireTransactionLock(transaction, `project:${projectId}`);
}

export async function lockProject(
  transaction: Transaction,
  member: Member,
  projectId: string
): Promise<ProjectRecord> {
  await acquireProjectLock(transaction, projectId);
  return loadProject(transaction, member, projectId);
}
