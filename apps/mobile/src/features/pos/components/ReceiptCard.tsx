import { calculateLineAmount } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Divider, Row, Text, ValueRow } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { calculateChange, type Receipt } from "../receipt";
import { TotalsBlock } from "./TotalsBlock";

export function ReceiptCard({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { business, member, formatMoney, formatNumber, formatDateTime } = useWorkspace();
  const location = member.locations.find(location => location.id === receipt.locationId);
  const change = calculateChange(receipt);
  return (
    <Card>
      <Column>
        <Text variant="rowTitle" align="center">
          {business.name}
        </Text>
        <Text variant="secondary" align="center">
          {location?.address || location?.name}
        </Text>
        <Text variant="secondary" align="center">
          {formatDateTime(receipt.createdAt)}
        </Text>
      </Column>
      <Divider />
      {receipt.lines.map((line, index) => (
        <Row key={index} gap="lg">
          <Column isFlexible>
            <Text variant="rowTitle">{line.description}</Text>
            <Text variant="secondary">
              {t("pos.receipt.line", {
                quantity: formatNumber(line.qty),
                price: formatMoney(line.unitPrice)
              })}
            </Text>
          </Column>
          <Text>{formatMoney(calculateLineAmount(line, business.currency))}</Text>
        </Row>
      ))}
      <Divider />
      <TotalsBlock totals={receipt} pricesIncludeTax={receipt.pricesIncludeTax} />
      <Divider />
      <Column gap="sm">
        {receipt.tenders.map(({ method, amount }, index) => (
          <ValueRow
            key={index}
            label={t(`pos.methods.${method}`)}
            value={formatMoney(method === "cash" ? change.plus(amount) : amount)}
          />
        ))}
        {change.gt(0) && <ValueRow label={t("pos.receipt.change")} value={formatMoney(change)} />}
      </Column>
      {receipt.cashierName && (
        <Text variant="secondary" align="center">
          {t("pos.receipt.servedBy", { name: receipt.cashierName })}
        </Text>
      )}
    </Card>
  );
}
