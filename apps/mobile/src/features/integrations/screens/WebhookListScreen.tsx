import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListRow, RowGroup } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { ConnectorBadge } from "../components/ConnectorBadge";
import { ConnectorScreen } from "../components/ConnectorScreen";
import { describeTopics, getWebhookName, getWebhookStatus } from "../webhookDisplay";

export function WebhookListScreen({ navigation }: ScreenProps<"WebhookList">): ReactElement {
  const { t } = useTranslation();
  return (
    <ConnectorScreen
      name="webhooks"
      renderAction={() => (
        <Button
          label={t("integrations.webhooks.add")}
          requiresConnection
          onPress={() => navigation.navigate("NewWebhook")}
        />
      )}
    >
      {({ webhooks }) =>
        webhooks.length > 0 && (
          <RowGroup>
            {webhooks.map(webhook => (
              <ListRow
                key={webhook.id}
                title={getWebhookName(webhook)}
                subtitle={describeTopics(webhook)}
                trailing={<ConnectorBadge status={getWebhookStatus(webhook)} />}
                onPress={() => navigation.navigate("Webhook", { webhookId: webhook.id })}
              />
            ))}
          </RowGroup>
        )
      }
    </ConnectorScreen>
  );
}
