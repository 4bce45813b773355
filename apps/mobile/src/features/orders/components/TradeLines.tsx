import type { PricingLine, Totals } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Gutter,
  ListRow,
  RowGroup,
  Section,
  StatusBadge,
  Text,
  ValueRow
} from "../../../components/ui";
import { joinDetails } from "../../documents/documentDisplay";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";

type PricedRecord = Totals & { currency: string; pricesIncludeTax: boolean };

export function TradeTotals({ record }: { record: PricedRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useTradeFormatters(record.currency);
  return (
    <Gutter gap="sm">
      {(["subtotal", "tax", "total"] as const).map(name => (
        <ValueRow
          key={name}
          label={t(`documents.${name}`)}
          value={formatMoney(record[name])}
          isStrong={name === "total"}
        />
      ))}
    </Gutter>
  );
}

interface TradeLine extends PricingLine, Totals {
  lineNumber: number;
  description: string;
  /** On an order, where the seller may have confirmed less. */
  orderedQty?: string;
}

/** The lines and totals of an order, quotation or invoice, in the seller's currency. */
export function TradeLines({
  record
}: {
  record: PricedRecord & { lines: TradeLine[] };
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useTradeFormatters(record.currency);
  return (
    <Section title={t("orders.items")}>
      <RowGroup>
        {record.lines.map(({ qty, orderedQty = qty, discountPct, taxRate, ...line }) => (
          <ListRow
            key={line.lineNumber}
            title={line.description}
            subtitle={joinDetails([
              `${formatNumber(qty)} × ${formatMoney(line.unitPrice)}`,
              Number(discountPct) > 0 &&
                t("documents.line.off", { percent: formatNumber(discountPct) }),
              Number(taxRate) > 0 && t("documents.line.taxed", { rate: formatPercent(taxRate) })
            ])}
            trailing={
              <>
                <Text>{formatMoney(record.pricesIncludeTax ? line.total : line.subtotal)}</Text>
                {Number(qty) < Number(orderedQty) && (
                  <StatusBadge
                    tone="amber"
                    label={t("orders.reducedLine", {
                      qty: formatNumber(qty),
                      orderedQty: formatNumber(orderedQty)
                    })}
                  />
                )}
              </>
            }
          />
        ))}
        <TradeTotals record={record} />
      </RowGroup>
    </Section>
  );
}
