import { idSchema } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import { loadPage, type Page } from "../../http/pagination";
import { assertLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { selectSale, selectSalePage } from "./sale_read_repository";
import type { Sale, SaleListQuery, SaleSummary } from "./sale_schemas";

export async function getSale(
  context: ServerContext,
  member: Member,
  saleId: string
): Promise<Sale> {
  const sale = requireRecord(
    await selectSale(context.pool, member.business.id, saleId),
    `saleId ${saleId}`
  );
  assertLocationAccess(member, sale.locationId);
  return sale;
}

export function listSales(
  context: ServerContext,
  query: SaleListQuery
): Promise<Page<SaleSummary>> {
  return loadPage<SaleSummary, [string, string]>(query, {
    keySchema: z.tuple([z.iso.datetime(), idSchema]),
    getKey: sale => [sale.createdAt, sale.id],
    selectRows: (afterKey, rowLimit) =>
      selectSalePage(context.pool, query.locationId, afterKey, rowLimit)
  });
}
