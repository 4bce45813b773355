import {
  idSchema,
  nameSchema,
  removeDuplicateTags,
  type ContactInput,
  type NewContactInput
} from "@tradehall/shared";
import Big from "big.js";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadPage, type Page } from "../../http/pagination";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import {
  insertContact,
  selectContact,
  selectContactPage,
  selectMostUsedTags,
  updateContactArchived,
  updateContactFields
} from "./contact_repository";
import type { Contact, ContactListQuery } from "./contact_schemas";

const MAX_LISTED_TAG_COUNT = 100;

export function findContact(
  database: Database,
  businessId: string,
  contactId: string
): Promise<Contact | null> {
  return selectContact(database, businessId, contactId);
}

/** For a `contactId` in a request body that the business does not have. */
export function createUnknownContactError(contactId: string | null, field: string): ApiError {
  return new ApiError("CONTACT_UNKNOWN", `${field} ${contactId} is not a contact of the business`, {
    field
  });
}

export async function getContact(
  context: ServerContext,
  member: Member,
  contactId: string
): Promise<Contact> {
  const contact = await selectContact(context.pool, member.business.id, contactId);
  return requireRecord(contact, `contactId ${contactId}`);
}

export function listContacts(
  context: ServerContext,
  member: Member,
  query: ContactListQuery
): Promise<Page<Contact>> {
  return loadPage<Contact, [string, string]>(query, {
    keySchema: z.tuple([nameSchema, idSchema]),
    getKey: contact => [contact.name, contact.id],
    selectRows: (afterKey, rowLimit) =>
      selectContactPage(context.pool, member.business.id, query, afterKey, rowLimit)
  });
}

export async function listContactTags(
  context: ServerContext,
  member: Member
): Promise<{ tags: string[] }> {
  return { tags: await selectMostUsedTags(context.pool, member.business.id, MAX_LISTED_TAG_COUNT) };
}

/** A retry with the same `input.id` returns the first result. */
export async function addContact(
  context: ServerContext,
  member: Member,
  input: NewContactInput
): Promise<Contact> {
  const hasDiscount = new Big(input.discountPct ?? 0).gt(0);
  if (input.kind !== "customer" || hasDiscount) assertPermission(member, "contacts.manage");
  const fields = { ...input, tags: removeDuplicateTags(input.tags) };
  await insertContact(context.pool, member.business.id, fields, context.clock.getNow());
  const contact = await selectContact(context.pool, member.business.id, input.id);
  if (!contact) throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another business`);
  return contact;
}

export async function editContact(
  context: ServerContext,
  member: Member,
  contactId: string,
  input: ContactInput
): Promise<Contact> {
  const fields = { ...input, tags: removeDuplicateTags(input.tags) };
  const contact = await updateContactFields(context.pool, member.business.id, contactId, fields);
  return requireRecord(contact, `contactId ${contactId}`);
}

export async function setContactArchived(
  context: ServerContext,
  member: Member,
  contactId: string,
  isArchived: boolean
): Promise<Contact> {
  return requireRecord(
    await updateContactArchived(context.pool, member.business.id, contactId, isArchived),
    `contactId ${contactId}`
  );
}
