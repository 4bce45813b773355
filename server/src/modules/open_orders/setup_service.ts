import {
  MAX_DINING_TABLE_COUNT,
  MAX_OPTION_GROUP_COUNT,
  type DiningTableInput,
  type OptionGroupInput
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { isConstraintViolation } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { assertLocationAccess, assertModuleActive } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { lockProducts } from "../products/product_service";
import type { DiningTable, OptionGroup } from "./open_order_schemas";
import { assertWithinLimit } from "./order_access";
import { selectTableOrder } from "./order_read_repository";
import {
  deleteOptionGroup,
  markTableArchived,
  replaceGroupProducts,
  selectOptionGroups,
  selectTableForUpdate,
  selectTables,
  upsertOptionGroup,
  upsertTable
} from "./setup_repository";

export function listTables({ pool }: ServerContext, locationId: string): Promise<DiningTable[]> {
  return selectTables(pool, locationId);
}

export async function saveTable(
  { pool }: ServerContext,
  { business }: Member,
  tableId: string,
  input: DiningTableInput
): Promise<void> {
  try {
    await runInTransaction(pool, async transaction => {
      if (!(await upsertTable(transaction, business.id, tableId, input)))
        throw new ApiError("ID_CONFLICT", `tableId ${tableId} belongs to another location`);
      const tables = await selectTables(transaction, input.locationId);
      assertWithinLimit("tableCount", tables.length, MAX_DINING_TABLE_COUNT);
    });
  } catch (error) {
    if (!isConstraintViolation(error, "dining_tables_name_key")) throw error;
    throw new ApiError("DUPLICATE_TABLE_NAME", `name ${input.name} belongs to another table`, {
      field: "name"
    });
  }
}

export function archiveTable(
  { pool }: ServerContext,
  member: Member,
  tableId: string
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const table = requireRecord(
      await selectTableForUpdate(transaction, member.business.id, tableId),
      `tableId ${tableId}`
    );
    assertLocationAccess(member, table.locationId);
    if (await selectTableOrder(transaction, tableId))
      throw new ApiError("TABLE_OCCUPIED", `tableId ${tableId} has an open order`);
    await markTableArchived(transaction, tableId);
  });
}

export function listOptionGroups({ pool }: ServerContext, member: Member): Promise<OptionGroup[]> {
  assertModuleActive(member, "openOrders");
  return selectOptionGroups(pool, member.business.id);
}

export function saveOptionGroup(
  { pool }: ServerContext,
  { business }: Member,
  groupId: string,
  input: OptionGroupInput
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    if (!(await upsertOptionGroup(transaction, business.id, groupId, input)))
      throw new ApiError("ID_CONFLICT", `groupId ${groupId} belongs to another business`);
    const products = await lockProducts(transaction, business.id, input.productIds);
    const productIds = input.productIds.map(productId => products.getProduct(productId).id);
    await replaceGroupProducts(transaction, business.id, groupId, productIds);
    const groups = await selectOptionGroups(transaction, business.id);
    assertWithinLimit("groupCount", groups.length, MAX_OPTION_GROUP_COUNT);
  });
}

/** Items that were ordered with its options keep their names and prices. */
export function removeOptionGroup(
  { pool }: ServerContext,
  member: Member,
  groupId: string
): Promise<void> {
  return deleteOptionGroup(pool, member.business.id, groupId);
}
