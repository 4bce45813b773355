import type { PublicProfileInput } from "@tradehall/shared";
import { executeStatement, type Transaction } from "../../db/query";

export async function updatePublicProfile(
  transaction: Transaction,
  businessId: string,
  profile: PublicProfileInput
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE businesses SET description = $2, logo_media_id = $3 WHERE id = $1",
    [businessId, profile.description, profile.logoMediaId]
  );
}
