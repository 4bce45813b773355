import { executeStatement, toColumns, type Transaction } from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type { NewOperation, NewOperationLine } from "./stock_control_schemas";

/** Returns false if an operation with `operation.id` exists. */
export async function insertOperation(
  transaction: Transaction,
  member: Member,
  operation: NewOperation,
  receivedAt: Date
): Promise<boolean> {
  const { id, kind, locationId, toLocationId, reason, note = "", occurredAt } = operation;
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO stock_operations (business_id, user_id, id, kind, location_id, to_location_id,
       reason, note, occurred_at, received_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT DO NOTHING`,
    [
      member.business.id,
      member.userId,
      id,
      kind,
      locationId,
      toLocationId,
      reason,
      note,
      occurredAt,
      receivedAt
    ]
  );
  return insertedCount === 1;
}

export async function insertOperationLines(
  transaction: Transaction,
  businessId: string,
  operationId: string,
  lines: NewOperationLine[]
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO stock_operation_lines (business_id, operation_id, product_id, qty, delta)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::numeric[], $5::numeric[])`,
    [businessId, operationId, ...toColumns(lines, ["productId", "qty", "delta"])]
  );
}
