import type { DeliveryInput } from "@tradehall/shared";
import { ApiError } from "../../http/api_error";
import { assertActive, type Operation } from "./document_access";
import { announceDocumentChange } from "./document_jobs";
import { selectDeliveries } from "./document_read_repository";
import type { StoredDocument } from "./document_schemas";
import { insertDelivery } from "./document_write_repository";
import type { LineMove } from "./sales_stock";

/**
 * Stores a delivery or goods receipt of the locked `order` and returns its moves.
 * Returns null when `input.id` is already stored for `order`.
 */
export async function recordFulfilment(
  { transaction, member, now }: Operation,
  order: StoredDocument,
  input: DeliveryInput,
  buildMoves: (order: StoredDocument, input: DeliveryInput) => LineMove[]
): Promise<LineMove[] | null> {
  const deliveries = await selectDeliveries(transaction, order.id);
  if (deliveries.some(({ id }) => id === input.id)) return null;
  assertActive(order);
  if (order.isClosed) throw new ApiError("ORDER_CLOSED", `documentId ${order.id} is closed`);
  const moves = buildMoves(order, input);
  if (!(await insertDelivery(transaction, member.business.id, order.id, input, now))) {
    throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another order's delivery`);
  }
  await announceDocumentChange(transaction, member, order);
  return moves;
}
