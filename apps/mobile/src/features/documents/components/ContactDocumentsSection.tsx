import { PAYABLE_KIND_BY_SIDE, sumDecimals, type DocumentSide } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, RowGroup, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useOpenAccountQuery } from "../paymentQueries";
import type { PaymentMode } from "./PaymentForm";

/** A contact's documents, statement and payments. The member needs the side's view permission. */
export function ContactDocumentsSection({
  side,
  contactId
}: {
  side: DocumentSide;
  contactId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { location, hasPermission, formatMoney } = useWorkspace();
  const { data: { items = [], credit = "0" } = {} } = useOpenAccountQuery(
    side,
    contactId,
    location.id
  );
  const canManage = hasPermission(`${side}.manage`);
  const hasCredit = Number(credit) > 0;
  const kind = PAYABLE_KIND_BY_SIDE[side];

  function renderPaymentRow(mode: PaymentMode, subtitle: string | undefined): ReactElement {
    return (
      <ListRow
        title={t(`documents.payment.modes.${mode}`)}
        subtitle={subtitle}
        leading={<IconTile icon={mode === "money" ? "cash" : "wallet-outline"} tone="green" />}
        onPress={() => navigation.push("RecordPayment", { side, contactId, mode })}
      />
    );
  }

  const creditLabel = t("documents.payment.creditAvailable", { amount: formatMoney(credit) });
  const openLabel = t(`documents.${side}.outstandingAt`, {
    amount: formatMoney(sumDecimals(items.map(item => item.openAmount))),
    location: location.name
  });
  return (
    <Section title={t(`documents.${side}.title`)}>
      <RowGroup>
        {canManage && renderPaymentRow("money", items.length > 0 ? openLabel : undefined)}
        {canManage && hasCredit && items.length > 0 && renderPaymentRow("credit", creditLabel)}
        {canManage && hasCredit && renderPaymentRow("refund", creditLabel)}
        {canManage && (
          <ListRow
            title={t(`documents.kinds.${kind}.new`)}
            leading={<IconTile icon="plus" tone="green" />}
            onPress={() => navigation.push("NewDocument", { side, kind, contactId })}
          />
        )}
        <ListRow
          title={t(`documents.${side}.contactDocuments`)}
          leading={<IconTile icon="file-document-outline" tone="blue" />}
          onPress={() => navigation.push("Documents", { side, contactId })}
        />
        <ListRow
          title={t("documents.statement.title")}
          leading={<IconTile icon="format-list-text" tone="blue" />}
          onPress={() => navigation.push("Statement", { side, contactId })}
        />
      </RowGroup>
    </Section>
  );
}
