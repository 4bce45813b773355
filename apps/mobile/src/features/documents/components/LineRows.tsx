import type { PricingLine, Totals } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Gutter, ListRow, Text, ValueRow } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../documentDisplay";

interface LineRowProps {
  line: PricingLine & { description: string; unitsPerPack: string };
  amount: string;
  /** Shown after the price, such as what has been delivered. */
  note?: string | false;
  onPress?(): void;
}

export function LineRow({ line, amount, note, onPress }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useWorkspace();
  return (
    <ListRow
      title={line.description}
      subtitle={joinDetails([
        `${formatNumber(line.qty)} × ${formatMoney(line.unitPrice)}`,
        Number(line.unitsPerPack) !== 1 &&
          t("documents.line.packOf", { units: formatNumber(line.unitsPerPack) }),
        Number(line.discountPct) > 0 &&
          t("documents.line.off", { percent: formatNumber(line.discountPct) }),
        Number(line.taxRate) > 0 &&
          t("documents.line.taxed", { rate: formatPercent(line.taxRate) }),
        note
      ])}
      trailing={<Text>{formatMoney(amount)}</Text>}
      onPress={onPress}
    />
  );
}

export function TotalRows({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  return (
    <Gutter gap="sm">
      <ValueRow label={t("documents.subtotal")} value={formatMoney(totals.subtotal)} />
      <ValueRow label={t("documents.tax")} value={formatMoney(totals.tax)} />
      <ValueRow label={t("documents.total")} value={formatMoney(totals.total)} isStrong />
    </Gutter>
  );
}
