import { PROJECT_LINK_PERMISSIONS } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import {
  assertLocationAccess,
  assertPermission,
  getLocationIds
} from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import {
  deleteProjectLink,
  insertProjectLink,
  selectLinkableRecord,
  selectLinkedProject,
  selectProjectLinks,
  type LinkTarget
} from "./link_repository";
import { loadProject, lockProject } from "./project_access";
import type { ProjectLink } from "./project_schemas";

export async function listProjectLinks(
  context: ServerContext,
  member: Member,
  projectId: string
): Promise<ProjectLink[]> {
  await loadProject(context.pool, member, projectId);
  return selectProjectLinks(context.pool, projectId, getLocationIds(member));
}

export function linkRecord(
  context: ServerContext,
  member: Member,
  projectId: string,
  target: LinkTarget
): Promise<void> {
  assertPermission(member, PROJECT_LINK_PERMISSIONS[target.kind]);
  return runInTransaction(context.pool, async transaction => {
    await lockProject(transaction, member, projectId);
    const record = await selectLinkableRecord(transaction, member.business.id, target);
    assertLocationAccess(member, requireRecord(record, `recordId ${target.recordId}`).locationId);
    await insertProjectLink(transaction, member.business.id, projectId, target);
    const linkedProject = await selectLinkedProject(transaction, target.recordId);
    if (linkedProject && linkedProject.id !== projectId) {
      throw new ApiError(
        "PROJECT_LINK_TAKEN",
        `recordId ${target.recordId} belongs to projectId ${linkedProject.id}`,
        {
          parameters: { name: linkedProject.name }
        }
      );
    }
  });
}

export function unlinkRecord(
  context: ServerContext,
  member: Member,
  projectId: string,
  recordId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await lockProject(transaction, member, projectId);
    const links = await selectProjectLinks(transaction, projectId, getLocationIds(member));
    const link = links.find(({ id }) => id === recordId);
    if (!link) return;
    if (link.hasTime && link.status !== "cancelled")
      throw new ApiError(
        "PROJECT_INVOICE_HAS_TIME",
        `recordId ${recordId} bills time of projectId ${projectId}`
      );
    await deleteProjectLink(transaction, projectId, recordId);
  });
}
