import { isAwaitingDecision } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  StatusBadge,
  Text,
  ValueRow
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspaceQuery } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { MenuButton } from "../../social/components/MenuButton";
import { useSafetyActions } from "../../social/useSafetyActions";
import { QuotationRow } from "../components/QuotationRow";
import { useRequestMutation, useRequestQuery, type RequestDetail } from "../queries";
import { compareQuotations } from "../quotationComparison";
import { getSourcingBadge } from "../sourcingDisplay";

interface RequestProps {
  request: RequestDetail;
}

function RequestMenu({ request }: RequestProps): ReactElement | null {
  const { t } = useTranslation();
  const runConfirmed = useConfirmedAction();
  const { createReportAction } = useSafetyActions();
  const { mutateAsync } = useRequestMutation();
  const { id: requestId, title } = request;
  const canClose = request.canManage && isAwaitingDecision(request.status);

  function closeRequest(): void {
    void runConfirmed({
      title: t("sourcing.close.title", { title }),
      message: t("sourcing.close.message"),
      confirmLabel: t("sourcing.close.action"),
      run: () =>
        mutateAsync(api =>
          api.post("/sourcing-requests/{requestId}/closure", { path: { requestId } })
        )
    });
  }

  if (request.isOwn && !canClose) return null;
  return (
    <MenuButton
      label={t("documents.moreActions")}
      title={title}
      actions={[
        canClose
          ? {
              label: t("sourcing.close.action"),
              icon: "cancel",
              tone: "red",
              requiresConnection: true,
              onPress: closeRequest
            }
          : createReportAction("sourcingRequest", requestId)
      ]}
    />
  );
}

function SummaryCard({ request }: RequestProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDate } = useFormatters();
  const { details, area, neededBy, status } = request;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="screenTitle" role="heading">
          {request.title}
        </Text>
        <Row gap="sm">
          <StatusBadge {...getSourcingBadge(status)} />
          <Text variant="secondary">{t(`marketplace.categories.${request.category}`)}</Text>
        </Row>
      </Column>
      {details ? <Text>{details}</Text> : null}
      <Column gap="sm">
        <ValueRow label={t("sourcing.request.buyer")} value={request.buyerName} />
        {area ? <ValueRow label={t("sourcing.request.area")} value={area} /> : null}
        {neededBy && (
          <ValueRow label={t("sourcing.request.neededBy")} value={formatDay(neededBy)} />
        )}
        {status === "open" && (
          <ValueRow label={t("sourcing.request.openUntil")} value={formatDate(request.expiresAt)} />
        )}
      </Column>
    </Card>
  );
}

function NextStep({ request }: RequestProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const workspace = useWorkspaceQuery().data;
  const { id: requestId, status, quotations } = request;
  const orderId = quotations.find(quotation => quotation.orderId)?.orderId;
  const hasQuoted = quotations.some(({ seller }) => seller.id === workspace?.businessId);

  function renderContent(): ReactElement | null {
    if (orderId)
      return (
        <Button
          label={t("sourcing.request.openOrder")}
          onPress={() => navigation.navigate("MarketOrder", { orderId })}
        />
      );
    if (request.isBuyer && quotations.length > 1)
      return (
        <Button
          label={t("sourcing.compare.title")}
          onPress={() => navigation.navigate("CompareQuotations", { requestId })}
        />
      );
    if (request.isOwn || !(hasQuoted ? isAwaitingDecision(status) : status === "open")) return null;
    if (!workspace?.hasPermission("marketplace.sell"))
      return (
        <Banner
          tone="blue"
          icon="information-outline"
          message={t("sourcing.request.sellersOnly")}
        />
      );
    return (
      <Button
        label={t(hasQuoted ? "sourcing.quote.edit" : "sourcing.quote.title")}
        requiresConnection
        onPress={() => navigation.navigate("QuoteRequest", { requestId })}
      />
    );
  }

  const content = renderContent();
  return content && <ScreenFooter>{content}</ScreenFooter>;
}

export function RequestScreen({ route }: ScreenProps<"SourcingRequest">): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const query = useRequestQuery(route.params.requestId);
  const title = t("sourcing.request.title");
  return (
    <QueryScreen title={title} query={query}>
      {request => (
        <Screen title={title} isGrouped actions={<RequestMenu request={request} />}>
          <ScrollContent onRefresh={query.refetch}>
            {request.isRemoved && <Banner message={t("sourcing.request.removed")} />}
            {request.isBuyer && request.status === "open" && request.quotations.length === 0 && (
              <Banner tone="blue" icon="clock-outline" message={t("sourcing.request.waiting")} />
            )}
            <SummaryCard request={request} />
            {request.quotations.length > 0 && (
              <Section
                title={t(
                  request.isBuyer ? "sourcing.request.quotations" : "sourcing.request.ownQuotation"
                )}
              >
                <RowGroup>
                  {compareQuotations(request).map(quotation => (
                    <QuotationRow key={quotation.id} requestId={request.id} quotation={quotation} />
                  ))}
                </RowGroup>
              </Section>
            )}
            <Section title={t("orders.items")}>
              <RowGroup>
                {request.lines.map(({ lineNumber, description, qty, unit }) => (
                  <ListRow
                    key={lineNumber}
                    title={description}
                    trailing={
                      <Text>
                        {t(`products.quantities.${unit}`, { quantity: formatNumber(qty) })}
                      </Text>
                    }
                  />
                ))}
              </RowGroup>
            </Section>
          </ScrollContent>
          <NextStep request={request} />
        </Screen>
      )}
    </QueryScreen>
  );
}
