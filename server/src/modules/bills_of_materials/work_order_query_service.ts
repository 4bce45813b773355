import {
  createTextSchema,
  getStockStatus,
  QUANTITY_DECIMALS,
  sumDecimals,
  workDateSchema
} from "@tradehall/shared";
import Big from "big.js";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { requireRecord } from "../../http/api_error";
import { loadPage, timeKeySchema, type Page, type TimeKey } from "../../http/pagination";
import { assertLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate, toInstant } from "../businesses/business_time";
import { getStockLevels } from "../inventory/stock_service";
import { calculateRequirements, scaleComponents } from "./bill_graph";
import { getVisibleCost, loadBillGraph } from "./bill_service";
import {
  selectDueWorkOrders,
  selectFinishedWorkOrderPage,
  selectPlannedWorkOrderPage,
  selectProductionCounts,
  selectUsedLines,
  selectWorkOrder,
  type DueKey
} from "./work_order_repository";
import type {
  ProductionSummary,
  WorkOrder,
  WorkOrderLine,
  WorkOrderListQuery,
  WorkOrderRecord,
  WorkOrderSummary
} from "./work_order_schemas";

/** Returns what each order needs by today's bills, rounded up, against the stock at its location. */
export async function loadPlannedLines(
  database: Database,
  businessId: string,
  orders: WorkOrderRecord[]
): Promise<WorkOrderLine[][]> {
  const productIds = orders.map(order => order.productId);
  const graph = await loadBillGraph(database, businessId, productIds);
  const plans = orders.map(({ productId, plannedQty, locationId }) => ({
    locationId,
    requirements: calculateRequirements(graph, scaleComponents(graph, productId, plannedQty))
  }));
  const componentIds = plans.flatMap(plan => plan.requirements.map(line => line.productId));
  const levels = await getStockLevels(database, [...new Set(componentIds)]);
  const quantities = new Map(
    levels.map(level => [`${level.productId}:${level.locationId}`, level.quantity])
  );
  return plans.map(({ locationId, requirements }) =>
    requirements.map(({ productId, qty }) => {
      const { name, icon, unit, cost } = graph.getNode(productId);
      const plannedQty = new Big(qty).round(QUANTITY_DECIMALS, Big.roundUp);
      const { quantity } = getStockStatus(quantities.get(`${productId}:${locationId}`) ?? 0, false);
      return {
        productId,
        name,
        icon,
        stockUnit: unit,
        unitCost: cost,
        plannedQty: plannedQty.toFixed(),
        usedQty: null,
        availableQty: quantity,
        shortQty: plannedQty.gt(quantity) ? plannedQty.minus(quantity).toFixed() : "0"
      };
    })
  );
}

function countShortages(lines: WorkOrderLine[] = []): number {
  return lines.filter(line => new Big(line.shortQty).gt(0)).length;
}

export async function loadWorkOrder(
  database: Database,
  member: Member,
  workOrderId: string
): Promise<WorkOrderRecord> {
  const order = requireRecord(
    await selectWorkOrder(database, member.business.id, workOrderId),
    `workOrderId ${workOrderId}`
  );
  assertLocationAccess(member, order.locationId);
  return order;
}

export async function getWorkOrder(
  { pool }: ServerContext,
  member: Member,
  workOrderId: string
): Promise<WorkOrder> {
  const order = await loadWorkOrder(pool, member, workOrderId);
  const [lines = []] =
    order.status === "planned"
      ? await loadPlannedLines(pool, member.business.id, [order])
      : [await selectUsedLines(pool, order.id)];
  const calculateCost = (line: WorkOrderLine): Big =>
    new Big(line.usedQty ?? line.plannedQty).times(line.unitCost);
  const totalCost = sumDecimals(lines.map(calculateCost));
  return {
    ...order,
    shortageCount: countShortages(lines),
    lines: lines.map(line => ({ ...line, cost: getVisibleCost(member, calculateCost(line)) })),
    totalCost: getVisibleCost(member, totalCost),
    unitCost: getVisibleCost(member, order.unitCost ?? totalCost.div(order.plannedQty))
  };
}

/** Planned orders come soonest first, and finished ones newest first. */
export async function listWorkOrders(
  { pool }: ServerContext,
  member: Member,
  query: WorkOrderListQuery
): Promise<Page<WorkOrderSummary>> {
  const isPlanned = query.status === "planned";
  const page = isPlanned
    ? await loadPage<WorkOrderRecord, DueKey>(query, {
        keySchema: z.tuple([workDateSchema, createTextSchema(60)]),
        getKey: order => [order.dueDate, order.number],
        selectRows: (afterKey, rowLimit) =>
          selectPlannedWorkOrderPage(pool, query.locationId, afterKey, rowLimit)
      })
    : await loadPage<WorkOrderRecord, TimeKey>(query, {
        keySchema: timeKeySchema,
        getKey: order => [order.finishedAt ?? "", order.id],
        selectRows: (afterKey, rowLimit) =>
          selectFinishedWorkOrderPage(pool, query, afterKey, rowLimit)
      });
  const lines = isPlanned ? await loadPlannedLines(pool, member.business.id, page.items) : [];
  return {
    ...page,
    items: page.items.map((order, index) => ({
      ...order,
      shortageCount: countShortages(lines[index])
    }))
  };
}

export async function getProductionSummary(
  { pool, clock }: ServerContext,
  { business }: Member,
  locationId: string
): Promise<ProductionSummary> {
  const today = toBusinessDate(business, clock.getNow());
  const dueOrders = await selectDueWorkOrders(pool, locationId, today);
  const dueLines = await loadPlannedLines(pool, business.id, dueOrders);
  return {
    ...(await selectProductionCounts(pool, locationId, toInstant(business, today, "00:00"))),
    dueCount: dueOrders.length,
    shortCount: dueLines.filter(lines => countShortages(lines) > 0).length
  };
}
