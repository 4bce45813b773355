import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type {
  BillOfMaterialsInput,
  WorkOrderCompletion,
  WorkOrderInput,
  WorkOrderStatus
} from "@tradehall/shared";
import { useApi } from "../../services/account";
import { getProblem } from "../../services/api/requestError";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Bill = Schemas["BillOfMaterials"];
export type BillSummary = Schemas["BillOfMaterialsSummary"];
export type WorkOrder = Schemas["WorkOrder"];
export type WorkOrderSummary = Schemas["WorkOrderSummary"];

const BILL_PATH = "/businesses/{businessId}/bills-of-materials/{productId}";
const WORK_ORDER_PATH = "/businesses/{businessId}/work-orders/{workOrderId}";

export function useBillListQuery(
  kind: "all" | "stocked",
  search: string
): PagedQuery<BillSummary & { id: string }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "billsOfMaterials", kind],
    search,
    async fetchPage(cursor, signal) {
      const page = await api.get("/businesses/{businessId}/bills-of-materials", {
        path: { businessId },
        query: { kind, search, cursor },
        signal
      });
      return { ...page, items: page.items.map(bill => ({ ...bill, id: bill.productId })) };
    }
  });
}

/** `bill` is null for a product that has none. */
export function useBillQuery(productId: string): UseQueryResult<{ bill: Bill | null }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "billOfMaterials", productId],
    async queryFn({ signal }) {
      try {
        return { bill: await api.get(BILL_PATH, { path: { businessId, productId }, signal }) };
      } catch (error) {
        if (getProblem(error)?.code === "NOT_FOUND") return { bill: null };
        throw error;
      }
    }
  });
}

export function useSaveBill(
  productId: string
): UseMutationResult<Bill, Error, BillOfMaterialsInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body => api.put(BILL_PATH, { path: { businessId, productId }, body }));
}

export function useRemoveBill(productId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() => api.delete(BILL_PATH, { path: { businessId, productId } }));
}

export function useProductionSummaryQuery(): UseQueryResult<Schemas["ProductionSummary"]> {
  const api = useApi();
  const { businessId, location, hasPermission } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "productionSummary", location.id],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/production-summary", {
        path: { businessId },
        query: { locationId: location.id },
        signal
      }),
    enabled: hasPermission("billsOfMaterials.manage")
  });
}

export function useWorkOrderListQuery(status: WorkOrderStatus): PagedQuery<WorkOrderSummary> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "workOrders", location.id, status],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/work-orders", {
        path: { businessId },
        query: { locationId: location.id, status, cursor },
        signal
      })
  });
}

export function useWorkOrderQuery(workOrderId: string): UseQueryResult<WorkOrder> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "workOrder", workOrderId],
    queryFn: ({ signal }) => api.get(WORK_ORDER_PATH, { path: { businessId, workOrderId }, signal })
  });
}

export function useCreateWorkOrder(): UseMutationResult<WorkOrder, Error, WorkOrderInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/work-orders", { path: { businessId }, body })
  );
}

export function useCompleteWorkOrder(
  workOrderId: string
): UseMutationResult<WorkOrder, Error, WorkOrderCompletion> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post(`${WORK_ORDER_PATH}/completion`, { path: { businessId, workOrderId }, body })
  );
}

export function useCancelWorkOrder(workOrderId: string): UseMutationResult<WorkOrder, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post(`${WORK_ORDER_PATH}/cancellation`, { path: { businessId, workOrderId } })
  );
}
