import type { DiningTableInput, OptionGroupInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { DiningTable, OptionGroup } from "./open_order_schemas";

/** Shorter names come first, so that "Table 2" precedes "Table 10". */
export function selectTables(database: Database, locationId: string): Promise<DiningTable[]> {
  return queryRows(
    database,
    `SELECT id, name, area, seat_count FROM dining_tables WHERE location_id = $1 AND NOT is_archived
     ORDER BY lower(area), length(name), lower(name)`,
    [locationId]
  );
}

/** The lock serialises everything that seats an order at the table or archives it. */
export function selectTableForUpdate(
  transaction: Transaction,
  businessId: string,
  tableId: string
): Promise<{ name: string; locationId: string } | null> {
  return queryOptionalRow(
    transaction,
    `SELECT name, location_id FROM dining_tables
     WHERE business_id = $1 AND id = $2 AND NOT is_archived FOR NO KEY UPDATE`,
    [businessId, tableId]
  );
}

/** Returns false if `tableId` belongs to another location. */
export async function upsertTable(
  transaction: Transaction,
  businessId: string,
  tableId: string,
  { locationId, name, area, seatCount }: DiningTableInput
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO dining_tables (business_id, id, location_id, name, area, seat_count)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET name = $4, area = $5, seat_count = $6
     WHERE dining_tables.location_id = $3`,
    [businessId, tableId, locationId, name, area, seatCount]
  );
  return rowCount === 1;
}

export async function markTableArchived(transaction: Transaction, tableId: string): Promise<void> {
  await executeStatement(transaction, "UPDATE dining_tables SET is_archived = true WHERE id = $1", [
    tableId
  ]);
}

export function selectOptionGroups(database: Database, businessId: string): Promise<OptionGroup[]> {
  return queryRows(
    database,
    `SELECT id, name, is_required, allows_multiple, options,
       ARRAY(SELECT product_id FROM option_group_products WHERE group_id = option_groups.id) AS product_ids
     FROM option_groups WHERE business_id = $1 ORDER BY is_required DESC, lower(name), id`,
    [businessId]
  );
}

/** Returns false if `groupId` belongs to another business. */
export async function upsertOptionGroup(
  transaction: Transaction,
  businessId: string,
  groupId: string,
  group: OptionGroupInput
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO option_groups (business_id, id, name, is_required, allows_multiple, options)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET name = $3, is_required = $4, allows_multiple = $5, options = $6
     WHERE option_groups.business_id = $1`,
    [
      businessId,
      groupId,
      group.name,
      group.isRequired,
      group.allowsMultiple,
      JSON.stringify(group.options)
    ]
  );
  return rowCount === 1;
}

export async function replaceGroupProducts(
  transaction: Transaction,
  businessId: string,
  groupId: string,
  productIds: string[]
): Promise<void> {
  await executeStatement(transaction, "DELETE FROM option_group_products WHERE group_id = $1", [
    groupId
  ]);
  await executeStatement(
    transaction,
    `INSERT INTO option_group_products (business_id, group_id, product_id)
     SELECT $1, $2, unnest($3::uuid[]) ON CONFLICT DO NOTHING`,
    [businessId, groupId, productIds]
  );
}

export async function deleteOptionGroup(
  database: Database,
  businessId: string,
  groupId: string
): Promise<void> {
  await executeStatement(database, "DELETE FROM option_groups WHERE business_id = $1 AND id = $2", [
    businessId,
    groupId
  ]);
}
