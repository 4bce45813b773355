import type { RouteTable } from "../../navigation/types";
import { WorkspaceSearchScreen } from "./screens/WorkspaceSearchScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    WorkspaceSearch: undefined;
  }
}

export const workspaceRoutes = {
  WorkspaceSearch: { path: "search", component: WorkspaceSearchScreen, access: "member" }
} satisfies RouteTable;
