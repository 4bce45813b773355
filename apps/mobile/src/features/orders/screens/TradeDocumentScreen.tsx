import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  Gutter,
  ListRow,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  SplitRow,
  StatusBadge,
  Text,
  ValueRow
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { joinDetails } from "../../documents/documentDisplay";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { TradeLines } from "../components/TradeLines";
import { getTradeDocumentBadge } from "../orderDisplay";
import { useTradeDocumentQuery, type TradeDocument } from "../queries";
import { useTradeDocumentAction } from "../useTradeDocumentAction";

interface DocumentProps {
  document: TradeDocument;
}

function DifferencesSection({ document }: DocumentProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useTradeFormatters(document.currency);
  const { comparison } = document;
  if (!comparison || comparison.differences.length === 0) return null;
  const formattersByKind = {
    qty: formatNumber,
    receivedQty: formatNumber,
    discountPct: formatNumber,
    taxRate: formatPercent,
    unitPrice: formatMoney,
    extraLine: formatMoney
  };
  const difference = new Big(document.total).minus(comparison.expectedTotal);
  return (
    <Section title={t("orders.document.differences")}>
      <RowGroup>
        {comparison.differences.map(({ description, kind, expected, invoiced }, index) => (
          <ListRow
            key={index}
            title={description}
            subtitle={t(`orders.document.differenceKinds.${kind}`, {
              expected: formattersByKind[kind](expected),
              invoiced: formattersByKind[kind](invoiced)
            })}
          />
        ))}
        <Gutter gap="sm">
          <ValueRow
            label={t("orders.document.expectedTotal")}
            value={formatMoney(comparison.expectedTotal)}
          />
          <ValueRow
            label={t(difference.lt(0) ? "orders.document.less" : "orders.document.more")}
            value={formatMoney(difference.abs().toFixed())}
            isStrong
          />
        </Gutter>
      </RowGroup>
    </Section>
  );
}

function DocumentView({
  document,
  onRefresh
}: DocumentProps & { onRefresh(): unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { kind, currency, buyerCurrency, dueDate, orderId, notes } = document;
  const { formatMoney, formatDay } = useTradeFormatters(currency);
  const action = useTradeDocumentAction(document);
  const isBuyer = document.viewerParty === "buyer";
  return (
    <Screen
      title={document.number}
      subtitle={joinDetails([t(`documents.kinds.${kind}.name`), document.sellerName])}
      isGrouped
    >
      <ScrollContent onRefresh={onRefresh}>
        <Card>
          <Column gap="xs">
            <SplitRow trailing={<StatusBadge {...getTradeDocumentBadge(document)} />}>
              <Text variant="secondary">{t("documents.total")}</Text>
            </SplitRow>
            <Text variant="amount">{formatMoney(document.total)}</Text>
            <Text variant="secondary">
              {joinDetails([
                formatDay(document.issueDate),
                dueDate && t(`orders.document.dates.${kind}`, { date: formatDay(dueDate) })
              ])}
            </Text>
            {document.status === "partlyPaid" && (
              <ValueRow label={t("documents.leftToPay")} value={formatMoney(document.openAmount)} />
            )}
          </Column>
          {notes ? <Text>{notes}</Text> : null}
        </Card>
        {isBuyer && buyerCurrency && kind === "invoice" && (
          <Banner
            tone="amber"
            message={t("orders.unlinked.invoice", { currency, buyerCurrency })}
          />
        )}
        {document.status === "cancelled" && document.bill && (
          <Banner message={t("orders.document.cancelledWithBill")} />
        )}
        {document.comparison?.receivesGoods && (
          <Banner tone="blue" icon="truck-outline" message={t("orders.document.receivesGoods")} />
        )}
        <DifferencesSection document={document} />
        <TradeLines record={document} />
        {orderId && (
          <RowGroup>
            <SettingsRow
              icon="package-variant-closed"
              tone="green"
              title={t("orders.document.openOrder")}
              onPress={() => navigation.navigate("MarketOrder", { orderId })}
            />
          </RowGroup>
        )}
      </ScrollContent>
      {action && (
        <ScreenFooter>
          <Button {...action} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function TradeDocumentScreen({ route }: ScreenProps<"TradeDocument">): ReactElement {
  const { t } = useTranslation();
  const query = useTradeDocumentQuery(route.params.documentId);
  return (
    <QueryScreen title={t("orders.document.name")} query={query}>
      {document => <DocumentView document={document} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
