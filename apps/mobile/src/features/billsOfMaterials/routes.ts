import type { WorkOrderStatus } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";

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

const loadScreens = (): typeof import("./screens") => require("./screens");

export const billsOfMaterialsRoutes = {
  BillsOfMaterials: {
    path: "bills-of-materials",
    getComponent: () => loadScreens().BillListScreen,
    access
  },
  BillOfMaterials: {
    path: "bills-of-materials/:productId",
    getComponent: () => loadScreens().BillScreen,
    access
  },
  EditBillOfMaterials: {
    path: "bills-of-materials/:productId/edit",
    getComponent: () => loadScreens().EditBillScreen,
    access
  },
  WorkOrders: {
    path: "work-orders",
    getComponent: () => loadScreens().WorkOrderListScreen,
    access
  },
  NewWorkOrder: {
    path: "bills-of-materials/:productId/make",
    getComponent: () => loadScreens().NewWorkOrderScreen,
    access
  },
  WorkOrder: {
    path: "work-orders/:workOrderId",
    getComponent: () => loadScreens().WorkOrderScreen,
    access
  },
  CompleteWorkOrder: {
    path: "work-orders/:workOrderId/complete",
    getComponent: () => loadScreens().CompleteWorkOrderScreen,
    access
  }
} satisfies RouteTable;
