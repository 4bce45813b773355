import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, RowGroup, StatusBadge, Text, useFeedback } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { describeError } from "../../../i18n/describeError";
import { useWorkspace } from "../../business/workspace";
import type { DocumentSummary } from "../../documents/queries";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { getOrderBadge, getOrderTitle } from "../orderDisplay";
import { useSendOnTradehall, useTradeLinkQuery } from "../queries";

/** On a document for a contact on Tradehall: its marketplace order, or a way to send it there. */
export function DocumentTradeSection({
  document
}: {
  document: DocumentSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasPermission } = useWorkspace();
  const { showToast, showAlert } = useFeedback();
  const link = useTradeLinkQuery(document).data;
  const { mutate, isPending } = useSendOnTradehall(document);
  const { id: documentId, side, contactName: name } = document;

  if (link?.order) {
    const { order } = link;
    return (
      <RowGroup>
        <SettingsRow
          icon="package-variant-closed"
          tone="green"
          title={getOrderTitle(order)}
          subtitle={t("marketplace.title")}
          trailing={<StatusBadge {...getOrderBadge(order)} />}
          onPress={() => navigation.push("MarketOrder", { orderId: order.id })}
        />
      </RowGroup>
    );
  }
  if (link?.isSent) {
    return (
      <RowGroup>
        <SettingsRow
          icon="send-check-outline"
          tone="green"
          title={t("orders.sending.sent")}
          subtitle={t("orders.sending.sentHint", { name })}
          onPress={() => navigation.push("TradeDocument", { documentId })}
        />
      </RowGroup>
    );
  }
  if (!link?.canSend || !hasPermission(`${side}.manage`)) return null;
  return (
    <Card>
      <Text>{t(`orders.sending.${side}`, { name })}</Text>
      <Button
        label={t("orders.sending.action")}
        icon="send-outline"
        isLoading={isPending}
        requiresConnection
        onPress={() =>
          mutate(undefined, {
            onSuccess: () => showToast(t("orders.sending.done", { name })),
            onError: error => showAlert(t("settings.refusalTitle"), describeError(error))
          })
        }
      />
    </Card>
  );
}
