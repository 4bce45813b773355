import {
  COST_DECIMALS,
  sumDecimals,
  type WorkOrderCompletion,
  type WorkOrderInput,
  type WorkOrderStatus
} from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import type { Business, Member } from "../businesses/business_schemas";
import {
  assertTracksInventory,
  findShortageError,
  lockStock,
  moveStock,
  postStockValueChange
} from "../inventory/stock_service";
import { allocateDocumentNumber } from "../numbering/number_service";
import { lockProducts } from "../products/product_service";
import { selectBill } from "./bill_repository";
import { lockBills } from "./bill_service";
import { getWorkOrder, loadPlannedLines, loadWorkOrder } from "./work_order_query_service";
import {
  insertUsedLines,
  insertWorkOrder,
  selectWorkOrder,
  updateWorkOrderOutcome
} from "./work_order_repository";
import type { WorkOrder, WorkOrderRecord } from "./work_order_schemas";

/** Plans a work order, once for each `input.id`. It reserves no stock. */
export async function createWorkOrder(
  context: ServerContext,
  member: Member,
  input: WorkOrderInput
): Promise<WorkOrder> {
  const { business } = member;
  const createdAt = context.clock.getNow();
  await runInTransaction(context.pool, async transaction => {
    await lockBills(transaction, business.id);
    if (await selectWorkOrder(transaction, business.id, input.id)) return;
    const products = await lockProducts(transaction, business.id, [input.productId]);
    const product = products.getProduct(input.productId);
    assertTracksInventory(product);
    if (!(await selectBill(transaction, business.id, product.id))) {
      throw new ApiError("PRODUCT_WITHOUT_BILL", `productId ${product.id} has no bill`, {
        parameters: { name: product.name }
      });
    }
    const number = await allocateDocumentNumber(transaction, business, "workOrder", createdAt);
    if (!(await insertWorkOrder(transaction, business.id, { ...input, number, createdAt })))
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another business's work order`);
  });
  return getWorkOrder(context, member, input.id);
}

/** Calls `finishOrder` on a planned order, and nothing on one that already has `status`. */
async function finishWorkOrder(
  context: ServerContext,
  member: Member,
  { id, status }: { id: string; status: WorkOrderStatus },
  finishOrder: (transaction: Transaction, order: WorkOrderRecord) => Promise<void>
): Promise<WorkOrder> {
  await runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `workOrder:${id}`);
    const order = await loadWorkOrder(transaction, member, id);
    if (order.status === status) return;
    if (order.status !== "planned")
      throw new ApiError("WORK_ORDER_FINISHED", `workOrderId ${id} has status ${order.status}`);
    await finishOrder(transaction, order);
  });
  return getWorkOrder(context, member, id);
}

async function recordProduction(
  transaction: Transaction,
  business: Business,
  order: WorkOrderRecord,
  { producedQty, lines }: WorkOrderCompletion,
  occurredAt: Date
): Promise<void> {
  const { id, locationId, productId } = order;
  const componentIds = lines.map(line => line.productId);
  if (componentIds.includes(productId)) {
    throw new ApiError("BILL_CONTAINS_ITSELF", `lines contain the output productId ${productId}`, {
      parameters: { name: order.name }
    });
  }
  const [plannedLines = []] = await loadPlannedLines(transaction, business.id, [order]);
  const stock = await lockStock(transaction, business, [productId, ...componentIds]);
  [productId, ...componentIds].forEach(id => assertTracksInventory(stock.getProduct(id)));
  const consumedLines = lines.filter(line => new Big(line.qty).gt(0));
  const shortageError = findShortageError(stock, locationId, consumedLines);
  if (shortageError) throw shortageError;

  const usedLines = lines.map(line => ({
    productId: line.productId,
    plannedQty:
      plannedLines.find(({ productId }) => productId === line.productId)?.plannedQty ?? "0",
    usedQty: line.qty,
    unitCost: stock.getProduct(line.productId).cost
  }));
  const unitCost = sumDecimals(usedLines.map(line => new Big(line.usedQty).times(line.unitCost)))
    .div(producedQty)
    .round(COST_DECIMALS)
    .toFixed();
  const valueChange = await moveStock(transaction, stock, {
    reason: "production",
    referenceId: id,
    occurredAt,
    changes: [
      ...consumedLines.map(({ productId, qty }) => ({ productId, locationId, delta: `-${qty}` })),
      { productId, locationId, delta: producedQty, unitCost }
    ]
  });
  // The value only moves between products, apart from rounding and from settling negative stock.
  await postStockValueChange(transaction, valueChange, "costOfGoodsSold", {
    businessId: business.id,
    locationId,
    sourceKind: "workOrder",
    sourceId: id,
    occurredAt
  });
  await insertUsedLines(transaction, business.id, id, usedLines);
  await updateWorkOrderOutcome(transaction, id, {
    status: "completed",
    finishedAt: occurredAt,
    producedQty,
    unitCost
  });
}

/** Consumes `input.lines` and adds the output at their cost. A repeat changes nothing. */
export function completeWorkOrder(
  context: ServerContext,
  member: Member,
  id: string,
  input: WorkOrderCompletion
): Promise<WorkOrder> {
  return finishWorkOrder(context, member, { id, status: "completed" }, (transaction, order) =>
    recordProduction(transaction, member.business, order, input, context.clock.getNow())
  );
}

export function cancelWorkOrder(
  context: ServerContext,
  member: Member,
  id: string
): Promise<WorkOrder> {
  const status = "cancelled";
  return finishWorkOrder(context, member, { id, status }, transaction =>
    updateWorkOrderOutcome(transaction, id, { status, finishedAt: context.clock.getNow() })
  );
}
