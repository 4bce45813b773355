import Big from "big.js";
import { differenceInCalendarDays, parseISO } from "date-fns";
import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import type { MailAttachment } from "../../mail/mailer";
import type { Business, Member } from "../businesses/business_schemas";
import { findContact } from "../contacts/contact_service";
import { toBusinessDate } from "../businesses/business_time";
import type { OpenItem } from "../documents/payment_schemas";
import { findOpenItem } from "../documents/payment_service";
import { getSale } from "../pos/sale_history_service";
import type { Sale } from "../pos/sale_schemas";
import type { PrintableDocument } from "./printable_document";
import { selectLocation } from "./sending_repository";
import { buildDocumentView } from "./view_builder";
import { createPdfFile, loadLogoPng } from "./view_service";

function getInvoiceStatus(paidAmount: Big, openItem?: OpenItem): PrintableDocument["status"] {
  if (!openItem) return "paid";
  return paidAmount.gt(0) ? "partlyPaid" : "sent";
}

/** `openItem` is undefined when nothing is owed for `sale`. */
function toPrintableInvoice(
  business: Business,
  sale: Sale,
  openItem: OpenItem | undefined,
  now: Date
): PrintableDocument {
  const today = toBusinessDate(business, now);
  const openAmount = openItem?.openAmount ?? "0";
  const paidAmount = new Big(sale.total).minus(openAmount);
  const daysSinceDueDate = differenceInCalendarDays(
    parseISO(today),
    parseISO(openItem?.dueDate ?? today)
  );
  return {
    ...sale,
    side: "sales",
    kind: "invoice",
    status: getInvoiceStatus(paidAmount, openItem),
    issueDate: toBusinessDate(business, new Date(sale.createdAt)),
    dueDate: openItem?.dueDate ?? null,
    overdueDayCount: Math.max(daysSinceDueDate, 0),
    supplierReference: "",
    paidAmount: paidAmount.toFixed(),
    openAmount,
    notes: "",
    lines: sale.lines.map(line => ({
      ...line,
      unitsPerPack: "1",
      subtotal: new Big(line.total).minus(line.tax).toFixed()
    }))
  };
}

/** A held sale, or one without a customer, has no invoice. */
export async function getSaleInvoicePdf(
  context: ServerContext,
  member: Member,
  saleId: string
): Promise<MailAttachment> {
  const { pool, clock } = context;
  const { business } = member;
  const sale = await getSale(context, member, saleId);
  const { locationId } = sale;
  const contactId = requireRecord(
    sale.isHeld ? null : sale.contactId,
    `invoice of saleId ${saleId}`
  );
  const contact = await findContact(pool, business.id, contactId);
  const openItem = await findOpenItem(pool, { side: "sales", contactId, locationId }, saleId);
  return createPdfFile(
    buildDocumentView({
      business,
      document: toPrintableInvoice(business, sale, openItem, clock.getNow()),
      contact: requireRecord(contact, `contactId ${contactId}`),
      location: await selectLocation(pool, locationId),
      sourceNumber: null,
      logoPng: await loadLogoPng(context, business)
    })
  );
}
