import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Column,
  Gutter,
  ListRow,
  PagedList,
  Screen,
  ScreenFooter,
  SplitRow,
  StatusBadge,
  Text,
  useFeedback
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ListItemScreen } from "../../team/components/ListItemScreen";
import { ConnectorBadge } from "../components/ConnectorBadge";
import { DisconnectButton } from "../components/DisconnectButton";
import { SecretRow } from "../components/SecretRow";
import {
  useDeliveries,
  useIntegrations,
  useRemoveWebhook,
  useTestWebhook,
  type Delivery,
  type Webhook
} from "../queries";
import {
  describeAttempt,
  describeTopics,
  getWebhookName,
  getWebhookStatus
} from "../webhookDisplay";

const DELIVERY_TONES = { pending: "blue", delivered: "green", failed: "red" } as const;

function DeliveryRow({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useWorkspace();
  const { eventType, status, attemptCount, createdAt } = delivery;
  const details = [
    formatDateTime(createdAt),
    describeAttempt(delivery),
    attemptCount > 1 && t("integrations.webhooks.attempts", { attemptCount })
  ];
  return (
    <ListRow
      title={eventType}
      subtitle={details.filter(Boolean).join(" · ")}
      trailing={
        <StatusBadge
          label={t(`integrations.webhooks.deliveryStatuses.${status}`)}
          tone={DELIVERY_TONES[status]}
        />
      }
    />
  );
}

function WebhookDetail({ webhook }: { webhook: Webhook }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast, showErrorToast } = useFeedback();
  const testWebhook = useTestWebhook(webhook.id);
  const removeWebhook = useRemoveWebhook(webhook.id);
  const name = getWebhookName(webhook);

  const header = (
    <Gutter gap="lg">
      <SplitRow trailing={<ConnectorBadge status={getWebhookStatus(webhook)} />}>
        <Text variant="rowTitle">{describeTopics(webhook)}</Text>
      </SplitRow>
      <SecretRow label={t("integrations.webhooks.address")} value={webhook.url} />
      <SecretRow label={t("integrations.webhooks.secret")} value={webhook.secret} />
      <DisconnectButton
        name={name}
        consequence={t("integrations.webhooks.disconnectMessage")}
        onDisconnect={() => removeWebhook.mutateAsync().then(goBack)}
      />
      <Text variant="label" role="heading">
        {t("integrations.webhooks.log")}
      </Text>
    </Gutter>
  );

  return (
    <Screen title={name}>
      <Column isFlexible>
        <PagedList
          query={useDeliveries(webhook.id)}
          header={header}
          renderItem={delivery => <DeliveryRow delivery={delivery} />}
          emptyState={
            <Gutter>
              <Text color="textSecondary">{t("integrations.webhooks.emptyLog")}</Text>
            </Gutter>
          }
        />
      </Column>
      <ScreenFooter>
        <Button
          label={t("integrations.webhooks.test")}
          isLoading={testWebhook.isPending}
          requiresConnection
          onPress={() =>
            testWebhook.mutate(undefined, {
              onSuccess: delivery => showToast(describeAttempt(delivery)),
              onError: showErrorToast
            })
          }
        />
      </ScreenFooter>
    </Screen>
  );
}

export function WebhookScreen({ route }: ScreenProps<"Webhook">): ReactElement {
  const { t } = useTranslation();
  const query = useIntegrations();
  return (
    <ListItemScreen
      title={t("integrations.webhooks.title")}
      query={{ ...query, data: query.data?.webhooks }}
      id={route.params.webhookId}
    >
      {webhook => <WebhookDetail webhook={webhook} />}
    </ListItemScreen>
  );
}
