import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  IconButton,
  QueryContent,
  RowGroup,
  Screen,
  ScrollContent,
  StatusBadge,
  Text
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import type { Schemas } from "../../../services/api/types";
import { SettingsRow } from "../components/SettingsRow";
import { useDevicesQuery, useRevokeDevice } from "../queries";
import { useConfirmedAction } from "../useConfirmedAction";

function DeviceRow({
  device: { id, name, isCurrent, lastActiveAt }
}: {
  device: Schemas["Device"];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const revokeDevice = useRevokeDevice();

  function confirmRevocation(): Promise<void> {
    return runConfirmedAction({
      title: t("settings.devices.revokeTitle", { name }),
      message: t("settings.devices.revokeMessage"),
      confirmLabel: t("profile.signOut"),
      run: () => revokeDevice.mutateAsync(id)
    });
  }

  return (
    <SettingsRow
      icon="cellphone"
      tone={isCurrent ? "green" : "blue"}
      title={name}
      subtitle={
        isCurrent
          ? t("settings.devices.activeNow")
          : t("settings.devices.lastActive", { time: formatDateTime(lastActiveAt) })
      }
      trailing={
        isCurrent ? (
          <StatusBadge label={t("settings.devices.current")} tone="green" />
        ) : (
          <IconButton
            icon="logout"
            tone="red"
            label={t("settings.devices.revoke", { name })}
            requiresConnection
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDevicesQuery();
  return (
    <Screen title={t("settings.devices.title")} isGrouped>
      <QueryContent query={query}>
        {devices => (
          <ScrollContent onRefresh={query.refetch}>
            <RowGroup>
              {devices.map(device => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </RowGroup>
            <Text variant="secondary" align="center">
              {t("settings.devices.explanation")}
            </Text>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
