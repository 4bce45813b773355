import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    EditProfile: undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const profileRoutes = {
  EditProfile: { path: "profile/edit", getComponent: () => loadScreens().EditProfileScreen }
} satisfies RouteTable;
