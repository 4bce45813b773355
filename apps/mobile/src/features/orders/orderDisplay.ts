import type { OrderStatus } from "@tradehall/shared";
import i18next from "i18next";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import type { OrderSummary, TradeDocument } from "./queries";

interface Badge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

const ORDER_TONES: Record<OrderStatus, Tone> = {
  placed: "amber",
  confirmed: "blue",
  shipped: "violet",
  delivered: "green",
  cancelled: "red"
};

export function getOrderBadge({
  status,
  fulfilmentMethod
}: Pick<OrderSummary, "status" | "fulfilmentMethod">): Badge {
  return {
    label: i18next.t(`orders.statuses.${fulfilmentMethod}.${status}`),
    tone: ORDER_TONES[status]
  };
}

export function getOrderTitle({ number }: { number: number | string }): string {
  return i18next.t("orders.title", { number });
}

export function getBuyerName({ buyerName }: OrderSummary): string {
  return buyerName || i18next.t("orders.formerBuyer");
}

const DOCUMENT_TONES = {
  open: "blue",
  unpaid: "blue",
  accepted: "green",
  partlyPaid: "amber",
  paid: "green",
  overdue: "red",
  expired: "red",
  cancelled: "orange",
  billed: "blue",
  matches: "green",
  differs: "amber"
} satisfies Record<string, Tone>;

/** A buyer's own bill and the comparison with their order come before the seller's status. */
function getDocumentState(document: TradeDocument): keyof typeof DOCUMENT_TONES {
  const { kind, status, bill, comparison } = document;
  if (status === "cancelled") return status;
  if (bill) return bill.status === "paid" || bill.status === "partlyPaid" ? bill.status : "billed";
  if (comparison) return comparison.differences.length === 0 ? "matches" : "differs";
  if (document.isPastDue) return kind === "quote" ? "expired" : "overdue";
  if (status !== "sent" && status !== "draft") return status;
  return kind === "quote" ? "open" : "unpaid";
}

export function getTradeDocumentBadge(document: TradeDocument): Badge {
  const state = getDocumentState(document);
  return {
    label: i18next.t(`orders.document.states.${state}`),
    tone: DOCUMENT_TONES[state],
    icon: state === "matches" ? "check" : undefined
  };
}
