import { toAmountString } from "@tradehall/shared";
import Big from "big.js";
import { startOfMonth, subMonths } from "date-fns";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { formatCsv, formatTerm } from "../../http/csv";
import { createLocalizer } from "../../i18n/localizer";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate } from "../businesses/business_time";
import { shiftDate } from "../documents/document_dates";
import { assertWithinAccess } from "./integration_access";
import type { JournalExport } from "./integration_schemas";
import {
  deleteExport,
  insertExportedEntries,
  lockDueExport,
  selectDueExports,
  selectExport,
  selectJournalRows,
  selectMonthEntryIds,
  updateNextMonth,
  updateOutcome,
  upsertExport,
  type ExportRecord,
  type JournalRow
} from "./journal_export_repository";

const CSV_FIELDS = [
  "Date",
  "Entry",
  "Source",
  "Reference",
  "Location",
  "Account",
  "Debit",
  "Credit",
  "Currency"
];

function toCsvRow(row: JournalRow, currency: string): (string | null)[] {
  const amount = new Big(row.amount);
  const size = toAmountString(amount.abs(), currency);
  const source = row.sourceKind === "sale" ? "Till sales" : formatTerm(row.sourceKind);
  const account = row.accountName ?? formatTerm(row.accountKey);
  return [
    row.date,
    row.entryId,
    source,
    row.reference,
    row.locationName,
    account,
    amount.gt(0) ? size : null,
    amount.lt(0) ? size : null,
    currency
  ];
}

async function mailJournal(
  database: Database,
  context: ServerContext,
  record: ExportRecord,
  month: string,
  entryIds: string[]
): Promise<void> {
  const rows = await selectJournalRows(database, record, entryIds);
  const { t, formatMonth } = createLocalizer(record);
  const values = { month: formatMonth(month), name: record.businessName };
  const hasLateEntries = rows.some(row => row.date < month);
  await context.mailer.sendMail({
    to: record.email,
    subject: t("journalMail.subject", values).replace(/\s+/g, " "),
    text: [t("journalMail.text", values), hasLateEntries && t("journalMail.lateEntries")]
      .filter(Boolean)
      .join(" "),
    attachments: [
      {
        filename: `journal-${month.slice(0, 7)}.csv`,
        contentType: "text/csv",
        content: Buffer.from(
          formatCsv(
            CSV_FIELDS,
            rows.map(row => toCsvRow(row, record.currency))
          )
        )
      }
    ]
  });
  await updateOutcome(database, record.businessId, context.clock.getNow());
}

async function recordFailure(
  context: ServerContext,
  businessId: string,
  error: unknown
): Promise<void> {
  context.logger.error({ err: error, businessId }, "journal export failed");
  await updateOutcome(context.pool, businessId, null);
}

function getCurrentMonth(context: ServerContext, member: Member): string {
  return shiftDate(toBusinessDate(member.business, context.clock.getNow()), startOfMonth);
}

function assertReadsJournal(member: Member): void {
  assertWithinAccess(member, { permissions: ["reports.view"], locationIds: null });
}

export function findJournalExport(
  context: ServerContext,
  businessId: string
): Promise<JournalExport | null> {
  return selectExport(context.pool, businessId);
}

export function connectJournalExport(
  context: ServerContext,
  member: Member,
  email: string
): Promise<void> {
  assertReadsJournal(member);
  return upsertExport(context.pool, member.business.id, email, getCurrentMonth(context, member));
}

export function disconnectJournalExport(context: ServerContext, businessId: string): Promise<void> {
  return deleteExport(context.pool, businessId);
}

/** Sends an extra copy, and leaves the monthly export where it is. */
export async function sendLastMonthsJournal(context: ServerContext, member: Member): Promise<void> {
  assertReadsJournal(member);
  const businessId = member.business.id;
  const record = requireRecord(
    await selectExport(context.pool, businessId),
    `journal export of businessId ${businessId}`
  );
  const month = shiftDate(getCurrentMonth(context, member), date => subMonths(date, 1));
  const entryIds = await selectMonthEntryIds(context.pool, record, month);
  await mailJournal(context.pool, context, record, month, entryIds).catch(
    async (error: unknown) => {
      await recordFailure(context, businessId, error);
      throw new ApiError("JOURNAL_EXPORT_FAILED", `the journal for ${month} could not be mailed`);
    }
  );
}

/** Each run sends one month for each business, so months missed during an outage follow in order. */
export async function sendDueJournals(context: ServerContext): Promise<void> {
  const now = context.clock.getNow();
  for (const { businessId } of await selectDueExports(context.pool, now)) {
    await runInTransaction(context.pool, async transaction => {
      const record = await lockDueExport(transaction, businessId, now);
      if (!record) return;
      const entryIds = await insertExportedEntries(transaction, record);
      await mailJournal(transaction, context, record, record.nextMonth, entryIds);
      await updateNextMonth(transaction, businessId);
    }).catch((error: unknown) => recordFailure(context, businessId, error));
  }
}
