import {
  isCreditNoteKind,
  isPayableKind,
  type DocumentKind,
  type DocumentStatus
} from "@tradehall/shared";
import i18next from "i18next";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import type { Payment } from "./paymentQueries";
import type { DocumentSummary } from "./queries";

export const CONTACT_KIND_BY_SIDE = { sales: "customer", purchases: "supplier" } as const;

export const DOCUMENT_ICON_STYLES: Record<DocumentKind, { icon: IconName; tone: Tone }> = {
  quote: { icon: "file-document-edit-outline", tone: "violet" },
  order: { icon: "clipboard-text-outline", tone: "blue" },
  invoice: { icon: "file-document-outline", tone: "green" },
  creditNote: { icon: "file-undo-outline", tone: "amber" },
  purchaseOrder: { icon: "cart-outline", tone: "orange" },
  bill: { icon: "file-document-outline", tone: "blue" },
  supplierCreditNote: { icon: "file-undo-outline", tone: "amber" }
};

const STATUS_TONES = {
  draft: "violet",
  sent: "blue",
  unpaid: "blue",
  issued: "green",
  accepted: "green",
  partlyReceived: "amber",
  received: "green",
  partlyDelivered: "amber",
  delivered: "green",
  closed: "green",
  paid: "green",
  partlyPaid: "amber",
  overdue: "red",
  cancelled: "orange"
} satisfies Record<string, Tone>;

const FULFILMENT_STATUSES = {
  sales: { partial: "partlyDelivered", complete: "delivered" },
  purchases: { partial: "partlyReceived", complete: "received" }
} as const;

function getShownStatus(document: DocumentSummary): keyof typeof STATUS_TONES {
  const { side, kind, status, fulfilment } = document;
  if (document.overdueDayCount > 0) return "overdue";
  if (document.isClosed) return "closed";
  if (fulfilment) return FULFILMENT_STATUSES[side][fulfilment];
  if (status !== "sent") return status;
  if (isPayableKind(kind)) return "unpaid";
  return isCreditNoteKind(kind) ? "issued" : "sent";
}

interface Badge {
  label: string;
  tone: Tone;
}

function buildBadge(status: keyof typeof STATUS_TONES): Badge {
  return { label: i18next.t(`documents.statuses.${status}`), tone: STATUS_TONES[status] };
}

export function getStatusBadge(document: DocumentSummary): Badge {
  return buildBadge(getShownStatus(document));
}

/** For an invoice of which only the status is known. */
export function getInvoiceBadge(status: DocumentStatus | "overdue"): Badge {
  return buildBadge(status === "sent" ? "unpaid" : status);
}

export function getDocumentTitle({ kind, number }: DocumentSummary): string {
  return number ?? i18next.t(`documents.kinds.${kind}.draft`);
}

export function getDueDateKind(kind: DocumentKind): "due" | "validUntil" | "expected" | null {
  if (isCreditNoteKind(kind)) return null;
  if (isPayableKind(kind)) return "due";
  return kind === "quote" ? "validUntil" : "expected";
}

export function getPaymentKind({
  side,
  method,
  isRefund
}: Payment): "credit" | "refund" | "received" | "paid" {
  if (method === "credit") return "credit";
  if (isRefund) return "refund";
  return side === "sales" ? "received" : "paid";
}

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}
