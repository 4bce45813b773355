import { contactInputSchema, newContactInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { contactListQuerySchema, contactSchema } from "./contact_schemas";
import {
  addContact,
  editContact,
  getContact,
  listContacts,
  listContactTags,
  setContactArchived
} from "./contact_service";

export const contactRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/contacts",
    operationId: "listContacts",
    summary: "List contacts, or search them by name, email or phone",
    access: "contacts.view",
    query: contactListQuerySchema,
    response: createPageSchema(contactSchema),
    handle: ({ context, member, query }) => listContacts(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/contact-tags",
    operationId: "listContactTags",
    summary: "List the 100 most used contact tags",
    access: "contacts.view",
    response: z.object({ tags: z.array(z.string()) }),
    handle: ({ context, member }) => listContactTags(context, member)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/contacts",
    operationId: "addContact",
    summary:
      "Add a contact; a supplier, a partner or a standing discount also needs contacts.manage",
    access: "contacts.create",
    body: newContactInputSchema,
    response: contactSchema,
    handle: ({ context, member, body }) => addContact(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/contacts/{contactId}",
    operationId: "getContact",
    summary: "Get a contact",
    access: "contacts.view",
    response: contactSchema,
    handle: ({ context, member, params }) => getContact(context, member, params.contactId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/contacts/{contactId}",
    operationId: "editContact",
    summary: "Edit a contact",
    access: "contacts.manage",
    body: contactInputSchema,
    response: contactSchema,
    handle: ({ context, member, params, body }) =>
      editContact(context, member, params.contactId, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/contacts/{contactId}/archived",
    operationId: "setContactArchived",
    summary: "Archive or restore a contact",
    access: "contacts.manage",
    body: z.object({ isArchived: z.boolean() }),
    response: contactSchema,
    handle: ({ context, member, params, body }) =>
      setContactArchived(context, member, params.contactId, body.isArchived)
  })
];
