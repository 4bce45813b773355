import {
  NOTIFICATION_KINDS_BY_GROUP,
  type NotificationGroup,
  type NotificationKind
} from "@tradehall/shared";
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
  Text,
  useFeedback
} from "../../../components/ui";
import { useIsOnline } from "../../../services/appRuntime";
import { NOTIFICATION_KIND_DEFINITIONS } from "../notificationKinds";
import { useNotificationSettingsQuery, useSetKindMuted } from "../queries";

const GROUPS = Object.keys(NOTIFICATION_KINDS_BY_GROUP) as NotificationGroup[];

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
            <Text color="textSecondary">{t("notifications.settingsIntroduction")}</Text>
            {GROUPS.map(group => (
              <Section key={group} title={t(`notifications.groups.${group}`)}>
                <Card>
                  {NOTIFICATION_KINDS_BY_GROUP[group].map(kind => (
                    <KindSwitch key={kind} kind={kind} isMuted={mutedKinds.includes(kind)} />
                  ))}
                </Card>
              </Section>
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
