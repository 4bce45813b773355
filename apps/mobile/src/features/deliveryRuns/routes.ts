import type { RouteTable } from "../../navigation/types";
import type { StopReference } from "./queries";
import { ProofScreen } from "./screens/ProofScreen";
import { EditRunScreen, NewRunScreen } from "./screens/RunFormScreens";
import { OwnRunListScreen, RunListScreen } from "./screens/RunListScreens";
import { RunScreen } from "./screens/RunScreen";
import { StopScreen } from "./screens/StopScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    DeliveryRunList: undefined;
    MyDeliveries: undefined;
    NewDeliveryRun: undefined;
    DeliveryRun: { runId: string };
    EditDeliveryRun: { runId: string };
    DeliveryStop: StopReference;
    DeliveryProof: StopReference;
  }
}

export const deliveryRunsRoutes = {
  DeliveryRunList: {
    path: "delivery-runs",
    component: RunListScreen,
    access: "deliveryRuns.manage"
  },
  MyDeliveries: { path: "my-deliveries", component: OwnRunListScreen, access: "member" },
  NewDeliveryRun: {
    path: "delivery-runs/new",
    component: NewRunScreen,
    access: "deliveryRuns.manage"
  },
  DeliveryRun: { path: "delivery-runs/:runId", component: RunScreen, access: "member" },
  EditDeliveryRun: {
    path: "delivery-runs/:runId/edit",
    component: EditRunScreen,
    access: "deliveryRuns.manage"
  },
  DeliveryStop: {
    path: "delivery-runs/:runId/stops/:stopId",
    component: StopScreen,
    access: "member"
  },
  DeliveryProof: {
    path: "delivery-runs/:runId/stops/:stopId/proof",
    component: ProofScreen,
    access: "member"
  }
} satisfies RouteTable;
