import type { DocumentSide } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Text } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useStatementQuery } from "../../documents/paymentQueries";
import { useToday } from "../../business/useToday";

/** What the contact owes, or is owed, today. The member needs the side's view permission. */
export function ContactBalanceCard({
  side,
  contactId
}: {
  side: DocumentSide;
  contactId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const today = useToday();
  const balance = useStatementQuery(side, contactId, { from: today, to: today }).data
    ?.closingBalance;
  if (balance === undefined) return null;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="secondary">
          {t(balance.startsWith("-") ? "documents.statement.inCredit" : `contacts.balance.${side}`)}
        </Text>
        <Text variant="amount">{formatMoney(balance.replace("-", ""))}</Text>
      </Column>
    </Card>
  );
}
