import { NOTIFICATION_KINDS, type NotificationKind } from "@tradehall/shared";
import { z } from "zod";

export interface NewNotification {
  kind: NotificationKind;
  businessId: string | null;
  /** The record that the notification opens. */
  subjectId: string;
  /** The user who caused it. Keep their name out of `parameters`, which a purge does not edit. */
  actorUserId?: string;
  parameters: Record<string, string>;
  createdAt: Date;
}

export interface NotificationFilter {
  subjectId: string;
  kinds: NotificationKind[];
  actorUserId?: string;
  userId?: string;
}

export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);

export const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: notificationKindSchema,
    businessId: z.uuid().nullable(),
    businessName: z.string().nullable(),
    subjectId: z.uuid(),
    actorName: z.string().nullable(),
    parameters: z.record(z.string(), z.string()),
    createdAt: z.iso.datetime(),
    isRead: z.boolean()
  })
  .meta({ id: "Notification" });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationSettingsSchema = z.object({ mutedKinds: z.array(notificationKindSchema) });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
