import type { Localizer } from "../../i18n/localizer";
import type { Business } from "../businesses/business_schemas";
import { toBusinessTime } from "../hr/work_time";
import type { UnbilledFee } from "./fee_repository";

export function describeFee(
  business: Business,
  { t, formatDay }: Localizer,
  fee: UnbilledFee
): string {
  const { className, attendeeName } = fee;
  const date = formatDay(fee.date);
  if (className) return t("fees.lesson", { className, attendeeName, date });
  const startTime = toBusinessTime(business, new Date(fee.startsAt));
  const endTime = toBusinessTime(business, new Date(fee.endsAt));
  return t("fees.visit", { attendeeName, date, startTime, endTime });
}
