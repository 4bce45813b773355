import { isModuleActive } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { findMember } from "../businesses/access_service";
import type { AttachedMedia } from "../uploads/media_schemas";
import { selectLibraryFile } from "./library_repository";
import { canManageProjects, findVisibleProject } from "./project_access";
import { selectTask } from "./task_repository";

export async function canReadTaskFile(
  { pool }: ServerContext,
  userId: string,
  media: AttachedMedia
): Promise<boolean> {
  const task = await selectTask(pool, media.attachedId);
  if (!task) return false;
  const member = await findMember(pool, task.businessId, userId);
  return (
    member?.status === "active" &&
    isModuleActive(member.business.activeModules, "projects") &&
    (await findVisibleProject(pool, member, task.projectId)) !== null
  );
}

export async function canReadLibraryFile(
  { pool }: ServerContext,
  userId: string,
  media: AttachedMedia
): Promise<boolean> {
  const file = await selectLibraryFile(pool, media.attachedId);
  const member = file && (await findMember(pool, file.businessId, userId));
  return member?.status === "active" && canManageProjects(member);
}
