import type { NotificationKind } from "@tradehall/shared";
import {
  executeStatement,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type {
  NewNotification,
  Notification,
  NotificationFilter,
  NotificationSettings
} from "./notification_schemas";

// A block hides the other user's personal notifications. Those about a business's work remain.
const UNBLOCKED_CONDITION = `(notification.business_id IS NOT NULL OR NOT EXISTS (
  SELECT 1 FROM blocked_pairs WHERE user_id = $1 AND other_user_id = notification.actor_user_id))`;

/** Skips the users who have muted the kind. */
export async function insertNotifications(
  transaction: Transaction,
  userIds: string[],
  notification: NewNotification
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO notifications (user_id, kind, business_id, subject_id, actor_user_id, parameters, created_at)
     SELECT id, $2, $3, $4, $5, $6, $7 FROM users
     WHERE id = ANY($1) AND NOT EXISTS (
       SELECT 1 FROM muted_notification_kinds WHERE user_id = users.id AND kind = $2)`,
    [
      userIds,
      notification.kind,
      notification.businessId,
      notification.subjectId,
      notification.actorUserId,
      notification.parameters,
      notification.createdAt
    ]
  );
}

export function selectNotifications(
  database: Database,
  userId: string,
  afterKey: [createdAt: string, id: string] | null,
  rowLimit: number
): Promise<Notification[]> {
  return queryRows(
    database,
    `SELECT notification.id, notification.kind, notification.business_id, notification.subject_id,
       notification.parameters, notification.created_at, notification.read_at IS NOT NULL AS is_read,
       business.name AS business_name, actor.name AS actor_name
     FROM notifications notification
     LEFT JOIN businesses business ON business.id = notification.business_id
     LEFT JOIN users actor ON actor.id = notification.actor_user_id
     WHERE notification.user_id = $1 AND ${UNBLOCKED_CONDITION}
       AND ($2::timestamptz IS NULL OR (notification.created_at, notification.id) < ($2, $3::uuid))
     ORDER BY notification.created_at DESC, notification.id DESC
     LIMIT $4`,
    [userId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectUnreadCount(
  database: Database,
  userId: string
): Promise<{ unreadCount: number }> {
  return queryRow(
    database,
    `SELECT count(*)::integer AS unread_count FROM notifications notification
     WHERE user_id = $1 AND read_at IS NULL AND ${UNBLOCKED_CONDITION}`,
    [userId]
  );
}

export async function updateReadAt(
  database: Database,
  userId: string,
  notificationId: string | null,
  readAt: Date
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE notifications SET read_at = $3
     WHERE user_id = $1 AND read_at IS NULL AND ($2::uuid IS NULL OR id = $2)`,
    [userId, notificationId, readAt]
  );
}

export function selectNotificationSettings(
  database: Database,
  userId: string
): Promise<NotificationSettings> {
  return queryRow(
    database,
    "SELECT ARRAY(SELECT kind FROM muted_notification_kinds WHERE user_id = $1) AS muted_kinds",
    [userId]
  );
}

export async function updateKindMuted(
  database: Database,
  userId: string,
  kind: NotificationKind,
  isMuted: boolean
): Promise<void> {
  await executeStatement(
    database,
    isMuted
      ? "INSERT INTO muted_notification_kinds (user_id, kind) VALUES ($1, $2) ON CONFLICT DO NOTHING"
      : "DELETE FROM muted_notification_kinds WHERE user_id = $1 AND kind = $2",
    [userId, kind]
  );
}

export async function deleteNotifications(
  transaction: Transaction,
  filter: NotificationFilter
): Promise<void> {
  await executeStatement(
    transaction,
    `DELETE FROM notifications
     WHERE subject_id = $1 AND kind = ANY($2)
       AND ($3::uuid IS NULL OR actor_user_id = $3) AND ($4::uuid IS NULL OR user_id = $4)`,
    [filter.subjectId, filter.kinds, filter.actorUserId, filter.userId]
  );
}
