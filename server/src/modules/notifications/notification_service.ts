import type { NotificationKind } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { loadTimePage, type Page, type PageQuery } from "../../http/pagination";
import {
  deleteNotifications,
  insertNotifications,
  selectNotifications,
  selectNotificationSettings,
  selectUnreadCount,
  updateKindMuted,
  updateReadAt
} from "./notification_repository";
import type {
  NewNotification,
  Notification,
  NotificationFilter,
  NotificationSettings
} from "./notification_schemas";

export function notifyUsers(
  transaction: Transaction,
  userIds: string[],
  notification: NewNotification
): Promise<void> {
  return insertNotifications(transaction, userIds, notification);
}

/** Removes the notifications of something that has been undone or deleted. */
export function withdrawNotifications(
  transaction: Transaction,
  filter: NotificationFilter
): Promise<void> {
  return deleteNotifications(transaction, filter);
}

export function listNotifications(
  context: ServerContext,
  userId: string,
  query: PageQuery
): Promise<Page<Notification>> {
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectNotifications(context.pool, userId, afterKey, rowLimit)
  );
}

export function getUnreadCount(
  context: ServerContext,
  userId: string
): Promise<{ unreadCount: number }> {
  return selectUnreadCount(context.pool, userId);
}

/** A null `notificationId` marks all of the user's notifications. */
export function markNotificationsRead(
  context: ServerContext,
  userId: string,
  notificationId: string | null
): Promise<void> {
  return updateReadAt(context.pool, userId, notificationId, context.clock.getNow());
}

export function getNotificationSettings(
  context: ServerContext,
  userId: string
): Promise<NotificationSettings> {
  return selectNotificationSettings(context.pool, userId);
}

export function setKindMuted(
  context: ServerContext,
  userId: string,
  kind: NotificationKind,
  isMuted: boolean
): Promise<void> {
  return updateKindMuted(context.pool, userId, kind, isMuted);
}
