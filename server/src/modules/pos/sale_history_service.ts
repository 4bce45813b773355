import { calculateUnrefundedSale, toAmountString } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import { loadTimePage, type Page } from "../../http/pagination";
import { assertLocationAccess, getLocationIds } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import { findContact } from "../contacts/contact_service";
import { getReceivableBalance } from "../ledger/ledger_service";
import { selectAccountSales, selectSale, selectSalePage } from "./sale_read_repository";
import { selectHeldSale } from "./sale_review_repository";
import type { ContactAccount, Sale, SaleListQuery, SaleSummary } from "./sale_schemas";

const ACCOUNT_SALE_COUNT = 20;

async function findHeldSale(
  context: ServerContext,
  business: Business,
  saleId: string
): Promise<Sale | null> {
  const heldSale = await selectHeldSale(context.pool, business.id, saleId);
  if (!heldSale) return null;
  const { sale, userId, cashierName, contactName } = heldSale;
  return {
    ...sale,
    ...calculateUnrefundedSale(sale, business.currency),
    tip: sale.tip ?? "0",
    locationId: sale.shift.locationId,
    userId,
    cashierName,
    contactName,
    isHeld: true
  };
}

export async function getSale(
  context: ServerContext,
  member: Member,
  saleId: string
): Promise<Sale> {
  const sale = requireRecord(
    (await selectSale(context.pool, member.business.id, saleId)) ??
      (await findHeldSale(context, member.business, saleId)),
    `saleId ${saleId}`
  );
  assertLocationAccess(member, sale.locationId);
  return sale;
}

export function listSales(
  context: ServerContext,
  member: Member,
  query: SaleListQuery
): Promise<Page<SaleSummary>> {
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectSalePage(context.pool, member.business.id, query, afterKey, rowLimit)
  );
}

export async function getContactAccount(
  { pool }: ServerContext,
  member: Member,
  contactId: string
): Promise<ContactAccount> {
  requireRecord(await findContact(pool, member.business.id, contactId), `contactId ${contactId}`);
  const locationIds = getLocationIds(member);
  const balance = await getReceivableBalance(pool, contactId, locationIds);
  return {
    balance: toAmountString(balance, member.business.currency),
    sales: await selectAccountSales(pool, contactId, locationIds, ACCOUNT_SALE_COUNT)
  };
}
