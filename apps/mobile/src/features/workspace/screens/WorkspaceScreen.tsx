import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryContent, Screen, ScrollContent } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspaceQuery, WorkspaceContext } from "../../business/workspace";
import { AttentionList } from "../components/AttentionList";
import { SalesCard } from "../components/SalesCard";
import { ToolGrid } from "../components/ToolGrid";
import { WorkspaceSwitcher } from "../components/WorkspaceSwitcher";

function WorkspaceHome(): ReactElement {
  const queryClient = useQueryClient();
  return (
    <Screen kind="tab" isGrouped headerContent={<WorkspaceSwitcher />}>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <SalesCard />
        <AttentionList />
        <ToolGrid />
      </ScrollContent>
    </Screen>
  );
}

function NoBusinessState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen kind="tab" title={t("common.tabs.workspace")}>
      <EmptyState
        icon="storefront-outline"
        title={t("workspace.emptyTitle")}
        message={t("workspace.emptyMessage")}
        action={{
          label: t("business.createTitle"),
          requiresConnection: true,
          onPress: () => navigation.navigate("CreateBusiness")
        }}
      />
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
