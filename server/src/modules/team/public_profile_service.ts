import type { PublicProfileInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Member } from "../businesses/business_schemas";
import { setAttachedImages } from "../uploads/media_service";
import { logChange, runAdministration } from "./administration";
import { updatePublicProfile } from "./public_profile_repository";

export function changePublicProfile(
  context: ServerContext,
  member: Member,
  profile: PublicProfileInput
): Promise<void> {
  return runAdministration(context, member, "business.post", async administration => {
    const { transaction, businessId } = administration;
    const mediaIds = profile.logoMediaId ? [profile.logoMediaId] : [];
    await setAttachedImages(
      transaction,
      { kind: "businessLogo", id: businessId },
      mediaIds,
      member.userId
    );
    await updatePublicProfile(transaction, businessId, profile);
    await logChange(administration, "settingsChanged", businessId);
  });
}
