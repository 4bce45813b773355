import { hasPermission } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { findMember } from "../businesses/access_service";
import type { AttachedMedia } from "../uploads/media_schemas";
import { selectAgreement } from "./agreement_repository";

export async function canReadAgreementFile(
  { pool }: ServerContext,
  userId: string,
  media: AttachedMedia
): Promise<boolean> {
  const agreement = await selectAgreement(pool, media.attachedId);
  const member = agreement && (await findMember(pool, agreement.businessId, userId));
  return member?.status === "active" && hasPermission(member, "projects.manage");
}
