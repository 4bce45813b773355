import {
  createTextSchema,
  idSchema,
  MAX_DOCUMENT_LINE_COUNT,
  type FeeInvoiceInput
} from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import { loadPage, type Page } from "../../http/pagination";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { issueGeneratedDocument } from "../documents/generated_document_service";
import {
  selectIsFeeInvoice,
  selectPayerFeesPage,
  selectUnbilledFees,
  updateFeesInvoice
} from "./fee_repository";
import { describeFee } from "./fee_description";
import { createLocalizer } from "../../i18n/localizer";
import { runSessionOperation } from "./session_access";
import type { LocationPageQuery, PayerFees } from "./session_schemas";

export function listUnbilledFees(
  { pool }: ServerContext,
  { business }: Member,
  query: LocationPageQuery
): Promise<Page<PayerFees>> {
  const scope = { businessId: business.id, locationId: query.locationId };
  return loadPage<PayerFees, [string, string]>(query, {
    keySchema: z.tuple([createTextSchema(500), idSchema]),
    getKey: payer => [payer.name, payer.id],
    selectRows: (afterKey, rowLimit) => selectPayerFeesPage(pool, scope, afterKey, rowLimit)
  });
}

/** Issues one invoice for the payer's oldest unbilled fees, once for each `id`. */
export function invoiceFees(
  context: ServerContext,
  member: Member,
  { id, locationId, payerContactId }: FeeInvoiceInput
): Promise<void> {
  assertPermission(member, "sales.manage");
  const { business } = member;
  return runSessionOperation(context, member, async operation => {
    const { transaction } = operation;
    if (await selectIsFeeInvoice(transaction, payerContactId, id)) return;
    const scope = { businessId: business.id, locationId };
    const fees = await selectUnbilledFees(
      transaction,
      scope,
      payerContactId,
      MAX_DOCUMENT_LINE_COUNT
    );
    if (fees.length === 0)
      throw new ApiError(
        "NO_UNBILLED_FEES",
        `payerContactId ${payerContactId} has no unbilled fees`
      );
    const localizer = createLocalizer(business);
    await issueGeneratedDocument(operation, {
      id,
      kind: "invoice",
      locationId,
      contactId: payerContactId,
      lines: fees.map(fee => ({
        description: describeFee(business, localizer, fee),
        qty: "1",
        unitPrice: fee.fee,
        taxRate: business.isTaxRegistered ? fee.taxRate : "0"
      }))
    });
    await updateFeesInvoice(
      transaction,
      fees.map(fee => fee.id),
      id
    );
  });
}
