import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { DateRange, EventInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type CalendarItem = Schemas["CalendarItem"];
export type CalendarEvent = Schemas["CalendarEvent"];
export type CalendarScope = "own" | "everyone";

const EVENT_PATH = "/businesses/{businessId}/calendar/events/{eventId}";

export function useCalendarItems(
  range: DateRange,
  scope: CalendarScope
): UseQueryResult<CalendarItem[]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "calendar", range, scope],
    queryFn: () =>
      api.get("/businesses/{businessId}/calendar", {
        path: { businessId },
        query: { ...range, scope }
      })
  });
}

export function useCalendarPeople(): UseQueryResult<Schemas["CalendarPerson"][]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "calendarPeople"],
    queryFn: () => api.get("/businesses/{businessId}/calendar/people", { path: { businessId } })
  });
}

export function useEvent(eventId: string): UseQueryResult<CalendarEvent> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "event", eventId],
    queryFn: () => api.get(EVENT_PATH, { path: { businessId, eventId } })
  });
}

export function useSaveEvent(eventId: string): UseMutationResult<CalendarEvent, Error, EventInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((body: EventInput) =>
    api.put(EVENT_PATH, { path: { businessId, eventId }, body })
  );
}

export function useRemoveEvent(eventId: string): UseMutationResult<void, Error, { date?: string }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((query: { date?: string }) =>
    api.delete(EVENT_PATH, { path: { businessId, eventId }, query })
  );
}
