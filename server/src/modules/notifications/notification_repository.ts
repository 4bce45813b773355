import { executeStatement, type Transaction } from "../../db/query";
import type { NewNotification } from "./notification_schemas";

export async function insertNotifications(
  transaction: Transaction,
  userIds: string[],
  notification: NewNotification
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO notifications (user_id, kind, business_id, subject_id, parameters, created_at)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5, $6`,
    [
      userIds,
      notification.kind,
      notification.businessId,
      notification.subjectId,
      notification.parameters,
      notification.createdAt
    ]
  );
}
