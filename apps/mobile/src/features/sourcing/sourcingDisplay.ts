import type { QuotationStatus, RequestStatus } from "@tradehall/shared";
import i18next from "i18next";
import type { Tone } from "../../styles/theme";
import type { ComparedQuotation } from "./quotationComparison";

interface Badge {
  label: string;
  tone: Tone;
}

const STATUS_TONES: Record<RequestStatus | QuotationStatus, Tone> = {
  open: "blue",
  sent: "blue",
  expired: "amber",
  ordered: "green",
  accepted: "green",
  closed: "red",
  declined: "amber"
};

export function getSourcingBadge(status: RequestStatus | QuotationStatus): Badge {
  return { label: i18next.t(`sourcing.statuses.${status}`), tone: STATUS_TONES[status] };
}

/** The most important badge comes first. */
export function getComparisonBadges(quotation: ComparedQuotation): Badge[] {
  const { status, missingLineCount: count, isCheapest, isFastest } = quotation;
  const badges: (Badge | false)[] = [
    status !== "sent" && getSourcingBadge(status),
    count > 0 && { label: i18next.t("sourcing.compare.missing", { count }), tone: "amber" },
    isCheapest && { label: i18next.t("sourcing.compare.cheapest"), tone: "green" },
    isFastest && { label: i18next.t("sourcing.compare.fastest"), tone: "blue" }
  ];
  return badges.filter(badge => badge !== false);
}

export function formatLeadTime(count: number): string {
  return count === 0
    ? i18next.t("sourcing.quotation.sameDay")
    : i18next.t("sourcing.quotation.days", { count });
}
