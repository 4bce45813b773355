import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { DiningTableInput, OptionGroupInput, OrderItemStatus } from "@tradehall/shared";
import { useEffect } from "react";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useGeneratedId } from "../../services/appRuntime";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type OpenOrder = Schemas["OpenOrder"];
export type OrderItem = Schemas["OpenOrderItem"];
export type OrderSummary = Schemas["OpenOrderSummary"];
export type DiningTable = Schemas["DiningTable"];
export type OptionGroup = Schemas["OptionGroup"];
export type KitchenTicket = Schemas["KitchenTicket"];
export type Seating = Schemas["SeatingInput"];
type Command<Input = void> = UseMutationResult<void, Error, Input>;
type OrderCommand<Input = void> = UseMutationResult<OpenOrder, Error, Input>;

// The socket only hints at changes, so a screen that missed one recovers within this interval.
const REFETCH_INTERVAL_MS = 20_000;

export function getOrderQueryKey(businessId: string, orderId: string): QueryKey {
  return [businessId, "openOrders", "order", orderId];
}

/** A query that refetches whenever an order of the business changes, and after each reconnection. */
function useLiveQuery<Data>(
  queryKey: QueryKey,
  fetchData: (signal: AbortSignal) => Promise<Data>,
  isEnabled = true
): UseQueryResult<Data> {
  const { realtime } = useAccount();
  const { businessId } = useWorkspace();
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchData(signal),
    enabled: isEnabled,
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS
  });
  const { refetch } = query;
  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribers = [
      realtime.subscribe("openOrder.changed", event => {
        if (event.businessId === businessId) void refetch();
      }),
      realtime.subscribeToConnect(() => void refetch())
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [realtime, businessId, isEnabled, refetch]);
  return query;
}

export function useFloorQuery(): UseQueryResult<Schemas["Floor"]> {
  const api = useApi();
  const { businessId, location, hasPermission } = useWorkspace();
  return useLiveQuery(
    [businessId, "openOrders", "floor", location.id],
    signal =>
      api.get("/businesses/{businessId}/floor", {
        path: { businessId },
        query: { locationId: location.id },
        signal
      }),
    hasPermission("openOrders.serve")
  );
}

export function useOrderQuery(orderId: string): UseQueryResult<OpenOrder> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useLiveQuery(getOrderQueryKey(businessId, orderId), signal =>
    api.get("/businesses/{businessId}/open-orders/{orderId}", {
      path: { businessId, orderId },
      signal
    })
  );
}

export function useKitchenQuery(): UseQueryResult<KitchenTicket[]> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return useLiveQuery([businessId, "openOrders", "kitchen", location.id], signal =>
    api.get("/businesses/{businessId}/kitchen-tickets", {
      path: { businessId },
      query: { locationId: location.id },
      signal
    })
  );
}

/** Shows the returned order at once, and refreshes the floor and the kitchen. */
export function useOrderMutation<Input = void>(
  mutationFn: (input: Input) => Promise<OpenOrder>
): OrderCommand<Input> {
  const { queryClient } = useAccount();
  const { businessId } = useWorkspace();
  return useMutation({
    mutationFn,
    onSuccess: order => queryClient.setQueryData(getOrderQueryKey(businessId, order.id), order),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [businessId, "openOrders"] })
  });
}

/** Opens a new order, or with `orderId` changes where that order is. */
export function useSaveSeating(orderId?: string): OrderCommand<Seating> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  const id = useGeneratedId();
  return useOrderMutation(seating =>
    orderId
      ? api.put("/businesses/{businessId}/open-orders/{orderId}/seating", {
          path: { businessId, orderId },
          body: { seating }
        })
      : api.post("/businesses/{businessId}/open-orders", {
          path: { businessId },
          body: { id, locationId: location.id, seating }
        })
  );
}

export function useVoidItem(
  orderId: string,
  itemId: string
): OrderCommand<{ voidedQty: number; reason: string }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useOrderMutation(body =>
    api.post("/businesses/{businessId}/open-orders/{orderId}/items/{itemId}/voids", {
      path: { businessId, orderId, itemId },
      body
    })
  );
}

export function useServeItems(orderId: string): OrderCommand<string[]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useOrderMutation(itemIds =>
    api.post("/businesses/{businessId}/open-orders/{orderId}/servings", {
      path: { businessId, orderId },
      body: { itemIds }
    })
  );
}

export function useCloseOrder(orderId: string): OrderCommand {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useOrderMutation(() =>
    api.post("/businesses/{businessId}/open-orders/{orderId}/close", {
      path: { businessId, orderId }
    })
  );
}

/** Stays pending until the tickets have reloaded, so that a button cannot act on an outdated one. */
export function useSetItemStatuses(
  orderId: string
): Command<{ itemIds: string[]; status: OrderItemStatus }> {
  const { api, queryClient } = useAccount();
  const { businessId } = useWorkspace();
  return useMutation({
    mutationFn: body =>
      api.put("/businesses/{businessId}/open-orders/{orderId}/item-statuses", {
        path: { businessId, orderId },
        body
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [businessId, "openOrders"] })
  });
}

export function useTableListQuery(): UseQueryResult<DiningTable[]> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "diningTables", location.id],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/dining-tables", {
        path: { businessId },
        query: { locationId: location.id },
        signal
      })
  });
}

export function useSaveTable(tableId: string): Command<DiningTableInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/dining-tables/{tableId}", {
      path: { businessId, tableId },
      body
    })
  );
}

export function useRemoveTable(): Command<string> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(tableId =>
    api.delete("/businesses/{businessId}/dining-tables/{tableId}", {
      path: { businessId, tableId }
    })
  );
}

export function useOptionGroupsQuery(): UseQueryResult<OptionGroup[]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "optionGroups"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/option-groups", { path: { businessId }, signal })
  });
}

export function useSaveOptionGroup(groupId: string): Command<OptionGroupInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/option-groups/{groupId}", {
      path: { businessId, groupId },
      body
    })
  );
}

export function useRemoveOptionGroup(groupId: string): Command {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete("/businesses/{businessId}/option-groups/{groupId}", {
      path: { businessId, groupId }
    })
  );
}
