import type { WorkOrderStatus } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import { BillListScreen } from "./screens/BillListScreen";
import { BillScreen } from "./screens/BillScreen";
import { CompleteWorkOrderScreen } from "./screens/CompleteWorkOrderScreen";
import { EditBillScreen } from "./screens/EditBillScreen";
import { NewWorkOrderScreen } from "./screens/NewWorkOrderScreen";
import { WorkOrderListScreen } from "./screens/WorkOrderListScreen";
import { WorkOrderScreen } from "./screens/WorkOrderScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    BillsOfMaterials: undefined;
    BillOfMaterials: { productId: string };
    EditBillOfMaterials: { productId: string };
    WorkOrders: { status?: WorkOrderStatus } | undefined;
    NewWorkOrder: { productId: string };
    WorkOrder: { workOrderId: string };
    CompleteWorkOrder: { workOrderId: string };
  }
}

const access = "billsOfMaterials.manage";

export const billsOfMaterialsRoutes = {
  BillsOfMaterials: { path: "bills-of-materials", component: BillListScreen, access },
  BillOfMaterials: { path: "bills-of-materials/:productId", component: BillScreen, access },
  EditBillOfMaterials: {
    path: "bills-of-materials/:productId/edit",
    component: EditBillScreen,
    access
  },
  WorkOrders: { path: "work-orders", component: WorkOrderListScreen, access },
  NewWorkOrder: {
    path: "bills-of-materials/:productId/make",
    component: NewWorkOrderScreen,
    access
  },
  WorkOrder: { path: "work-orders/:workOrderId", component: WorkOrderScreen, access },
  CompleteWorkOrder: {
    path: "work-orders/:workOrderId/complete",
    component: CompleteWorkOrderScreen,
    access
  }
} satisfies RouteTable;
