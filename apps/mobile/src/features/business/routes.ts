import type { RouteTable } from "../../navigation/types";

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

const loadScreens = (): typeof import("./screens") => require("./screens");

export const businessRoutes = {
  CreateBusiness: {
    path: "businesses/new",
    getComponent: () => loadScreens().CreateBusinessScreen
  },
  BusinessSettings: {
    path: "business",
    getComponent: () => loadScreens().BusinessSettingsScreen,
    access: "member"
  },
  BusinessDetails: {
    path: "business/details",
    getComponent: () => loadScreens().BusinessDetailsScreen,
    access: "business.manage"
  },
  LocationList: {
    path: "locations",
    getComponent: () => loadScreens().LocationListScreen,
    access: "business.manage"
  },
  NewLocation: {
    path: "locations/new",
    getComponent: () => loadScreens().NewLocationScreen,
    access: "business.manage"
  },
  EditLocation: {
    path: "locations/:locationId",
    getComponent: () => loadScreens().EditLocationScreen,
    access: "business.manage"
  },
  Modules: {
    path: "business/modules",
    getComponent: () => loadScreens().ModulesScreen,
    access: "business.own"
  },
  Plan: {
    path: "business/plan",
    getComponent: () => loadScreens().PlanScreen,
    access: "business.own"
  },
  CloseBusiness: {
    path: "business/close",
    getComponent: () => loadScreens().CloseBusinessScreen,
    access: "business.own"
  }
} satisfies RouteTable;
