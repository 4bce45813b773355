import { isActiveStatus, sumDecimals } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, ProgressBar, Section, Text, ValueRow } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import type { DocumentDetail } from "../queries";

const STAGES = [
  { name: "received", field: "movedQty" },
  { name: "billed", field: "convertedQty" }
] as const;

/** Shows how much of a purchase order has been received and billed. */
export function PurchaseSections({ document }: { document: DocumentDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const { kind, status, lines } = document;
  if (kind !== "purchaseOrder" || !isActiveStatus(status)) return null;
  const orderedQty = sumDecimals(lines.map(line => line.qty));
  return (
    <Section title={t("purchases.progress.title")}>
      <Card>
        {STAGES.map(({ name, field }) => {
          const label = t(`purchases.progress.${name}`);
          const qty = sumDecimals(lines.map(line => line[field]));
          return (
            <Column key={name} gap="sm">
              <ValueRow
                label={label}
                value={t("purchases.progress.share", {
                  qty: formatNumber(qty),
                  orderedQty: formatNumber(orderedQty)
                })}
              />
              <ProgressBar label={label} fraction={qty.div(orderedQty).toNumber()} />
            </Column>
          );
        })}
        {!document.isClosed && lines.some(line => Number(line.movedQty) < Number(line.qty)) && (
          <Text variant="secondary">{t("purchases.progress.billHint")}</Text>
        )}
      </Card>
    </Section>
  );
}
