import type { Transaction } from "../../db/query";
import { insertNotifications } from "./notification_repository";
import type { NewNotification } from "./notification_schemas";

export function notifyUsers(
  transaction: Transaction,
  userIds: string[],
  notification: NewNotification
): Promise<void> {
  return insertNotifications(transaction, userIds, notification);
}
