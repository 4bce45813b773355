import type { QuotationAcceptance } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import type { Operation } from "../documents/document_access";
import { createOrder, isOrderPlaced, type NewOrder } from "../orders/order_creation_service";
import type { NewOrderLine } from "../orders/order_schemas";
import { findMatchedProduct, linkSupplierProducts } from "../orders/product_match_service";
import { selectQuotations, updateQuotationOrder } from "./quotation_repository";
import { assertAwaitingDecision, lockManagedRequest } from "./request_access";
import type { Viewer } from "./request_repository";
import { endRequest } from "./request_service";
import type { QuotationRecord, RequestRecord } from "./sourcing_schemas";

async function requireValidQuotation(
  transaction: Transaction,
  viewer: Viewer,
  requestId: string,
  quotationId: string
): Promise<QuotationRecord> {
  const quotations = await selectQuotations(transaction, viewer, requestId);
  const quotation = quotations.find(({ id, isHidden }) => id === quotationId && !isHidden);
  if (!quotation) {
    const detail = `quotationId ${quotationId} is not a current quotation of requestId ${requestId}`;
    throw new ApiError("QUOTATION_CHANGED", detail);
  }
  if (quotation.isExpired) {
    const detail = `quotationId ${quotationId} was valid until ${quotation.validUntil}`;
    throw new ApiError("QUOTATION_EXPIRED", detail);
  }
  return quotation;
}

function toBuyerBusiness(
  member: Member | null,
  locationId: string | null
): NewOrder["buyerBusiness"] {
  if (!member) return null;
  if (locationId) return { member, locationId };
  const detail = "locationId is required for a business's request";
  throw new ApiError("VALIDATION_FAILED", detail, { field: "locationId" });
}

function toOrderLines(request: RequestRecord, quotation: QuotationRecord): NewOrderLine[] {
  return quotation.lines.map(({ lineNumber, product, unit, ...line }) => ({
    ...line,
    // An order line has no unit of its own.
    description: unit === "each" ? line.description : `${line.description} (${unit})`,
    listingId: null,
    sellerProductId: product?.id ?? null,
    buyerProductId: request.lines[lineNumber - 1]?.productId ?? null,
    unitsPerPack: "1"
  }));
}

/** Matches the lines' products one for one. An earlier match stays, since it may hold a pack size. */
async function rememberProducts(
  operation: Operation,
  sellerId: string,
  lines: NewOrderLine[]
): Promise<void> {
  const { transaction, member } = operation;
  const matches = [];
  for (const { sellerProductId, buyerProductId: productId, unitsPerPack } of lines) {
    if (!sellerProductId || !productId) continue;
    if (await findMatchedProduct(transaction, member.business.id, sellerProductId)) continue;
    matches.push({ partnerProductId: sellerProductId, productId, unitsPerPack });
  }
  await linkSupplierProducts(operation, sellerId, matches);
}

/** Orders at the quotation's prices and ends the request, once for each `input.id`. */
export function acceptQuotation(
  context: ServerContext,
  userId: string,
  requestId: string,
  input: QuotationAcceptance
): Promise<void> {
  const now = context.clock.getNow();
  const viewer = { userId, now };
  return runInTransaction(context.pool, async transaction => {
    const { request, buyerAccess } = await lockManagedRequest(transaction, viewer, requestId);
    if (await isOrderPlaced(transaction, userId, input.id)) return;
    assertAwaitingDecision(request);
    const { member } = buyerAccess;
    const quotation = await requireValidQuotation(
      transaction,
      viewer,
      requestId,
      input.quotationId
    );
    const { sellerId, currency, pricesIncludeTax } = quotation;
    const lines = toOrderLines(request, quotation);
    if (member?.business.currency === currency)
      await rememberProducts({ transaction, member, now }, sellerId, lines);
    await createOrder(transaction, context, {
      ...input,
      sellerId,
      buyerUserId: userId,
      buyerBusiness: toBuyerBusiness(member, input.locationId),
      pricesIncludeTax,
      lines
    });
    await updateQuotationOrder(transaction, quotation.id, input.id);
    await endRequest(transaction, context, viewer, request, "ordered");
  });
}
