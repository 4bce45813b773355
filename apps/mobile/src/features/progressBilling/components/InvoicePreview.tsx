import { calculateDocumentTotals } from "@tradehall/shared";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Section, Text, ValueRow } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import type { Schedule } from "../queries";

interface InvoicePreviewProps {
  schedule: Schedule;
  /** The amount of each line, before tax. */
  amounts: string[];
  /** Rows above the tax. */
  children?: ReactNode;
}

export function InvoicePreview({ schedule, amounts, children }: InvoicePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney } = useWorkspace();
  const taxRate = business.isTaxRegistered ? schedule.taxRate : "0";
  const { tax, total } = calculateDocumentTotals({
    currency: business.currency,
    pricesIncludeTax: false,
    lines: amounts.map(unitPrice => ({ qty: "1", unitPrice, taxRate, discountPct: "0" }))
  });
  const isTaxed = Number(taxRate) > 0;
  return (
    <Section title={t("progressBilling.preview")}>
      <Card>
        <Column gap="sm">
          {children}
          {isTaxed && <ValueRow label={t("documents.tax")} value={formatMoney(tax)} />}
          <ValueRow label={t("documents.total")} value={formatMoney(total)} isStrong />
          {isTaxed && Number(schedule.retentionPct) > 0 && (
            <Text variant="secondary">{t("progressBilling.taxNote")}</Text>
          )}
        </Column>
      </Card>
    </Section>
  );
}
