import type { NotificationKind } from "@tradehall/shared";

export interface NewNotification {
  kind: NotificationKind;
  businessId: string | null;
  /** The record that the notification opens. */
  subjectId: string;
  parameters: Record<string, string>;
  createdAt: Date;
}
