import type { Permission } from "@tradehall/shared";
import type { ReactElement, ReactNode } from "react";
import { AccessDeniedState, QueryContent, Screen } from "../../../components/ui";
import { useWorkspaceQuery, WorkspaceContext } from "../workspace";

/** Provides the selected workspace to a business screen, if the member may open it. */
export function WorkspaceGate({
  access,
  children
}: {
  access: Permission | "member";
  children: ReactNode;
}): ReactElement {
  return (
    <QueryContent
      query={useWorkspaceQuery()}
      renderFrame={state => <Screen isGrouped>{state}</Screen>}
    >
      {workspace =>
        workspace && (access === "member" || workspace.hasPermission(access)) ? (
          <WorkspaceContext key={workspace.businessId} value={workspace}>
            {children}
          </WorkspaceContext>
        ) : (
          <Screen>
            <AccessDeniedState />
          </Screen>
        )
      }
    </QueryContent>
  );
}
