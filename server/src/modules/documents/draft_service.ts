import {
  getDocumentSide,
  getUnconvertedQty,
  NEXT_DOCUMENT_KINDS,
  PAYABLE_KIND_BY_SIDE,
  type DocumentEdit,
  type DocumentSide,
  type NewDocumentInput,
  type OpeningBalanceInput
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import { toBookingAmount } from "../accounts/booking";
import type { Member } from "../businesses/business_schemas";
import {
  assertActive,
  createReadScope,
  lockContactAccount,
  lockMemberDocument,
  runOperation,
  type DocumentReference,
  type Operation
} from "./document_access";
import { selectDocument } from "./document_read_repository";
import type { StoredDocument } from "./document_schemas";
import { deleteDraftRow } from "./document_write_repository";
import { saveDraft, type DraftInput } from "./draft_builder";
import { issueSavedDraft } from "./issue_service";

export const EMPTY_FIELDS = {
  notes: "",
  supplierReference: "",
  statedTax: null,
  returnsStock: false,
  sourceDocumentId: null
};

async function isDocumentIdClaimed(
  { transaction, member, now }: Operation,
  id: string
): Promise<boolean> {
  return (await selectDocument(transaction, createReadScope(member.business, now), id)) !== null;
}

/** Creates a document once for each `input.id`. The caller checks access to its location. */
export async function createDocument(
  operation: Operation,
  input: DraftInput & { shouldIssue: boolean; originalNumber?: string }
): Promise<void> {
  await lockContactAccount(operation.transaction, input.contactId);
  if (await isDocumentIdClaimed(operation, input.id)) return;
  await saveDraft(operation, input);
  if (input.shouldIssue) await issueSavedDraft(operation, input.id, input.originalNumber);
}

export function addDocument(
  context: ServerContext,
  member: Member,
  side: DocumentSide,
  input: NewDocumentInput
): Promise<void> {
  if (getDocumentSide(input.kind) !== side) {
    throw new ApiError("VALIDATION_FAILED", `kind ${input.kind} is not on side ${side}`, {
      field: "kind"
    });
  }
  return runOperation(context, member, operation => createDocument(operation, input));
}

export function addOpeningBalance(
  context: ServerContext,
  member: Member,
  side: DocumentSide,
  { number, description, amount, ...input }: OpeningBalanceInput
): Promise<void> {
  const unitPrice = toBookingAmount(member.business, "amount", amount);
  const line = {
    productId: null,
    sourceLineNumber: null,
    qty: "1",
    unitsPerPack: "1",
    taxRate: "0",
    discountPct: "0"
  };
  return runOperation(context, member, operation =>
    createDocument(operation, {
      ...EMPTY_FIELDS,
      ...input,
      kind: PAYABLE_KIND_BY_SIDE[side],
      isOpeningBalance: true,
      lines: [{ ...line, description, unitPrice }],
      shouldIssue: true,
      originalNumber: number
    })
  );
}

/** Returns the input of a new document with the parties, notes and lines of `original`. */
export function buildCopyInput(original: StoredDocument, id: string): DraftInput {
  const { kind, locationId, contactId, notes, pricesIncludeTax, lines } = original;
  return { ...EMPTY_FIELDS, id, kind, locationId, contactId, notes, pricesIncludeTax, lines };
}

/** Creates the next document of the chain, dated today, from what is left of each line. */
export async function createNextDocument(
  operation: Operation,
  reference: DocumentReference,
  { id, shouldIssue }: { id: string; shouldIssue: boolean }
): Promise<void> {
  const source = await lockMemberDocument(operation, reference);
  if (await isDocumentIdClaimed(operation, id)) return;
  assertActive(source);
  const kind = NEXT_DOCUMENT_KINDS[source.kind];
  const lines = source.lines.flatMap(line => {
    const qty = getUnconvertedQty(source, line);
    return qty.gt(0) ? { ...line, qty: qty.toFixed(), sourceLineNumber: line.lineNumber } : [];
  });
  if (!kind || lines.length === 0) {
    throw new ApiError(
      "DOCUMENT_ALREADY_CONVERTED",
      `documentId ${source.id} has no quantity left to convert`,
      { parameters: { number: source.number } }
    );
  }
  await createDocument(operation, {
    ...buildCopyInput(source, id),
    kind,
    sourceDocumentId: source.id,
    lines,
    shouldIssue
  });
}

export function convertDocument(
  context: ServerContext,
  member: Member,
  reference: DocumentReference,
  input: { id: string; shouldIssue: boolean }
): Promise<void> {
  return runOperation(context, member, operation =>
    createNextDocument(operation, reference, input)
  );
}

function assertDraft({ id, number, status }: StoredDocument): void {
  if (number === null) return;
  throw new ApiError("DOCUMENT_ISSUED", `documentId ${id} has status ${status}, expected draft`, {
    parameters: { number }
  });
}

function assertVersion(draft: StoredDocument, version: number): void {
  if (draft.version === version) return;
  throw new ApiError(
    "DOCUMENT_CHANGED",
    `documentId ${draft.id} has version ${draft.version}, not ${version}`
  );
}

export function editDraft(
  context: ServerContext,
  member: Member,
  reference: DocumentReference,
  input: DocumentEdit
): Promise<void> {
  return runOperation(context, member, async operation => {
    const draft = await lockMemberDocument(operation, reference);
    assertDraft(draft);
    assertVersion(draft, input.version);
    const { id, kind, sourceDocumentId, pricesIncludeTax } = draft;
    await saveDraft(operation, { ...input, id, kind, sourceDocumentId, pricesIncludeTax });
    if (input.shouldIssue) await issueSavedDraft(operation, id);
  });
}

/** Issues the draft at `version`. A repeat changes nothing. */
export function issueDraft(
  context: ServerContext,
  member: Member,
  reference: DocumentReference,
  version: number
): Promise<void> {
  return runOperation(context, member, async operation => {
    const draft = await lockMemberDocument(operation, reference);
    if (draft.status !== "draft") return assertActive(draft);
    assertVersion(draft, version);
    // Saving again checks the draft against what its source has left now.
    await saveDraft(operation, draft);
    await issueSavedDraft(operation, draft.id);
  });
}

export function deleteDraft(
  context: ServerContext,
  member: Member,
  reference: DocumentReference
): Promise<void> {
  return runOperation(context, member, async operation => {
    assertDraft(await lockMemberDocument(operation, reference));
    await deleteDraftRow(operation.transaction, reference.id);
  });
}
