import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Column,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  Text,
  ValueRow
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { getPaymentKind, joinDetails } from "../documentDisplay";
import type { Payment } from "../paymentQueries";
import type { DocumentDetail } from "../queries";
import { DocumentRow } from "./DocumentRow";
import { LineRow, TotalRows } from "./LineRows";

interface SectionProps {
  document: DocumentDetail;
}

export function ItemsSection({ document }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const isOrder = document.kind === "order" || document.kind === "purchaseOrder";
  return (
    <Section title={t(document.pricesIncludeTax ? "documents.itemsWithTax" : "documents.items")}>
      <RowGroup>
        {document.lines.map(line => (
          <LineRow
            key={line.lineNumber}
            line={line}
            amount={document.pricesIncludeTax ? line.total : line.subtotal}
            note={
              isOrder &&
              Number(line.movedQty) > 0 &&
              t(`documents.${document.side}.moved`, { qty: formatNumber(line.movedQty) })
            }
          />
        ))}
        <TotalRows totals={document} />
      </RowGroup>
    </Section>
  );
}

export function ChainSection({ document }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const links = document.chain.filter(link => link.id !== document.id);
  if (links.length === 0) return null;
  return (
    <Section title={t("documents.chain")}>
      <RowGroup>
        {links.map(link => (
          <DocumentRow key={link.id} document={link} isContactHidden />
        ))}
      </RowGroup>
    </Section>
  );
}

function PaymentRow({
  payment,
  documentId
}: {
  payment: Payment;
  documentId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDay } = useWorkspace();
  const { amount } = payment.allocations.find(({ itemId }) => itemId === documentId) ?? payment;
  return (
    <ListRow
      title={t(
        `documents.payment.rows.${payment.reversedAt ? "reversed" : getPaymentKind(payment)}`,
        { amount: formatMoney(amount) }
      )}
      subtitle={joinDetails([
        t(`documents.payment.methods.${payment.method}`),
        formatDay(payment.paidOn),
        payment.reference
      ])}
      leading={
        payment.reversedAt ? (
          <IconTile icon="undo" tone="red" />
        ) : (
          <IconTile icon="check" tone="green" />
        )
      }
      onPress={() => navigation.push("Payment", { side: payment.side, paymentId: payment.id })}
    />
  );
}

export function HistorySection({ document }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useWorkspace();
  const { payments, deliveries, lines } = document;
  if (payments.length + deliveries.length === 0) return null;
  return (
    <Section title={t("documents.history")}>
      <RowGroup>
        {payments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} documentId={document.id} />
        ))}
        {deliveries.map(delivery => (
          <ListRow
            key={delivery.id}
            title={t("documents.delivery.deliveredOn", { date: formatDate(delivery.createdAt) })}
            subtitle={delivery.lines
              .map(
                ({ lineNumber, qty }) =>
                  `${formatNumber(qty)} × ${lines[lineNumber - 1]?.description}`
              )
              .join(", ")}
            leading={<IconTile icon="truck-outline" tone="blue" />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DetailsSection({ document }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { member, formatDay } = useWorkspace();
  const location = member.locations.find(({ id }) => id === document.locationId);
  return (
    <Section title={t("documents.details")}>
      <Card>
        <Column gap="sm">
          <ValueRow label={t("documents.issueDate")} value={formatDay(document.issueDate)} />
          {location && <ValueRow label={t("documents.location")} value={location.name} />}
          {document.supplierReference !== "" && (
            <ValueRow label={t("documents.supplierReference")} value={document.supplierReference} />
          )}
        </Column>
        {document.notes !== "" && <Text>{document.notes}</Text>}
      </Card>
    </Section>
  );
}
