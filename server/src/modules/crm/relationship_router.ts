import { connectionContactInputSchema, contactActivityInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { contactSchema } from "../contacts/contact_schemas";
import {
  addActivity,
  deleteActivity,
  listFollowUps,
  setFollowUpCompleted
} from "./activity_service";
import { linkConnection } from "./connection_contact_service";
import { followUpSchema, timelineEntrySchema, timelineQuerySchema } from "./crm_schemas";
import { listTimeline } from "./timeline_service";

export const relationshipRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/contacts/{contactId}/timeline",
    operationId: "listContactTimeline",
    summary: "List a contact's sales, documents, payments, leads, chats and activities",
    access: "contacts.view",
    query: timelineQuerySchema,
    response: createPageSchema(timelineEntrySchema),
    handle: ({ context, member, params, query }) =>
      listTimeline(context, member, params.contactId, query)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/contact-links",
    operationId: "linkConnection",
    summary: "Add one of the member's connections as a contact, or link a contact to them",
    access: "contacts.manage",
    body: connectionContactInputSchema,
    response: contactSchema,
    handle: ({ context, member, body }) => linkConnection(context, member, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/contact-activities",
    operationId: "addContactActivity",
    summary: "Record a note, call or meeting, or plan a follow-up",
    access: "crm.manage",
    body: contactActivityInputSchema,
    handle: ({ context, member, body }) => addActivity(context, member, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/contact-activities/{activityId}/completed",
    operationId: "setFollowUpCompleted",
    summary: "Complete or reopen a follow-up",
    access: "crm.manage",
    body: z.object({ isCompleted: z.boolean() }),
    handle: ({ context, member, params, body }) =>
      setFollowUpCompleted(context, member, params.activityId, body.isCompleted)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/contact-activities/{activityId}",
    operationId: "deleteContactActivity",
    summary: "Delete an activity that a member wrote",
    access: "crm.manage",
    handle: ({ context, member, params }) => deleteActivity(context, member, params.activityId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/follow-ups",
    operationId: "listFollowUps",
    summary: "List the open follow-ups, the earliest first",
    access: "crm.manage",
    query: pageQuerySchema,
    response: createPageSchema(followUpSchema),
    handle: ({ context, member, query }) => listFollowUps(context, member, query)
  })
];
