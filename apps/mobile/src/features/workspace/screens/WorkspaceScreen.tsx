import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
  ScrollContent
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspaceQuery, WorkspaceContext } from "../../business/workspace";
import { NotificationButton } from "../../notifications/components/NotificationButton";
import { InvitationList } from "../../team/components/InvitationList";
import { useInvitationsQuery } from "../../team/queries";
import { AttentionList } from "../components/AttentionList";
import { SalesCard } from "../components/SalesCard";
import { SetupChecklist } from "../components/SetupChecklist";
import { TodayCard } from "../components/TodayCard";
import { ToolGrid } from "../components/ToolGrid";
import { WorkspaceSwitcher } from "../components/WorkspaceSwitcher";

function WorkspaceHome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const invitations = useInvitationsQuery().data ?? [];
  return (
    <Screen
      kind="tab"
      isGrouped
      headerContent={<WorkspaceSwitcher />}
      actions={
        <>
          <IconButton
            icon="magnify"
            label={t("workspace.search.title")}
            onPress={() => navigation.navigate("WorkspaceSearch")}
          />
          <NotificationButton />
        </>
      }
    >
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <InvitationList invitations={invitations} />
        <SalesCard />
        <TodayCard />
        <AttentionList />
        <SetupChecklist />
        <ToolGrid />
      </ScrollContent>
    </Screen>
  );
}

function NoBusinessState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: invitations = [], refetch } = useInvitationsQuery();
  const createAction = {
    label: t("business.createTitle"),
    requiresConnection: true,
    onPress: () => navigation.navigate("CreateBusiness")
  };
  return (
    <Screen
      kind="tab"
      title={t("common.tabs.workspace")}
      isGrouped={invitations.length > 0}
      actions={<NotificationButton />}
    >
      {invitations.length > 0 ? (
        <ScrollContent onRefresh={refetch}>
          <InvitationList invitations={invitations} />
          <Button {...createAction} variant="tonal" />
        </ScrollContent>
      ) : (
        <EmptyState
          icon="storefront-outline"
          title={t("workspace.emptyTitle")}
          message={t("workspace.emptyMessage")}
          action={createAction}
        />
      )}
    </Screen>
  );
}

export function WorkspaceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent
      query={useWorkspaceQuery()}
      renderFrame={state => (
        <Screen kind="tab" title={t("common.tabs.workspace")} isGrouped>
          {state}
        </Screen>
      )}
    >
      {workspace =>
        workspace ? (
          <WorkspaceContext value={workspace}>
            <WorkspaceHome />
          </WorkspaceContext>
        ) : (
          <NoBusinessState />
        )
      }
    </QueryContent>
  );
}
