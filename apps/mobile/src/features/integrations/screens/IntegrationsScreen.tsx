import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent, RowGroup, Screen, ScrollContent, Text } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { ConnectorBadge } from "../components/ConnectorBadge";
import { CONNECTORS, type ConnectorName } from "../connectors";
import { useIntegrations } from "../queries";

export function IntegrationsScreen({ navigation }: ScreenProps<"Integrations">): ReactElement {
  const { t } = useTranslation();
  const query = useIntegrations();
  return (
    <Screen title={t("integrations.title")} isGrouped>
      <QueryContent query={query}>
        {integrations => (
          <ScrollContent onRefresh={query.refetch}>
            <RowGroup>
              {(Object.keys(CONNECTORS) as ConnectorName[]).map(name => {
                const { icon, tone, route, getStatus } = CONNECTORS[name];
                return (
                  <SettingsRow
                    key={name}
                    icon={icon}
                    tone={tone}
                    title={t(`integrations.${name}.title`)}
                    subtitle={t(`integrations.${name}.summary`)}
                    trailing={<ConnectorBadge status={getStatus(integrations)} />}
                    onPress={() => navigation.navigate(route)}
                  />
                );
              })}
            </RowGroup>
            <Text variant="secondary">{t("integrations.footnote")}</Text>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
