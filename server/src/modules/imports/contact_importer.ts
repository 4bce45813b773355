import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import {
  CONTACT_KINDS,
  contactInputSchema,
  removeDuplicateTags,
  type ContactInput,
  type ContactKind,
  type ImportField,
  type NewContactInput
} from "@tradehall/shared";
import type { Database } from "../../db/query";
import { listAllContacts, saveContacts } from "../contacts/contact_bulk_service";
import {
  addToGroup,
  assertNotDuplicate,
  planRows,
  requireValue,
  writeInBatches,
  type Importer,
  type ImportInput,
  type ImportPlan
} from "./importer";
import type { RowReader } from "./row_reader";

const { shape } = contactInputSchema;
// Google Contacts puts several values in one cell, and labels every contact "* myContacts".
const MULTI_VALUE_SEPARATOR = " ::: ";
const SYSTEM_LABEL_PATTERN = /^\*|^my contacts$/i;

type ContactRow = Omit<ContactInput, "kind"> & { kind?: ContactKind };

function readContactRow(reader: RowReader): ContactRow {
  const readFirstValue = (field: ImportField): string =>
    reader.readText(field).split(MULTI_VALUE_SEPARATOR)[0] ?? "";
  const joinFields = (fields: ImportField[], separator: string): string =>
    fields.map(readFirstValue).filter(Boolean).join(separator);

  const email = reader.validateField("email", shape.email, readFirstValue("email"));
  const phone = reader.validateField("phone", shape.phone, readFirstValue("phone"));
  const name =
    reader.readText("name") ||
    joinFields(["firstName", "middleName", "lastName"], " ") ||
    reader.readText("company") ||
    email ||
    phone;
  const tags = reader
    .readText("tags")
    .split(/:::|[,;]/)
    .map(tag => tag.trim())
    .filter(tag => tag && !SYSTEM_LABEL_PATTERN.test(tag));
  return {
    name: reader.validateField("name", shape.name, requireValue("name", name)),
    kind: CONTACT_KINDS.find(kind => kind === reader.readText("kind").toLowerCase()),
    email,
    phone,
    address: reader.validateField(
      "address",
      shape.address,
      joinFields(["address", "city", "postcode"], ", ")
    ),
    taxNumber: reader.validateField("taxNumber", shape.taxNumber, reader.readText("taxNumber")),
    tags: reader.validateField("tags", shape.tags, tags)
  };
}

/** Of two contacts with one name, the email address decides, or else the phone number. */
function isSamePerson(contact: ContactInput, row: ContactRow): boolean {
  if (contact.email && row.email) return contact.email === row.email;
  const [contactDigits, rowDigits] = [contact.phone, row.phone].map(phone =>
    phone.replace(/\D/g, "")
  );
  return !contactDigits || !rowDigits || contactDigits === rowDigits;
}

/** An empty cell keeps the contact's value, and tags are added to its own. */
function mergeRow(reader: RowReader, contact: NewContactInput, row: ContactRow): NewContactInput {
  return {
    ...contact,
    kind: row.kind ?? contact.kind,
    email: row.email || contact.email,
    phone: row.phone || contact.phone,
    address: row.address || contact.address,
    taxNumber: row.taxNumber || contact.taxNumber,
    tags: reader.validateField(
      "tags",
      shape.tags,
      removeDuplicateTags([...contact.tags, ...row.tags])
    )
  };
}

async function createPlan(database: Database, input: ImportInput): Promise<ImportPlan> {
  const businessId = input.member.business.id;
  const byName = new Map<string, NewContactInput[]>();
  for (const contact of await listAllContacts(database, businessId))
    addToGroup(byName, contact.name.toLowerCase(), contact);
  const rowNumbersById = new Map<string, number>();
  const contacts: NewContactInput[] = [];

  const rows = planRows(input, (reader, rowNumber) => {
    const row = readContactRow(reader);
    const candidates =
      byName.get(row.name.toLowerCase())?.filter(contact => isSamePerson(contact, row)) ?? [];
    const match = candidates.find(contact => !rowNumbersById.has(contact.id)) ?? candidates[0];
    assertNotDuplicate(match && rowNumbersById.get(match.id));
    const contact = mergeRow(
      reader,
      match ?? { ...row, id: randomUUID(), kind: input.settings.contactKind },
      row
    );
    rowNumbersById.set(contact.id, rowNumber);
    if (!match) addToGroup(byName, row.name.toLowerCase(), contact);

    const summary = { name: contact.name, detail: contact.email || contact.phone };
    if (isDeepStrictEqual(match, contact)) return { ...summary, action: "unchanged" };
    contacts.push(contact);
    return { ...summary, action: match ? "update" : "create" };
  });

  return {
    rows,
    apply: (transaction, now, onProgress) =>
      writeInBatches(
        contacts,
        batch => saveContacts(transaction, businessId, batch, now),
        onProgress
      )
  };
}

export const contactImporter: Importer = { permission: "contacts.manage", createPlan };
