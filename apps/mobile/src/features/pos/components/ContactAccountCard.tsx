import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, Gutter, RowGroup, Section, Text } from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useWorkspace } from "../../business/workspace";
import { useContactAccountQuery } from "../queries";
import { SaleRow } from "./SaleRow";

/** A customer's balance and on-account sales. It renders nothing without the pos.sell permission. */
export function ContactAccountCard({ contactId }: { contactId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { hasPermission, formatMoney } = useWorkspace();
  const { data: account, error, refetch } = useContactAccountQuery(contactId);
  if (!hasPermission("pos.sell")) return null;
  if (!account) {
    return (
      error && (
        <Card>
          <Banner message={describeError(error)} />
          <Button label={t("common.retry")} variant="tonal" onPress={refetch} />
        </Card>
      )
    );
  }
  const isInCredit = account.balance.startsWith("-");
  return (
    <Section title={t("pos.account.title")}>
      <RowGroup>
        <Gutter gap="xs">
          <Text variant="secondary">
            {t(isInCredit ? "documents.statement.inCredit" : "pos.account.balance")}
          </Text>
          <Text variant="amount">{formatMoney(account.balance.replace("-", ""))}</Text>
          <Text variant="secondary">
            {t(account.sales.length > 0 ? "pos.account.recent" : "pos.account.empty")}
          </Text>
        </Gutter>
        {account.sales.map(sale => (
          <SaleRow key={sale.id} sale={sale} />
        ))}
      </RowGroup>
    </Section>
  );
}
