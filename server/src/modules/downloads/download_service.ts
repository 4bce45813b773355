import { hasPermission } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import { findMember, hasLocationAccess } from "../businesses/access_service";
import { canReadChatFile } from "../chat/chat_file_access";
import { canReadStopPhoto } from "../delivery_runs/run_access";
import { canReadPostFile } from "../feed/post_file_access";
import { isProductVisible } from "../marketplace/listing_service";
import type { AttachedMedia, AttachmentKind, MediaRecord } from "../uploads/media_schemas";
import { getMediaRecord } from "../uploads/media_service";
import { selectExpenseScope, selectProductBusinessId } from "./download_repository";
import { canReadCv } from "../jobs/cv_access";
import { canReadAgreementFile } from "../agreements/agreement_file_access";
import { canReadLibraryFile, canReadTaskFile } from "../projects/project_file_access";
import { canReadSitePicture } from "../website/site_picture_access";

type ReadCheck = (context: ServerContext, userId: string, media: AttachedMedia) => Promise<boolean>;

async function canReadProduct(
  { pool }: ServerContext,
  userId: string,
  { attachedId: productId }: AttachedMedia
): Promise<boolean> {
  const businessId = await selectProductBusinessId(pool, productId);
  const member = businessId ? await findMember(pool, businessId, userId) : null;
  if (member?.status === "active" && hasPermission(member, "products.view")) return true;
  return isProductVisible(pool, userId, productId);
}

async function canReadExpense(
  { pool }: ServerContext,
  userId: string,
  { attachedId: expenseId }: AttachedMedia
): Promise<boolean> {
  const expense = await selectExpenseScope(pool, expenseId);
  if (!expense) return false;
  const member = await findMember(pool, expense.businessId, userId);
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
  expense: canReadExpense,
  deliveryStop: canReadStopPhoto,
  cv: canReadCv,
  task: canReadTaskFile,
  libraryFile: canReadLibraryFile,
  agreement: canReadAgreementFile,
  sitePage: canReadSitePicture,
  post: canReadPostFile,
  message: canReadChatFile,
  conversation: canReadChatFile
};

function isAttached(media: MediaRecord): media is AttachedMedia {
  return media.attachedId !== null;
}

/** A file is readable by whoever may read what it is attached to, and until then by its owner. */
export async function getReadableMedia(
  context: ServerContext,
  userId: string,
  mediaId: string
): Promise<MediaRecord> {
  const media = await getMediaRecord(context.pool, mediaId);
  const isReadable = isAttached(media)
    ? await READ_CHECKS[media.attachedKind](context, userId, media)
    : media.ownerId === userId;
  // An unreadable file is reported as missing, so that its existence stays private.
  return requireRecord(isReadable ? media : null, `mediaId ${mediaId}`);
}
