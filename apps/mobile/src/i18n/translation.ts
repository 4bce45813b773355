import type { NotificationKind } from "@tradehall/shared";
import type { RequestErrorCode } from "../services/api/requestError";
import type * as en from "./locales/en";

/** One language's JSON files. English defines the keys, so a language that lacks one does not compile. */
export type TranslationFiles = typeof en;

export type Translation = TranslationFiles & {
  errors: Record<RequestErrorCode, string>;
  notifications: { kinds: Record<NotificationKind, { text: string; label: string }> };
};

/** Merges the error codes and notification kinds that each feature translates in its own file. */
export function buildTranslation(files: TranslationFiles): Translation {
  return {
    ...files,
    errors: {
      ...files.accounts.errors,
      ...files.agreements.errors,
      ...files.attendanceRegisters.errors,
      ...files.auth.errors,
      ...files.billsOfMaterials.errors,
      ...files.bookings.errors,
      ...files.business.errors,
      ...files.calendar.errors,
      ...files.calls.errors,
      ...files.chat.errors,
      ...files.common.errors,
      ...files.contacts.errors,
      ...files.crm.errors,
      ...files.deliveryRuns.errors,
      ...files.documents.errors,
      ...files.forms.errors,
      ...files.hr.errors,
      ...files.imports.errors,
      ...files.integrations.errors,
      ...files.inventory.errors,
      ...files.jobs.errors,
      ...files.marketplace.errors,
      ...files.media.errors,
      ...files.openOrders.errors,
      ...files.pos.errors,
      ...files.products.errors,
      ...files.progressBilling.errors,
      ...files.projects.errors,
      ...files.purchases.errors,
      ...files.social.errors,
      ...files.sourcing.errors
    },
    notifications: {
      ...files.notifications,
      kinds: {
        ...files.notifications.kinds,
        ...files.agreements.notificationKinds,
        ...files.calendar.notificationKinds,
        ...files.calls.notificationKinds,
        ...files.chat.notificationKinds,
        ...files.crm.notificationKinds,
        ...files.deliveryRuns.notificationKinds,
        ...files.forms.notificationKinds,
        ...files.hr.notificationKinds,
        ...files.jobs.notificationKinds,
        ...files.marketplace.notificationKinds,
        ...files.projects.notificationKinds,
        ...files.social.notificationKinds,
        ...files.sourcing.notificationKinds
      }
    }
  };
}
