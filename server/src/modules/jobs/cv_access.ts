import { hasPermission } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { listMembershipsOfUser } from "../businesses/access_service";
import type { AttachedMedia } from "../uploads/media_schemas";
import { selectCvRecipientIds } from "./application_repository";

/** A CV is readable by its owner, and by the recruiters of each business that received it. */
export async function canReadCv(
  context: ServerContext,
  userId: string,
  media: AttachedMedia
): Promise<boolean> {
  if (media.ownerId === userId) return true;
  const businessIds = await selectCvRecipientIds(context.pool, userId, media.id);
  const members = await listMembershipsOfUser(context.pool, userId);
  return members.some(
    member =>
      businessIds.includes(member.business.id) && hasPermission(member, "recruitment.manage")
  );
}
