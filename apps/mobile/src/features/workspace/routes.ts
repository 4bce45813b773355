import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    WorkspaceSearch: undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const workspaceRoutes = {
  WorkspaceSearch: {
    path: "search",
    getComponent: () => loadScreens().WorkspaceSearchScreen,
    access: "member"
  }
} satisfies RouteTable;
