import { idSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import {
  notificationKindSchema,
  notificationSchema,
  notificationSettingsSchema
} from "./notification_schemas";
import {
  getNotificationSettings,
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
  setKindMuted
} from "./notification_service";

export const notificationRoutes = [
  defineRoute({
    method: "get",
    path: "/me/notifications",
    operationId: "listNotifications",
    summary: "List the signed-in user's notifications, newest first",
    access: "signedIn",
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ context, caller, query }) => listNotifications(context, caller.userId, query)
  }),
  defineRoute({
    method: "get",
    path: "/me/notifications/unread-count",
    operationId: "getUnreadNotificationCount",
    summary: "Count unread notifications",
    access: "signedIn",
    response: z.object({ unreadCount: z.int() }),
    handle: ({ context, caller }) => getUnreadCount(context, caller.userId)
  }),
  defineRoute({
    method: "post",
    path: "/me/notifications/read",
    operationId: "markNotificationsRead",
    summary: "Mark one notification, or all, as read",
    access: "signedIn",
    body: z.object({ notificationId: idSchema.nullable().describe("Null marks all.") }),
    handle: ({ context, caller, body }) =>
      markNotificationsRead(context, caller.userId, body.notificationId)
  }),
  defineRoute({
    method: "get",
    path: "/me/notification-settings",
    operationId: "getNotificationSettings",
    summary: "Get the muted notification kinds",
    access: "signedIn",
    response: notificationSettingsSchema,
    handle: ({ context, caller }) => getNotificationSettings(context, caller.userId)
  }),
  defineRoute({
    method: "put",
    path: "/me/notification-settings/{kind}",
    operationId: "setNotificationKindMuted",
    summary: "Mute or unmute a notification kind",
    access: "signedIn",
    params: z.object({ kind: notificationKindSchema }),
    body: z.object({ isMuted: z.boolean() }),
    handle: ({ context, caller, params, body }) =>
      setKindMuted(context, caller.userId, params.kind, body.isMuted)
  })
];
