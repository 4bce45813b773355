import { hasPermission, toAmountString } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import {
  keyTimeSchema,
  loadPage,
  timeKeySchema,
  type Page,
  type PageQuery,
  type TimeKey
} from "../../http/pagination";
import {
  assertLocationAccess,
  getLocationIds,
  hasLocationAccess
} from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import type {
  Operation,
  OperationListQuery,
  OperationSummary,
  StockMoveItem,
  StockSummary
} from "./stock_control_schemas";
import {
  selectOperation,
  selectOperationLines,
  selectOperationPage,
  selectOperationValueChange,
  selectStockMovePage,
  selectStockSummary
} from "./stock_history_repository";

function getVisibleValue(member: Member, value: string): string | undefined {
  return hasPermission(member, "products.viewCost")
    ? toAmountString(value, member.business.currency)
    : undefined;
}

/** A transfer is visible from either of its locations. */
export async function getOperation(
  { pool }: ServerContext,
  member: Member,
  operationId: string
): Promise<Operation> {
  const operation = requireRecord(
    await selectOperation(pool, member.business.id, operationId),
    `operationId ${operationId}`
  );
  if (!operation.toLocationId || !hasLocationAccess(member, operation.toLocationId)) {
    assertLocationAccess(member, operation.locationId);
  }
  const valueChange = await selectOperationValueChange(pool, member.business.id, operationId);
  return {
    ...operation,
    lines: await selectOperationLines(pool, operationId),
    valueChange: getVisibleValue(member, valueChange)
  };
}

export function listOperations(
  { pool }: ServerContext,
  member: Member,
  query: OperationListQuery
): Promise<Page<OperationSummary>> {
  return loadPage<OperationSummary, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: operation => [operation.occurredAt, operation.id],
    selectRows: (afterKey, rowLimit) =>
      selectOperationPage(pool, member.business.id, query.locationId, afterKey, rowLimit)
  });
}

export function listStockMoves(
  { pool }: ServerContext,
  member: Member,
  productId: string,
  query: PageQuery
): Promise<Page<StockMoveItem>> {
  return loadPage<StockMoveItem, TimeKey>(query, {
    keySchema: z.tuple([keyTimeSchema, z.string().regex(/^\d{1,18}$/)]),
    getKey: move => [move.occurredAt, move.id],
    selectRows: (afterKey, rowLimit) =>
      selectStockMovePage(pool, productId, getLocationIds(member), afterKey, rowLimit)
  });
}

export async function getStockSummary(
  { pool }: ServerContext,
  member: Member,
  locationId: string
): Promise<StockSummary> {
  const summary = await selectStockSummary(pool, member.business.id, locationId);
  return { ...summary, stockValue: getVisibleValue(member, summary.stockValue) };
}
