import type { DocumentSide } from "@tradehall/shared";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { subMonths } from "date-fns/subMonths";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Card,
  Column,
  DateField,
  ListRow,
  QueryContent,
  RowGroup,
  RowGroupSkeleton,
  Screen,
  ScrollContent,
  Text
} from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { getProblem } from "../../../services/api/requestError";
import { useWorkspace } from "../../business/workspace";
import { ShareStatementButton } from "../../sending/components/ShareStatementButton";
import { joinDetails } from "../documentDisplay";
import { useStatementQuery, type Statement } from "../paymentQueries";
import { useToday } from "../../business/useToday";

const DEFAULT_MONTH_COUNT = 3;

function EntryRow({
  side,
  entry
}: {
  side: DocumentSide;
  entry: Statement["entries"][number];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDay } = useWorkspace();
  const { kind, recordId } = entry;
  const name = t(`documents.kinds.${kind}.name`);

  function openRecord(): void {
    if (kind === "payment" || kind === "creditRefund")
      navigation.push("Payment", { side, paymentId: recordId });
    else if (kind === "sale" || kind === "saleRefund")
      navigation.push("Receipt", { saleId: recordId });
    else navigation.push("Document", { side, documentId: recordId });
  }

  return (
    <ListRow
      title={entry.isCorrection ? t("documents.statement.correction", { name }) : name}
      subtitle={joinDetails([formatDay(entry.date), entry.reference])}
      trailing={
        <Column align="flex-end">
          <Text variant="rowTitle" tone={Number(entry.amount) < 0 ? "green" : undefined}>
            {formatMoney(entry.amount)}
          </Text>
          <Text variant="secondary">{formatMoney(entry.balance)}</Text>
        </Column>
      }
      onPress={openRecord}
    />
  );
}

export function StatementScreen({ route }: ScreenProps<"Statement">): ReactElement {
  const { side, contactId } = route.params;
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useWorkspace();
  const today = useToday();
  const [from, setFrom] = useState(
    format(subMonths(parseISO(today), DEFAULT_MONTH_COUNT), "yyyy-MM-dd")
  );
  const [to, setTo] = useState(today);
  const query = useStatementQuery(side, contactId, { from, to });
  const isTooLong = getProblem(query.error)?.code === "STATEMENT_TOO_LONG";

  function renderStatement({ openingBalance, entries, closingBalance }: Statement): ReactElement {
    const isInCredit = closingBalance.startsWith("-");
    return (
      <>
        <Card>
          <Column gap="xs">
            <Text variant="secondary">
              {joinDetails([
                t(isInCredit ? "documents.statement.inCredit" : `documents.${side}.balance`),
                formatDay(to)
              ])}
            </Text>
            <Text variant="amount">{formatMoney(closingBalance.replace("-", ""))}</Text>
          </Column>
        </Card>
        <RowGroup>
          <ListRow
            title={t("documents.statement.opening")}
            subtitle={formatDay(from)}
            trailing={<Text variant="rowTitle">{formatMoney(openingBalance)}</Text>}
          />
          {entries.map((entry, index) => (
            <EntryRow key={index} side={side} entry={entry} />
          ))}
        </RowGroup>
        {entries.length === 0 && (
          <Text color="textSecondary" align="center">
            {t("documents.statement.empty")}
          </Text>
        )}
      </>
    );
  }

  return (
    <Screen
      title={t("documents.statement.title")}
      subtitle={query.data?.contactName}
      isGrouped
      actions={<ShareStatementButton {...route.params} from={from} to={to} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <Card>
          <DateField
            label={t("documents.statement.from")}
            value={from}
            maxDate={to}
            onChange={setFrom}
          />

          <DateField
            label={t("documents.statement.to")}
            value={to}
            minDate={from}
            maxDate={today}
            onChange={setTo}
          />
        </Card>
        {isTooLong ? (
          <Banner message={describeError(query.error)} />
        ) : (
          <QueryContent query={query} skeleton={<RowGroupSkeleton />}>
            {renderStatement}
          </QueryContent>
        )}
      </ScrollContent>
    </Screen>
  );
}
