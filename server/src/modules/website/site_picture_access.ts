import { hasPermission } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { findMember } from "../businesses/access_service";
import type { AttachedMedia } from "../uploads/media_schemas";
import { selectPage } from "./site_repository";

export async function canReadSitePicture(
  { pool }: ServerContext,
  userId: string,
  media: AttachedMedia
): Promise<boolean> {
  const page = await selectPage(pool, media.attachedId);
  const member = page && (await findMember(pool, page.businessId, userId));
  return member?.status === "active" && hasPermission(member, "website.manage");
}
