import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    BillingSchedules: undefined;
    BillingSchedule: { projectId: string };
    EditBillingSchedule: { projectId: string };
    BillProgress: { projectId: string };
    ReleaseRetention: { projectId: string };
  }
}

const access = "progressBilling.manage";

const loadScreens = (): typeof import("./screens") => require("./screens");

export const progressBillingRoutes = {
  BillingSchedules: {
    path: "stage-billing",
    getComponent: () => loadScreens().ScheduleListScreen,
    access
  },
  BillingSchedule: {
    path: "stage-billing/:projectId",
    getComponent: () => loadScreens().ScheduleScreen,
    access
  },
  EditBillingSchedule: {
    path: "stage-billing/:projectId/edit",
    getComponent: () => loadScreens().EditScheduleScreen,
    access
  },
  BillProgress: {
    path: "stage-billing/:projectId/bill",
    getComponent: () => loadScreens().BillProgressScreen,
    access
  },
  ReleaseRetention: {
    path: "stage-billing/:projectId/release",
    getComponent: () => loadScreens().ReleaseRetentionScreen,
    access
  }
} satisfies RouteTable;
