import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Text, useFeedback } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { ConnectorScreen } from "../components/ConnectorScreen";
import { DisconnectButton } from "../components/DisconnectButton";
import { SecretRow } from "../components/SecretRow";
import { useConnectCalendarFeed, useDisconnect } from "../queries";

export function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const connect = useConnectCalendarFeed();
  const disconnect = useDisconnect("calendar-feed");
  return (
    <ConnectorScreen
      name="calendarFeed"
      renderAction={({ calendarFeed }) =>
        calendarFeed ? (
          <DisconnectButton
            name={t("integrations.calendarFeed.name")}
            consequence={t("integrations.calendarFeed.disconnectMessage")}
            onDisconnect={disconnect.mutateAsync}
          />
        ) : (
          <Button
            label={t("integrations.connect")}
            isLoading={connect.isPending}
            requiresConnection
            onPress={() => connect.mutate(undefined, { onError: showErrorToast })}
          />
        )
      }
    >
      {({ calendarFeed }) =>
        calendarFeed && (
          <>
            <Card>
              <SecretRow label={t("integrations.calendarFeed.address")} value={calendarFeed.url} />
              <Text variant="secondary">
                {calendarFeed.lastReadAt
                  ? t("integrations.lastUsed", { time: formatDateTime(calendarFeed.lastReadAt) })
                  : t("integrations.neverUsed")}
              </Text>
            </Card>
            <Text variant="secondary">{t("integrations.calendarFeed.instructions")}</Text>
          </>
        )
      }
    </ConnectorScreen>
  );
}
