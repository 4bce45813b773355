import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  StatusBadge,
  useFeedback
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import { useIsOnline } from "../../../services/appRuntime";
import { useMembershipsQuery } from "../../business/queries";
import { useSelectWorkspace } from "../../business/workspace";
import { NOTIFICATION_KIND_DEFINITIONS } from "../notificationKinds";
import { useMarkRead, useNotificationsQuery, type Notification } from "../queries";

function NotificationRow({
  notification,
  onPress
}: {
  notification: Notification;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { kind, parameters, actorName, businessName, createdAt, isRead } = notification;
  const { icon, tone } = NOTIFICATION_KIND_DEFINITIONS[kind];
  return (
    <ListRow
      maxTitleLineCount={4}
      title={t(`notifications.kinds.${kind}.text`, {
        replace: { ...parameters, actorName, businessName }
      })}
      subtitle={[businessName, formatDateTime(createdAt)].filter(Boolean).join(" · ")}
      leading={<IconTile icon={icon} tone={tone} size={44} />}
      trailing={isRead ? undefined : <StatusBadge label={t("notifications.new")} tone="green" />}
      onPress={onPress}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { showAlert, showErrorToast } = useFeedback();
  const selectWorkspace = useSelectWorkspace();
  const memberships = useMembershipsQuery();
  const query = useNotificationsQuery();
  const markRead = useMarkRead();
  // A newer server can send a kind that this release does not know.
  const notifications = query.data?.filter(({ kind }) => kind in NOTIFICATION_KIND_DEFINITIONS);

  function openNotification({
    id,
    kind,
    isRead,
    businessId,
    businessName,
    subjectId
  }: Notification): void {
    if (!isRead && isOnline) markRead.mutate(id);
    // The notification may announce a change of the user's own access.
    void memberships.refetch();
    const { requiresMembership, openSubject } = NOTIFICATION_KIND_DEFINITIONS[kind];
    if (requiresMembership) {
      const member = memberships.data?.find(({ business }) => business.id === businessId);
      if (!member)
        return showAlert(
          t("common.states.deniedTitle"),
          t("business.accessLost", { name: businessName })
        );
      selectWorkspace({ businessId: member.business.id });
    }
    openSubject(navigation, subjectId);
  }

  return (
    <Screen
      title={t("notifications.title")}
      actions={
        <>
          {query.data?.some(({ isRead }) => !isRead) && (
            <IconButton
              icon="check-all"
              label={t("notifications.markAllRead")}
              requiresConnection
              onPress={() => markRead.mutate(null, { onError: showErrorToast })}
            />
          )}
          <IconButton
            icon="tune-variant"
            label={t("notifications.settingsTitle")}
            onPress={() => navigation.navigate("NotificationSettings")}
          />
        </>
      }
    >
      <PagedList
        query={query}
        items={notifications}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
