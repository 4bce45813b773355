import {
  convertQuantity,
  COST_DECIMALS,
  hasPermission,
  idSchema,
  listConvertibleUnits,
  nameSchema,
  type BillOfMaterialsInput
} from "@tradehall/shared";
import Big from "big.js";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { acquireTransactionLock, runInSnapshot, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadPage, type Page } from "../../http/pagination";
import type { Member } from "../businesses/business_schemas";
import { createProductLookup, lockProducts } from "../products/product_service";
import { createCostRollUp, type CostRollUp } from "./bill_cost";
import type { BillGraph, BillNode } from "./bill_graph";
import { selectBillNodes } from "./bill_graph_repository";
import {
  deleteBill,
  insertBill,
  selectAncestorIds,
  selectBill,
  selectBillPage
} from "./bill_repository";
import type { Bill, BillListQuery, BillSummary } from "./bill_schemas";
import { hasPlannedWorkOrders } from "./work_order_repository";

/** Serialises changes to the business's bills, so that two edits cannot form a cycle together. */
export function lockBills(transaction: Transaction, businessId: string): Promise<void> {
  return acquireTransactionLock(transaction, `billsOfMaterials:${businessId}`);
}

export async function loadBillGraph(
  database: Database,
  businessId: string,
  productIds: string[]
): Promise<BillGraph> {
  const nodes = await selectBillNodes(database, businessId, productIds);
  return { getNode: createProductLookup(businessId, nodes) };
}

export function getVisibleCost(member: Member, cost: Big.BigSource): string | undefined {
  return hasPermission(member, "products.viewCost")
    ? new Big(cost).round(COST_DECIMALS).toFixed()
    : undefined;
}

function toBillSummary(member: Member, node: BillNode, costs: CostRollUp): BillSummary {
  const bill = requireRecord(node.bill, `bill of productId ${node.id}`);
  return {
    ...node,
    productId: node.id,
    stockUnit: node.unit,
    yieldQty: bill.yieldQty,
    componentCount: bill.components.length,
    unitCost: getVisibleCost(member, costs.getBillCost(node.id))
  };
}

export function listBills(
  { pool }: ServerContext,
  member: Member,
  query: BillListQuery
): Promise<Page<BillSummary>> {
  const businessId = member.business.id;
  return runInSnapshot(pool, async transaction => {
    const page = await loadPage<{ id: string; name: string }, [string, string]>(query, {
      keySchema: z.tuple([nameSchema, idSchema]),
      getKey: product => [product.name, product.id],
      selectRows: (afterKey, rowLimit) =>
        selectBillPage(transaction, businessId, query, afterKey, rowLimit)
    });
    const productIds = page.items.map(product => product.id);
    const graph = await loadBillGraph(transaction, businessId, productIds);
    const costs = createCostRollUp(graph);
    return {
      ...page,
      items: productIds.map(id => toBillSummary(member, graph.getNode(id), costs))
    };
  });
}

export async function getBill(
  { pool }: ServerContext,
  member: Member,
  productId: string
): Promise<Bill> {
  const { id: businessId, pricesIncludeTax } = member.business;
  const { note } = requireRecord(
    await selectBill(pool, businessId, productId),
    `bill of productId ${productId}`
  );
  const graph = await loadBillGraph(pool, businessId, [productId]);
  const costs = createCostRollUp(graph);
  const product = graph.getNode(productId);
  const summary = toBillSummary(member, product, costs);
  const taxFactor = pricesIncludeTax ? new Big(product.taxRate).plus(1) : 1;
  return {
    ...summary,
    note,
    batchCost: getVisibleCost(member, costs.getBillCost(productId).times(summary.yieldQty)),
    netPrice: new Big(product.price).div(taxFactor).round(COST_DECIMALS).toFixed(),
    components: (product.bill?.components ?? []).map(component => {
      const node = graph.getNode(component.productId);
      const stockQty = convertQuantity(component.qty, component.unit, node.unit);
      return {
        ...node,
        ...component,
        stockUnit: node.unit,
        hasBill: node.bill !== null,
        cost: getVisibleCost(member, costs.getComponentCost(node.id).times(stockQty))
      };
    })
  };
}

/** Creates or replaces the product's bill. */
export async function saveBill(
  context: ServerContext,
  member: Member,
  productId: string,
  input: BillOfMaterialsInput
): Promise<Bill> {
  const businessId = member.business.id;
  await runInTransaction(context.pool, async transaction => {
    await lockBills(transaction, businessId);
    const componentIds = input.components.map(component => component.productId);
    const products = await lockProducts(transaction, businessId, [productId, ...componentIds]);
    const ancestorIds = await selectAncestorIds(transaction, products.getProduct(productId).id);
    input.components.forEach((component, index) => {
      const { id, name, unit } = products.getProduct(component.productId);
      if (ancestorIds.includes(id)) {
        throw new ApiError(
          "BILL_CONTAINS_ITSELF",
          `component productId ${id} is or contains productId ${productId}`,
          { field: `components.${index}.qty`, parameters: { name } }
        );
      }
      if (!listConvertibleUnits(unit).includes(component.unit)) {
        throw new ApiError(
          "BILL_UNIT_MISMATCH",
          `unit ${component.unit} does not convert to unit ${unit} of productId ${id}`,
          { field: `components.${index}.qty`, parameters: { name } }
        );
      }
    });
    await deleteBill(transaction, businessId, productId);
    await insertBill(transaction, businessId, productId, input);
  });
  return getBill(context, member, productId);
}

/** A repeat changes nothing. */
export function removeBill(
  { pool }: ServerContext,
  member: Member,
  productId: string
): Promise<void> {
  const businessId = member.business.id;
  return runInTransaction(pool, async transaction => {
    await lockBills(transaction, businessId);
    if (await hasPlannedWorkOrders(transaction, businessId, productId))
      throw new ApiError("BILL_HAS_WORK_ORDERS", `productId ${productId} has planned work orders`);
    await deleteBill(transaction, businessId, productId);
  });
}
