import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Card,
  Column,
  EmptyState,
  Screen,
  SplitRow,
  StatusBadge,
  Text,
  ValueRow
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";
import { TradeLines } from "../../orders/components/TradeLines";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useRequestQuery, type Quotation, type RequestDetail } from "../queries";
import { formatLeadTime, getSourcingBadge } from "../sourcingDisplay";

export interface QuotationProps {
  request: RequestDetail;
  quotation: Quotation;
}

interface QuotationLoaderProps {
  title: string;
  requestId: string;
  sellerId: string;
  children(props: QuotationProps): ReactElement;
}

/** Loads a supplier's present quotation, or shows a screen that says why there is none. */
export function QuotationLoader({
  title,
  requestId,
  sellerId,
  children
}: QuotationLoaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <QueryScreen title={title} query={useRequestQuery(requestId)}>
      {request => {
        const quotation = request.quotations.find(({ seller }) => seller.id === sellerId);
        if (quotation) return children({ request, quotation });
        return (
          <Screen title={title}>
            <EmptyState
              icon="file-cancel-outline"
              title={t("sourcing.quotation.goneTitle")}
              message={t("sourcing.quotation.goneMessage")}
              action={{ label: t("sourcing.quotation.back"), onPress: goBack }}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

export function QuotationContent({ request, quotation }: QuotationProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useTradeFormatters(quotation.currency);
  const missingItems = request.lines
    .filter(({ lineNumber }) => !quotation.lines.some(line => line.lineNumber === lineNumber))
    .map(line => line.description);
  return (
    <>
      <Card>
        <SplitRow trailing={<StatusBadge {...getSourcingBadge(quotation.status)} />}>
          <Text variant="amount">{formatMoney(quotation.total)}</Text>
        </SplitRow>
        {quotation.note ? <Text>{quotation.note}</Text> : null}
        <Column gap="sm">
          <ValueRow
            label={t("sourcing.quotation.leadTime")}
            value={formatLeadTime(quotation.leadDayCount)}
          />
          <ValueRow
            label={t("sourcing.quotation.validUntil")}
            value={formatDay(quotation.validUntil)}
          />
        </Column>
      </Card>
      {missingItems.length > 0 && (
        <Banner
          tone="amber"
          message={t("sourcing.quotation.missing", { items: missingItems.join("; ") })}
        />
      )}
      <TradeLines record={quotation} />
    </>
  );
}
