import type { StockAdjustmentInput, StockTransferInput } from "@tradehall/shared";
import Big from "big.js";
import { max } from "date-fns";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { clampDeviceTime } from "../../http/device_time";
import type { NewActivity } from "../activity/activity_schemas";
import { recordActivity } from "../activity/activity_service";
import type { Member } from "../businesses/business_schemas";
import { applyStockCount } from "../inventory/stock_count_service";
import {
  assertTracksInventory,
  findShortageError,
  lockStock,
  moveStock,
  postStockValueChange,
  type LockedStock
} from "../inventory/stock_service";
import type {
  NewOperation,
  NewOperationLine,
  Operation,
  StockCountInput
} from "./stock_control_schemas";
import { selectOperation } from "./stock_history_repository";
import { getOperation } from "./stock_history_service";
import { insertOperation, insertOperationLines } from "./stock_operation_repository";

interface OperationEffect {
  lines: NewOperationLine[];
  valueChange: Big;
  activity: Pick<NewActivity, "kind" | "parameters">;
}

/** Claims `operation.id`, then calls `applyOperation` and records its effect. A retry does neither. */
async function recordOperation(
  context: ServerContext,
  member: Member,
  operation: NewOperation & { lines: { productId: string }[] },
  applyOperation: (transaction: Transaction, stock: LockedStock) => Promise<OperationEffect>
): Promise<Operation> {
  const { id, locationId, occurredAt } = operation;
  const businessId = member.business.id;
  await runInTransaction(context.pool, async transaction => {
    if (!(await insertOperation(transaction, member, operation, context.clock.getNow()))) {
      if ((await selectOperation(transaction, businessId, id))?.kind === operation.kind) return;
      throw new ApiError("ID_CONFLICT", `id ${id} belongs to another stock operation`);
    }
    const productIds = operation.lines.map(line => line.productId);
    const stock = await lockStock(transaction, member.business, productIds);
    const { lines, valueChange, activity } = await applyOperation(transaction, stock);
    await insertOperationLines(transaction, businessId, id, lines);
    // A delivery without a purchase was paid for outside the ledger, like opening stock.
    const accountKey = operation.reason === "delivery" ? "ownersEquity" : "stockAdjustments";
    await postStockValueChange(transaction, valueChange, accountKey, {
      businessId,
      locationId,
      sourceKind: "stockOperation",
      sourceId: id,
      occurredAt
    });
    await recordActivity(transaction, member, {
      ...activity,
      subjectId: id,
      locationId,
      occurredAt
    });
  });
  return getOperation(context, member, id);
}

function assertMovable(
  stock: LockedStock,
  locationId: string,
  lines: (NewOperationLine & { delta: string })[]
): void {
  for (const { productId } of lines) assertTracksInventory(stock.getProduct(productId));
  const error = findShortageError(
    stock,
    locationId,
    lines.filter(line => new Big(line.delta).lt(0))
  );
  if (error) throw error;
}

export function adjustStock(
  context: ServerContext,
  member: Member,
  input: StockAdjustmentInput
): Promise<Operation> {
  const { id, productId, locationId, qty } = input;
  const delta = input.direction === "add" ? qty : `-${qty}`;
  const lines = [{ productId, qty, delta }];
  const occurredAt = context.clock.getNow();
  const operation = { ...input, kind: "adjustment" as const, lines, occurredAt };
  return recordOperation(context, member, operation, async (transaction, stock) => {
    assertMovable(stock, locationId, lines);
    const valueChange = await moveStock(transaction, stock, {
      reason: "adjust",
      referenceId: id,
      occurredAt,
      changes: [{ productId, locationId, delta }]
    });
    const parameters = { name: stock.getProduct(productId).name, delta };
    return { lines, valueChange, activity: { kind: "stockAdjusted", parameters } };
  });
}

export function transferStock(
  context: ServerContext,
  member: Member,
  input: StockTransferInput
): Promise<Operation> {
  const { id, fromLocationId, toLocationId } = input;
  const source = member.locations.find(location => location.id === fromLocationId);
  const destination = member.locations.find(location => location.id === toLocationId);
  const lines = input.lines.map(line => ({ ...line, delta: `-${line.qty}` }));
  const occurredAt = context.clock.getNow();
  const operation = { ...input, kind: "transfer" as const, locationId: fromLocationId, occurredAt };
  return recordOperation(context, member, operation, async (transaction, stock) => {
    if (!source || !destination || destination.isArchived) {
      throw new ApiError(
        "VALIDATION_FAILED",
        `toLocationId ${toLocationId} is not an open location`,
        {
          field: "toLocationId"
        }
      );
    }
    assertMovable(stock, fromLocationId, lines);
    const valueChange = await moveStock(transaction, stock, {
      reason: "transfer",
      referenceId: id,
      occurredAt,
      changes: lines.flatMap(({ productId, qty, delta }) => [
        { productId, locationId: fromLocationId, delta },
        { productId, locationId: toLocationId, delta: qty }
      ])
    });
    const parameters = {
      count: String(lines.length),
      fromLocation: source.name,
      toLocation: destination.name
    };
    return { lines, valueChange, activity: { kind: "stockTransferred", parameters } };
  });
}

export function countStock(
  context: ServerContext,
  member: Member,
  input: StockCountInput
): Promise<Operation> {
  const now = context.clock.getNow();
  const count = {
    ...input,
    lines: input.lines.map(line => ({ ...line, countedAt: clampDeviceTime(line.countedAt, now) }))
  };
  const occurredAt = max(count.lines.map(line => line.countedAt));
  const operation = { ...count, kind: "count" as const, occurredAt };
  return recordOperation(context, member, operation, async (transaction, stock) => {
    const { valueChange, deltasByProductId } = await applyStockCount(transaction, stock, count);
    const lines = count.lines.map(line => ({
      ...line,
      delta: deltasByProductId.get(line.productId) ?? null
    }));
    const parameters = { count: String(lines.length) };
    return { lines, valueChange, activity: { kind: "stockCounted", parameters } };
  });
}
