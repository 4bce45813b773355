import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type {
  BookingInput,
  BookingView,
  ChargeInput,
  CheckOutInput,
  DateRange,
  MaintenanceInput,
  ResourceInput,
  ResourceKind
} from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Resource = Schemas["BookableResource"];
export type ResourceAvailability = Schemas["ResourceAvailability"];
export type BookingSpan = Schemas["BookingSpan"];
export type BookingSummary = Schemas["BookingSummary"];
export type Booking = Schemas["Booking"];
export type Bill = NonNullable<Booking["bill"]>;
export type BookingFigures = Schemas["BookingFigures"];
export type MaintenanceRequest = Schemas["MaintenanceRequest"];

type Mutation<Input = void> = UseMutationResult<void, Error, Input>;

const BOOKING_PATH = "/businesses/{businessId}/bookings/{bookingId}";
const RESOURCE_PATH = "/businesses/{businessId}/bookable-resources/{resourceId}";

/** Makes no request without the permission. */
export function useBookingFigures(): BookingFigures | undefined {
  const api = useApi();
  const { businessId, location, hasPermission } = useWorkspace();
  const enabled = hasPermission("bookings.manage");
  const query = { locationId: location.id };
  const { data } = useQuery({
    queryKey: [businessId, "bookingFigures", query],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/booking-figures", { path: { businessId }, query, signal }),
    enabled
  });
  return enabled ? data : undefined;
}

export function useAvailabilityQuery(
  query: DateRange & { kind: ResourceKind; locationId: string }
): UseQueryResult<ResourceAvailability[]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  const sourceKey = `${query.locationId} ${query.kind}`;
  return useQuery({
    queryKey: [businessId, "availability", sourceKey, query],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/availability", { path: { businessId }, query, signal }),
    // The same resources stay on screen, at their scroll position, while another period loads.
    placeholderData: (rows, previous) => (previous?.queryKey[2] === sourceKey ? rows : undefined)
  });
}

export function useResourceQuery(resourceId: string): UseQueryResult<Resource> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "bookableResource", resourceId],
    queryFn: ({ signal }) => api.get(RESOURCE_PATH, { path: { businessId, resourceId }, signal })
  });
}

export function useBookingListQuery(
  filter: { locationId: string; kind: ResourceKind; view: BookingView; resourceId?: string },
  search = ""
): PagedQuery<BookingSummary> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "bookings", filter],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/bookings", {
        path: { businessId },
        query: { ...filter, search, cursor },
        signal
      })
  });
}

export function useBookingQuery(bookingId: string): UseQueryResult<Booking> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "booking", bookingId],
    queryFn: ({ signal }) => api.get(BOOKING_PATH, { path: { businessId, bookingId }, signal })
  });
}

export function useRepairListQuery(filter: {
  locationId: string;
  resourceId?: string;
  status: "open" | "done";
}): PagedQuery<MaintenanceRequest> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "maintenanceRequests", filter],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/maintenance-requests", {
        path: { businessId },
        query: { ...filter, cursor },
        signal
      })
  });
}

export function useSaveResource(resourceId: string): Mutation<ResourceInput> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, resourceId };
  return useBusinessMutation(body => api.put(RESOURCE_PATH, { path, body }));
}

export function useRequestMaintenance(resourceId: string): Mutation<MaintenanceInput> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, resourceId };
  return useBusinessMutation(body =>
    api.post(`${RESOURCE_PATH}/maintenance-requests`, { path, body })
  );
}

export function useSaveBooking(bookingId: string): Mutation<BookingInput> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, bookingId };
  return useBusinessMutation(body => api.put(BOOKING_PATH, { path, body }));
}

export function useBookingStep(bookingId: string, step: "check-in" | "cancellation"): Mutation {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, bookingId };
  return useBusinessMutation(() => api.post(`${BOOKING_PATH}/${step}`, { path }));
}

export function useCheckOut(bookingId: string): Mutation<CheckOutInput> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, bookingId };
  return useBusinessMutation(body => api.post(`${BOOKING_PATH}/check-out`, { path, body }));
}

/** A null input removes the charge. */
export function useSaveCharge(bookingId: string, chargeId: string): Mutation<ChargeInput | null> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, bookingId, chargeId };
  const chargePath = `${BOOKING_PATH}/charges/{chargeId}`;
  return useBusinessMutation(body =>
    body ? api.put(chargePath, { path, body }) : api.delete(chargePath, { path })
  );
}
