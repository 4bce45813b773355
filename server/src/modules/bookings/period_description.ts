import type { DateRange } from "@tradehall/shared";
import { createLocalizer } from "../../i18n/localizer";
import type { Business } from "../businesses/business_schemas";

/** Returns the invoice line's description for a room or unit over `period`. */
export function describePeriod(
  business: Business,
  kind: "stay" | "rent",
  name: string,
  period: DateRange
): string {
  const { t, formatDay } = createLocalizer(business);
  return t(`bookings.${kind}`, {
    name,
    startDate: formatDay(period.startDate),
    endDate: formatDay(period.endDate)
  });
}
