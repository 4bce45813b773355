import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Column,
  IconTile,
  QueryContent,
  Row,
  Screen,
  ScreenFooter,
  ScrollContent,
  Text
} from "../../../components/ui";
import { CONNECTORS, type ConnectorName } from "../connectors";
import { useIntegrations, type Integrations } from "../queries";
import { ConnectorBadge } from "./ConnectorBadge";

interface ConnectorScreenProps {
  name: ConnectorName;
  children(integrations: Integrations): ReactNode;
  renderAction(integrations: Integrations): ReactNode;
}

/** A connector's purpose and status, its own content, and its main action. */
export function ConnectorScreen({
  name,
  children,
  renderAction
}: ConnectorScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useIntegrations();
  const { icon, tone, getStatus } = CONNECTORS[name];
  return (
    <Screen title={t(`integrations.${name}.title`)} isGrouped>
      <QueryContent query={query}>
        {integrations => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <Card>
                <Row justify="space-between">
                  <IconTile icon={icon} tone={tone} size={52} />
                  <Column>
                    <ConnectorBadge status={getStatus(integrations)} />
                  </Column>
                </Row>
                <Text>{t(`integrations.${name}.explanation`)}</Text>
              </Card>
              {children(integrations)}
            </ScrollContent>
            <ScreenFooter>{renderAction(integrations)}</ScreenFooter>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
