import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import type { Location } from "../businesses/business_schemas";
import { createThumbnailUrl } from "../uploads/media_link_service";
import type { Supplier, SupplierRecord } from "./listing_schemas";
import { selectOpenLocations, selectSupplier } from "./supplier_repository";

export function toSupplier(context: ServerContext, record: SupplierRecord): Supplier {
  return { ...record, logoUrl: createThumbnailUrl(context, record.logoMediaId) };
}

export async function getSupplier(
  context: ServerContext,
  viewerId: string,
  businessId: string
): Promise<Supplier> {
  const record = await selectSupplier(context.pool, viewerId, businessId);
  return toSupplier(context, requireRecord(record, `selling businessId ${businessId}`));
}

/** Returns a business that `userId` may trade with: it is open, sells, and is not the user's own. */
export async function requireSeller(
  database: Database,
  userId: string,
  businessId: string
): Promise<SupplierRecord> {
  const seller = await selectSupplier(database, userId, businessId);
  if (!seller) {
    const detail = `businessId ${businessId} is closed or its marketplace module is inactive`;
    throw new ApiError("SELLER_UNAVAILABLE", detail);
  }
  if (seller.isOwn)
    throw new ApiError("OWN_BUSINESS", `userId ${userId} is a member of businessId ${businessId}`);
  return seller;
}

export function listCollectionPoints(
  database: Database,
  sellerId: string
): Promise<Omit<Location, "isArchived">[]> {
  return selectOpenLocations(database, sellerId);
}
