import i18next from "i18next";
import type { Schemas } from "../../services/api/types";

export function describeReviewReason(code: Schemas["ErrorCode"]): string {
  return i18next.t(`pos.review.reasons.${code}`, {
    defaultValue: i18next.t("pos.review.reasons.other")
  });
}
