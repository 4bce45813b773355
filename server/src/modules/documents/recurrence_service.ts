import { randomUUID } from "node:crypto";
import { hasPermission, type RecurrenceFrequency } from "@tradehall/shared";
import { add, type Duration } from "date-fns";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import { findMember, hasLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { assertActive, lockDocument, lockMemberDocument, runOperation } from "./document_access";
import { shiftDate } from "./document_dates";
import { toBusinessDate } from "../businesses/business_time";
import { buildCopyInput, createDocument, issueDraft } from "./draft_service";
import {
  deleteRecurrence,
  selectDueRecurrences,
  upsertRecurrence,
  type Recurrence
} from "./recurrence_repository";
import { assertNoRetention } from "./retention_rules";

const GET_DURATION: Record<RecurrenceFrequency, (count: number) => Duration> = {
  weekly: count => ({ weeks: count }),
  monthly: count => ({ months: count }),
  quarterly: count => ({ months: count * 3 }),
  yearly: count => ({ years: count })
};

/** Counts from `firstDate`, so that the 31st returns after a shorter month. */
function findNextDate(
  firstDate: string,
  frequency: RecurrenceFrequency,
  afterDate: string
): string {
  for (let count = 1; ; count += 1) {
    const date = shiftDate(firstDate, start => add(start, GET_DURATION[frequency](count)));
    if (date > afterDate) return date;
  }
}

/** A null `frequency` stops the repeats. */
export function setRecurrence(
  context: ServerContext,
  member: Member,
  documentId: string,
  frequency: RecurrenceFrequency | null
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const { business, userId } = member;
    const invoice = await lockMemberDocument(operation, { side: "sales", id: documentId });
    if (!frequency) return deleteRecurrence(transaction, documentId);
    assertActive(invoice);
    assertNoRetention(invoice);
    if (invoice.kind !== "invoice" || invoice.isOpeningBalance) {
      throw new ApiError(
        "VALIDATION_FAILED",
        `documentId ${documentId} is not an invoice that can repeat`
      );
    }
    const nextDate = findNextDate(invoice.issueDate, frequency, toBusinessDate(business, now));
    await upsertRecurrence(transaction, {
      businessId: business.id,
      documentId,
      userId,
      frequency,
      nextDate
    });
  });
}

/** Returns the id of a new draft at one of the member's locations, and otherwise null. */
function createOccurrence(
  context: ServerContext,
  member: Member,
  due: Recurrence
): Promise<string | null> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const original = await lockDocument(transaction, member.business, due.documentId, now);
    if (original.recurrence?.nextDate !== due.nextDate) return null;
    const id = randomUUID();
    await createDocument(operation, {
      ...buildCopyInput(original, id),
      issueDate: due.nextDate,
      shouldIssue: false
    });
    const nextDate = findNextDate(original.issueDate, due.frequency, due.nextDate);
    await upsertRecurrence(transaction, { ...due, nextDate });
    return hasLocationAccess(member, original.locationId) ? id : null;
  });
}

async function issueOccurrence(context: ServerContext, due: Recurrence): Promise<void> {
  const member = await findMember(context.pool, due.businessId, due.userId);
  if (!member?.business.activeModules.includes("sales")) return;
  const id = await createOccurrence(context, member, due);
  if (id && member.status === "active" && hasPermission(member, "sales.manage")) {
    await issueDraft(context, member, { side: "sales", id }, 1);
  }
}

/**
 * Creates the next occurrence of each due invoice. It stays a draft if stock is short, or if the
 * member who set up the recurrence may no longer issue it.
 */
export async function issueRecurringInvoices(context: ServerContext): Promise<void> {
  for (const due of await selectDueRecurrences(context.pool, context.clock.getNow())) {
    try {
      await issueOccurrence(context, due);
    } catch (error) {
      const level = error instanceof ApiError ? "warn" : "error";
      context.logger[level](
        { err: error, documentId: due.documentId },
        "recurring invoice was not issued"
      );
    }
  }
}
