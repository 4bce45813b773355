import {
  calculateStatedTotals,
  getDocumentSide,
  isCreditNoteKind,
  isPayableKind,
  type NewDocumentInput
} from "@tradehall/shared";
import Big from "big.js";
import { ApiError } from "../../http/api_error";
import { toBookingAmount } from "../accounts/booking";
import type { Contact } from "../contacts/contact_schemas";
import { loadSourceDocument, requireContact, type Operation } from "./document_access";
import { addDaysToDate } from "./document_dates";
import { toBusinessDate } from "../businesses/business_time";
import { listSuccessors } from "./document_query_service";
import { selectUnknownProductId } from "./document_read_repository";
import { upsertDraft, type Draft } from "./document_write_repository";
import { applySourceShares, assertFitsSource } from "./source_rules";

export type DraftInputLine = NewDocumentInput["lines"][number] & {
  retentionProjectId?: string | null;
};

export type DraftInput = Omit<NewDocumentInput, "shouldIssue" | "lines"> &
  Partial<Pick<Draft, "pricesIncludeTax" | "isOpeningBalance">> & { lines: DraftInputLine[] };

function resolveDueDate(input: DraftInput, issueDate: string, contact: Contact): string | null {
  if (!input.dueDate)
    return isPayableKind(input.kind) ? addDaysToDate(issueDate, contact.paymentTermDays) : null;
  if (input.dueDate >= issueDate) return input.dueDate;
  throw new ApiError(
    "DUE_DATE_BEFORE_ISSUE",
    `dueDate ${input.dueDate} is before issueDate ${issueDate}`,
    {
      field: "dueDate"
    }
  );
}

function buildDraft({ member, now }: Operation, input: DraftInput, contact: Contact): Draft {
  const { business } = member;
  const { currency } = business;
  const isSale = getDocumentSide(input.kind) === "sales";
  const pricesIncludeTax = input.pricesIncludeTax ?? (isSale && business.pricesIncludeTax);
  const statedTax =
    isSale || input.statedTax === null
      ? null
      : toBookingAmount(business, "statedTax", input.statedTax);
  const lines = input.lines.map(line => ({
    ...line,
    discountPct: line.discountPct ?? (isSale ? contact.discountPct : "0"),
    unitsPerPack: isSale ? "1" : line.unitsPerPack,
    retentionProjectId: isSale ? (line.retentionProjectId ?? null) : null,
    sourceLineNumber: input.sourceDocumentId ? line.sourceLineNumber : null
  }));
  const totals = calculateStatedTotals({ currency, pricesIncludeTax, lines }, statedTax);
  if (statedTax !== null && new Big(statedTax).gt(totals.subtotal)) {
    throw new ApiError(
      "STATED_TAX_TOO_HIGH",
      `statedTax ${statedTax} exceeds subtotal ${totals.subtotal}`,
      {
        field: "statedTax"
      }
    );
  }
  const issueDate = input.issueDate ?? toBusinessDate(business, now);
  return {
    ...input,
    ...totals,
    pricesIncludeTax,
    statedTax,
    issueDate,
    dueDate: resolveDueDate(input, issueDate, contact),
    returnsStock: isCreditNoteKind(input.kind) && input.returnsStock,
    isOpeningBalance: input.isOpeningBalance ?? false
  };
}

/** Validates, prices and stores a draft. The caller holds the lock of its contact's account. */
export async function saveDraft(operation: Operation, input: DraftInput): Promise<void> {
  const { transaction, member, now } = operation;
  const { id: businessId, currency } = member.business;
  const contact = await requireContact(operation, input.contactId);
  const productIds = input.lines.flatMap(line => line.productId ?? []);
  const unknownProductId = await selectUnknownProductId(transaction, businessId, productIds);
  if (unknownProductId) {
    throw new ApiError(
      "PRODUCT_UNKNOWN",
      `productId ${unknownProductId} is not a product of the business`
    );
  }
  const source = await loadSourceDocument(operation, input);
  const pricesIncludeTax = source?.pricesIncludeTax ?? input.pricesIncludeTax;
  const draft = applySourceShares(
    buildDraft(operation, { ...input, pricesIncludeTax }, contact),
    source,
    currency
  );
  if (source) assertFitsSource(draft, source, await listSuccessors(operation, source.id));
  if (!(await upsertDraft(transaction, businessId, draft, now))) {
    throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another business`);
  }
}
