import { z } from "zod";
import { permissionSchema } from "../businesses/business_schemas";
import { webhookSchema } from "../webhooks/webhook_schemas";

export const apiKeySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    keySuffix: z.string(),
    permissions: z.array(permissionSchema),
    lastUsedAt: z.iso.datetime().nullable(),
    isWorking: z
      .boolean()
      .describe("False once the member who created it may no longer manage integrations.")
  })
  .meta({ id: "ApiKey" });
export type ApiKey = z.infer<typeof apiKeySchema>;
export type ApiKeyRecord = Omit<ApiKey, "isWorking"> & { businessId: string; userId: string };

export const calendarFeedSchema = z.object({
  url: z.string(),
  lastReadAt: z.iso.datetime().nullable()
});
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;

export const journalExportSchema = z.object({
  email: z.string(),
  nextMonth: z.iso.date().describe("The first day of the next month to send, once it has ended."),
  lastSentAt: z.iso.datetime().nullable(),
  isFailing: z.boolean()
});
export type JournalExport = z.infer<typeof journalExportSchema>;

export const integrationsSchema = z
  .object({
    webhooks: z.array(webhookSchema),
    apiKeys: z.array(apiKeySchema),
    calendarFeed: calendarFeedSchema.nullable().describe("The caller's own."),
    journalExport: journalExportSchema.nullable()
  })
  .meta({ id: "Integrations" });
