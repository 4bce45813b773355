import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, Column, IconButton, Row, Text } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import type { Schemas } from "../../../services/api/types";
import { useWorkspace } from "../../business/workspace";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { describePermission } from "../../team/accessLabels";
import { ConnectorScreen } from "../components/ConnectorScreen";
import { useRevokeApiKey } from "../queries";

function ApiKeyCard({
  apiKey: { id, name, keySuffix, permissions, lastUsedAt, isWorking }
}: {
  apiKey: Schemas["ApiKey"];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useWorkspace();
  const runConfirmedAction = useConfirmedAction();
  const revokeApiKey = useRevokeApiKey();
  const usage = lastUsedAt
    ? t("integrations.lastUsed", { time: formatDateTime(lastUsedAt) })
    : t("integrations.neverUsed");
  const revocation = {
    title: t("integrations.apiKeys.revokeTitle", { name }),
    message: t("integrations.apiKeys.revokeMessage"),
    confirmLabel: t("integrations.apiKeys.revoke"),
    run: () => revokeApiKey.mutateAsync(id)
  };
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary">
            {t("integrations.apiKeys.suffix", { keySuffix })} · {usage}
          </Text>
        </Column>
        <IconButton
          icon="trash-can-outline"
          tone="red"
          label={t("integrations.apiKeys.revokeName", { name })}
          requiresConnection
          onPress={() => runConfirmedAction(revocation)}
        />
      </Row>
      <Text variant="secondary">{permissions.map(describePermission).join(" · ")}</Text>
      {!isWorking && <Banner message={t("integrations.apiKeys.suspended")} />}
    </Card>
  );
}

export function ApiKeyListScreen({ navigation }: ScreenProps<"ApiKeyList">): ReactElement {
  const { t } = useTranslation();
  return (
    <ConnectorScreen
      name="apiKeys"
      renderAction={() => (
        <Button
          label={t("integrations.apiKeys.add")}
          requiresConnection
          onPress={() => navigation.navigate("NewApiKey")}
        />
      )}
    >
      {({ apiKeys }) => apiKeys.map(apiKey => <ApiKeyCard key={apiKey.id} apiKey={apiKey} />)}
    </ConnectorScreen>
  );
}
