import type { Totals } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, ValueRow } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";

export function TotalsBlock({
  totals,
  pricesIncludeTax
}: {
  totals: Totals;
  pricesIncludeTax: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const hasTax = !new Big(totals.tax).eq(0);
  return (
    <Column gap="sm">
      {hasTax && !pricesIncludeTax && (
        <>
          <ValueRow label={t("pos.receipt.subtotal")} value={formatMoney(totals.subtotal)} />
          <ValueRow label={t("pos.receipt.tax")} value={formatMoney(totals.tax)} />
        </>
      )}
      <ValueRow label={t("pos.receipt.total")} value={formatMoney(totals.total)} isStrong />
      {hasTax && pricesIncludeTax && (
        <ValueRow label={t("pos.receipt.includedTax")} value={formatMoney(totals.tax)} />
      )}
    </Column>
  );
}
