import type { RouteTable } from "../../navigation/types";
import { BillProgressScreen } from "./screens/BillProgressScreen";
import { EditScheduleScreen } from "./screens/EditScheduleScreen";
import { ReleaseRetentionScreen } from "./screens/ReleaseRetentionScreen";
import { ScheduleListScreen } from "./screens/ScheduleListScreen";
import { ScheduleScreen } from "./screens/ScheduleScreen";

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

export const progressBillingRoutes = {
  BillingSchedules: { path: "stage-billing", component: ScheduleListScreen, access },
  BillingSchedule: { path: "stage-billing/:projectId", component: ScheduleScreen, access },
  EditBillingSchedule: {
    path: "stage-billing/:projectId/edit",
    component: EditScheduleScreen,
    access
  },
  BillProgress: { path: "stage-billing/:projectId/bill", component: BillProgressScreen, access },
  ReleaseRetention: {
    path: "stage-billing/:projectId/release",
    component: ReleaseRetentionScreen,
    access
  }
} satisfies RouteTable;
