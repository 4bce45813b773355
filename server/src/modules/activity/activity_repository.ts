import { executeStatement, type Transaction } from "../../db/query";
import type { NewActivity } from "./activity_schemas";

export async function insertActivityEntry(
  transaction: Transaction,
  businessId: string,
  userId: string,
  activity: NewActivity
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO activity_entries (business_id, user_id, location_id, kind, subject_id, parameters, occurred_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      businessId,
      userId,
      activity.locationId,
      activity.kind,
      activity.subjectId,
      activity.parameters,
      activity.occurredAt
    ]
  );
}
