import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow } from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useWorkspace } from "../../business/workspace";
import { useToday } from "../../business/useToday";
import { usePayRatesQuery } from "../queries";

/** Shows today's hourly rate and the next change. */
export function PayRateRow({
  membershipId,
  onPress
}: {
  membershipId: string;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useWorkspace();
  const today = useToday();
  const { data: rates, error } = usePayRatesQuery(membershipId);
  const currentRate = rates?.find(rate => rate.effectiveDate <= today);
  const nextRate = rates?.filter(rate => rate.effectiveDate > today).at(-1);

  function describeRates(): string {
    if (!rates) return error ? describeError(error) : t("common.loading");
    return [
      currentRate
        ? t("payroll.rate.perHour", { rate: formatMoney(currentRate.rate) })
        : t("payroll.rate.notSet"),
      nextRate &&
        t("payroll.rate.next", {
          rate: formatMoney(nextRate.rate),
          date: formatDay(nextRate.effectiveDate)
        })
    ]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <ListRow
      title={t("payroll.rate.title")}
      subtitle={describeRates()}
      leading={<IconTile icon="cash-clock" tone="amber" />}
      onPress={onPress}
    />
  );
}
