import { hasPermission } from "@tradehall/shared";
import type { Database } from "../../db/query";
import { requireRecord } from "../../http/api_error";
import { findMember, hasLocationAccess } from "../businesses/access_service";
import type { AttachmentKind, MediaRecord } from "../uploads/media_schemas";
import { getMediaRecord } from "../uploads/media_service";
import { selectExpenseScope, selectProductBusinessId } from "./download_repository";

type ReadCheck = (database: Database, userId: string, attachedId: string) => Promise<boolean>;

async function canReadProduct(
  database: Database,
  userId: string,
  productId: string
): Promise<boolean> {
  const businessId = await selectProductBusinessId(database, productId);
  const member = businessId ? await findMember(database, businessId, userId) : null;
  return member?.status === "active" && hasPermission(member, "products.view");
}

async function canReadExpense(
  database: Database,
  userId: string,
  expenseId: string
): Promise<boolean> {
  const expense = await selectExpenseScope(database, expenseId);
  if (!expense) return false;
  const member = await findMember(database, expense.businessId, userId);
  return (
    member?.status === "active" &&
    hasPermission(member, "expenses.manage") &&
    hasLocationAccess(member, expense.locationId)
  );
}

// Every signed-in user may see a person's avatar and a business's logo.
const READ_CHECKS: Record<AttachmentKind, ReadCheck> = {
  avatar: async () => true,
  businessLogo: async () => true,
  product: canReadProduct,
  expense: canReadExpense
};

/** A file is readable by whoever may read what it is attached to, and until then by its owner. */
export async function getReadableMedia(
  database: Database,
  userId: string,
  mediaId: string
): Promise<MediaRecord> {
  const media = await getMediaRecord(database, mediaId);
  const isReadable =
    media.attachedKind && media.attachedId
      ? await READ_CHECKS[media.attachedKind](database, userId, media.attachedId)
      : media.ownerId === userId;
  // An unreadable file is reported as missing, so that its existence stays private.
  return requireRecord(isReadable ? media : null, `mediaId ${mediaId}`);
}
