import { idSchema } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { loadPage } from "../../http/pagination";
import type { Member } from "../businesses/business_schemas";
import { createThumbnailUrl } from "../uploads/media_link_service";
import {
  selectChangedRegisterProducts,
  selectSyncPosition,
  type RegisterProductRow
} from "./catalog_repository";
import type { RegisterCatalogPage, RegisterCatalogQuery } from "./catalog_schemas";

const PAGE_SIZE = 2000;

/** Unlike a timestamp, the token cannot skip a transaction that commits after this read. */
export async function getRegisterCatalogPage(
  context: ServerContext,
  member: Member,
  query: RegisterCatalogQuery
): Promise<RegisterCatalogPage> {
  const { epoch, transactionId } = await selectSyncPosition(context.pool);
  const [sinceEpoch, sinceTransactionId = null] = query.since?.split(".") ?? [];
  const filter = {
    locationId: query.locationId,
    sinceTransactionId: sinceEpoch === epoch ? sinceTransactionId : null
  };
  const page = await loadPage<RegisterProductRow, string>(
    { cursor: query.cursor, limit: PAGE_SIZE },
    {
      keySchema: idSchema,
      getKey: product => product.id,
      selectRows: (afterId, rowLimit) =>
        selectChangedRegisterProducts(context.pool, member.business.id, filter, afterId, rowLimit)
    }
  );
  const items = page.items.map(row => ({
    ...row,
    thumbnailUrl: createThumbnailUrl(context, row.photoId)
  }));
  return { ...page, items, syncToken: `${epoch}.${transactionId}` };
}
