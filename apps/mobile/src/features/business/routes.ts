import type { RouteTable } from "../../navigation/types";
import { CreateBusinessScreen } from "./screens/CreateBusinessScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    CreateBusiness: undefined;
  }
}

export const businessRoutes = {
  CreateBusiness: { path: "businesses/new", component: CreateBusinessScreen }
} satisfies RouteTable;
