import { NOTIFICATION_KINDS, type NotificationKind } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  IconTile,
  QueryContent,
  Screen,
  ScrollContent,
  Section,
  SwitchRow,
  useFeedback
} from "../../../components/ui";
import { useIsOnline } from "../../../services/appRuntime";
import { NOTIFICATION_KIND_DEFINITIONS } from "../notificationKinds";
import { useNotificationSettingsQuery, useSetKindMuted } from "../queries";

function KindSwitch({ kind, isMuted }: { kind: NotificationKind; isMuted: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showErrorToast } = useFeedback();
  const { mutate, isPending, variables } = useSetKindMuted(kind);
  const { icon, tone } = NOTIFICATION_KIND_DEFINITIONS[kind];
  return (
    <SwitchRow
      label={t(`notifications.kinds.${kind}.label`)}
      leading={<IconTile icon={icon} tone={tone} />}
      value={!(isPending ? variables : isMuted)}
      isDisabled={isPending || !isOnline}
      onChange={isEnabled => mutate(!isEnabled, { onError: showErrorToast })}
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("notifications.settingsTitle")} isGrouped>
      <QueryContent query={useNotificationSettingsQuery()}>
        {({ mutedKinds }) => (
          <ScrollContent>
            <Section title={t("notifications.settingsSection")}>
              <Card>
                {NOTIFICATION_KINDS.map(kind => (
                  <KindSwitch key={kind} kind={kind} isMuted={mutedKinds.includes(kind)} />
                ))}
              </Card>
            </Section>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
