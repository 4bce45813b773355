import { apiKeyInputSchema, journalExportInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { listWebhooks } from "../webhooks/webhook_service";
import { createApiKey, listApiKeys, revokeApiKey } from "./api_key_service";
import {
  authenticateFeed,
  connectCalendarFeed,
  disconnectCalendarFeed,
  findCalendarFeed
} from "./calendar_feed_service";
import { integrationsSchema } from "./integration_schemas";
import {
  connectJournalExport,
  disconnectJournalExport,
  findJournalExport,
  sendLastMonthsJournal
} from "./journal_export_service";
import { formatCalendarFeed } from "./calendar_feed_format";

export const integrationRoutes = [
  defineRoute({
    method: "get",
    path: "/calendar-feeds/{feedId}/calendar.ics",
    operationId: "readCalendarFeed",
    summary: "Read a member's calendar as iCalendar",
    access: "linkToken",
    query: z.object({ token: z.string().max(100) }),
    downloadType: "text/calendar",
    getRateLimit: config => ({
      limit: config.DOCUMENT_LINK_REQUESTS_PER_IP_PER_MINUTE,
      windowSeconds: 60
    }),
    async handle({ context, params, query, response }) {
      const member = await authenticateFeed(context, params.feedId, query.token);
      response.type("text/calendar").send(await formatCalendarFeed(context, member));
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/integrations",
    operationId: "getIntegrations",
    summary: "Get each connector's settings and status",
    access: "integrations.manage",
    response: integrationsSchema,
    handle: async ({ context, member }) => ({
      webhooks: await listWebhooks(context.pool, member.business.id),
      apiKeys: await listApiKeys(context, member.business.id),
      calendarFeed: await findCalendarFeed(context, member),
      journalExport: await findJournalExport(context, member.business.id)
    })
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/integrations/api-keys",
    operationId: "createApiKey",
    summary: "Create an API key, which only this response shows",
    access: "integrations.manage",
    body: apiKeyInputSchema,
    response: z.object({ key: z.string() }),
    handle: ({ context, member, body }) => createApiKey(context, member, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/integrations/api-keys/{keyId}",
    operationId: "revokeApiKey",
    summary: "Revoke an API key",
    access: "integrations.manage",
    handle: ({ context, params }) => revokeApiKey(context, params.businessId, params.keyId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/integrations/calendar-feed",
    operationId: "connectCalendarFeed",
    summary: "Publish the caller's calendar at a secret address",
    access: "integrations.manage",
    handle: ({ context, member }) => connectCalendarFeed(context, member)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/integrations/calendar-feed",
    operationId: "disconnectCalendarFeed",
    summary: "Revoke the address of the caller's calendar",
    access: "integrations.manage",
    handle: ({ context, member }) => disconnectCalendarFeed(context, member)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/integrations/journal-export",
    operationId: "connectJournalExport",
    summary: "Mail the journal to an address after each month",
    access: "integrations.manage",
    body: journalExportInputSchema,
    handle: ({ context, member, body }) => connectJournalExport(context, member, body.email)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/integrations/journal-export",
    operationId: "disconnectJournalExport",
    summary: "Stop the monthly journal export",
    access: "integrations.manage",
    handle: ({ context, params }) => disconnectJournalExport(context, params.businessId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/integrations/journal-export/send",
    operationId: "sendLastMonthsJournal",
    summary: "Mail last month's journal now",
    access: "integrations.manage",
    getRateLimit: config => ({
      limit: config.CONNECTOR_TESTS_PER_IP_PER_HOUR,
      windowSeconds: 3600
    }),
    handle: ({ context, member }) => sendLastMonthsJournal(context, member)
  })
];
