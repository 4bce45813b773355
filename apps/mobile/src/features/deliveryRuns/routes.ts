import type { RouteTable } from "../../navigation/types";
import type { StopReference } from "./queries";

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

const loadScreens = (): typeof import("./screens") => require("./screens");

export const deliveryRunsRoutes = {
  DeliveryRunList: {
    path: "delivery-runs",
    getComponent: () => loadScreens().RunListScreen,
    access: "deliveryRuns.manage"
  },
  MyDeliveries: {
    path: "my-deliveries",
    getComponent: () => loadScreens().OwnRunListScreen,
    access: "member"
  },
  NewDeliveryRun: {
    path: "delivery-runs/new",
    getComponent: () => loadScreens().NewRunScreen,
    access: "deliveryRuns.manage"
  },
  DeliveryRun: {
    path: "delivery-runs/:runId",
    getComponent: () => loadScreens().RunScreen,
    access: "member"
  },
  EditDeliveryRun: {
    path: "delivery-runs/:runId/edit",
    getComponent: () => loadScreens().EditRunScreen,
    access: "deliveryRuns.manage"
  },
  DeliveryStop: {
    path: "delivery-runs/:runId/stops/:stopId",
    getComponent: () => loadScreens().StopScreen,
    access: "member"
  },
  DeliveryProof: {
    path: "delivery-runs/:runId/stops/:stopId/proof",
    getComponent: () => loadScreens().ProofScreen,
    access: "member"
  }
} satisfies RouteTable;
