import type { PricingLine } from "@tradehall/shared";
import { ApiError } from "../../http/api_error";
import { createReadScope, lockContactAccount, type Operation } from "./document_access";
import { selectDocument } from "./document_read_repository";
import type { DraftInput } from "./draft_builder";
import { createDocument, EMPTY_FIELDS } from "./draft_service";

export interface GeneratedLine extends Pick<PricingLine, "qty" | "unitPrice" | "taxRate"> {
  description: string;
  productId?: string | null;
  /** Defaults to the customer's standing discount. */
  discountPct?: string;
}

type GeneratedDocument = Pick<DraftInput, "id" | "kind" | "locationId" | "contactId"> &
  Partial<Pick<DraftInput, "issueDate" | "dueDate" | "sourceDocumentId">> & {
    lines: GeneratedLine[];
  };

/**
 * Issues a document for another module's records. The caller detects its own retries, so an `id`
 * that is taken is refused: it would otherwise tie those records to an unrelated document.
 */
export async function issueGeneratedDocument(
  operation: Operation,
  input: GeneratedDocument
): Promise<void> {
  const { transaction, member, now } = operation;
  await lockContactAccount(transaction, input.contactId);
  if (await selectDocument(transaction, createReadScope(member.business, now), input.id))
    throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another document`);
  await createDocument(operation, {
    ...EMPTY_FIELDS,
    ...input,
    shouldIssue: true,
    lines: input.lines.map(line => ({
      ...line,
      productId: line.productId ?? null,
      sourceLineNumber: null,
      unitsPerPack: "1"
    }))
  });
}
