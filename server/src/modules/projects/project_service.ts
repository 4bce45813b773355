import type { ProjectInput, ProjectStatus } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { loadTimePage, type Page } from "../../http/pagination";
import { toBookingAmount } from "../accounts/booking";
import { assertModuleActive } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { createUnknownContactError, findContact } from "../contacts/contact_service";
import { addAvatarUrl } from "../users/user_service";
import { calculateProjectFinances } from "./finance_service";
import { acquireProjectLock, canManageProjects, loadProject, lockProject } from "./project_access";
import {
  deleteOtherProjectMembers,
  insertProjectMembers,
  selectPeople,
  selectProjectPage,
  updateProjectStatus,
  upsertProject
} from "./project_repository";
import type { Project, ProjectListQuery, ProjectPerson, ProjectRecord } from "./project_schemas";

/** Null `membershipIds` lists every active member. */
export async function listPeople(
  context: ServerContext,
  member: Member,
  membershipIds: string[] | null
): Promise<ProjectPerson[]> {
  const people = await selectPeople(context.pool, member.business.id, membershipIds);
  return people.map(person => addAvatarUrl(context, person));
}

export async function assertActiveMembers(
  database: Database,
  businessId: string,
  membershipIds: string[],
  field: string
): Promise<void> {
  const people = await selectPeople(database, businessId, membershipIds);
  if (people.length === new Set(membershipIds).size) return;
  throw new ApiError(
    "PROJECT_MEMBER_UNKNOWN",
    `${field} holds an id that is not an active membership of businessId ${businessId}`,
    { field }
  );
}

export function assertProjectActive({ id, status }: ProjectRecord): void {
  if (status === "active") return;
  throw new ApiError("PROJECT_COMPLETED", `projectId ${id} has status ${status}, expected active`);
}

export function listProjects(
  context: ServerContext,
  member: Member,
  query: ProjectListQuery
): Promise<Page<ProjectRecord>> {
  assertModuleActive(member, "projects");
  const scope = {
    businessId: member.business.id,
    membershipId: canManageProjects(member) ? null : member.membershipId
  };
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectProjectPage(context.pool, scope, query, afterKey, rowLimit)
  );
}

export async function getProject(
  context: ServerContext,
  member: Member,
  projectId: string
): Promise<Project> {
  const project = await loadProject(context.pool, member, projectId);
  return {
    ...project,
    people: await listPeople(context, member, project.membershipIds),
    finances: canManageProjects(member)
      ? await calculateProjectFinances(context.pool, member, project)
      : undefined
  };
}

export async function saveProject(
  context: ServerContext,
  member: Member,
  projectId: string,
  input: ProjectInput
): Promise<Project> {
  const { business } = member;
  const { contactId, membershipIds } = input;
  const project = { ...input, id: projectId };
  for (const field of ["budget", "billingRate", "costRate"] as const)
    project[field] &&= toBookingAmount(business, field, input[field]);

  await runInTransaction(context.pool, async transaction => {
    await acquireProjectLock(transaction, projectId);
    if (contactId && !(await findContact(transaction, business.id, contactId)))
      throw createUnknownContactError(contactId, "contactId");
    await assertActiveMembers(transaction, business.id, membershipIds, "membershipIds");
    if (!(await upsertProject(transaction, business.id, project, context.clock.getNow())))
      throw new ApiError("ID_CONFLICT", `projectId ${projectId} belongs to another business`);
    await deleteOtherProjectMembers(transaction, projectId, membershipIds);
    await insertProjectMembers(transaction, business.id, projectId, membershipIds);
  });
  return getProject(context, member, projectId);
}

export function setProjectStatus(
  context: ServerContext,
  member: Member,
  projectId: string,
  status: ProjectStatus
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await lockProject(transaction, member, projectId);
    await updateProjectStatus(transaction, projectId, status);
  });
}
