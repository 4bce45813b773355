import type { RouteTable } from "../../navigation/types";
import { EditProfileScreen } from "./screens/EditProfileScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    EditProfile: undefined;
  }
}

export const profileRoutes = {
  EditProfile: { path: "profile/edit", component: EditProfileScreen }
} satisfies RouteTable;
