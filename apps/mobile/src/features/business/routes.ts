import type { RouteTable } from "../../navigation/types";
import { BusinessDetailsScreen } from "./screens/BusinessDetailsScreen";
import { BusinessSettingsScreen } from "./screens/BusinessSettingsScreen";
import { CloseBusinessScreen } from "./screens/CloseBusinessScreen";
import { CreateBusinessScreen } from "./screens/CreateBusinessScreen";
import { EditLocationScreen } from "./screens/EditLocationScreen";
import { LocationListScreen } from "./screens/LocationListScreen";
import { ModulesScreen } from "./screens/ModulesScreen";
import { NewLocationScreen } from "./screens/NewLocationScreen";
import { PlanScreen } from "./screens/PlanScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    CreateBusiness: undefined;
    BusinessSettings: undefined;
    BusinessDetails: undefined;
    LocationList: undefined;
    NewLocation: undefined;
    EditLocation: { locationId: string };
    Modules: undefined;
    Plan: undefined;
    CloseBusiness: undefined;
  }
}

export const businessRoutes = {
  CreateBusiness: { path: "businesses/new", component: CreateBusinessScreen },
  BusinessSettings: { path: "business", component: BusinessSettingsScreen, access: "member" },
  BusinessDetails: {
    path: "business/details",
    component: BusinessDetailsScreen,
    access: "business.manage"
  },
  LocationList: { path: "locations", component: LocationListScreen, access: "business.manage" },
  NewLocation: { path: "locations/new", component: NewLocationScreen, access: "business.manage" },
  EditLocation: {
    path: "locations/:locationId",
    component: EditLocationScreen,
    access: "business.manage"
  },
  Modules: { path: "business/modules", component: ModulesScreen, access: "business.own" },
  Plan: { path: "business/plan", component: PlanScreen, access: "business.own" },
  CloseBusiness: { path: "business/close", component: CloseBusinessScreen, access: "business.own" }
} satisfies RouteTable;
