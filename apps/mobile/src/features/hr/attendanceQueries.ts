import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { AttendanceInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useServices } from "../../services/appRuntime";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type AttendanceRecord = Schemas["AttendanceRecord"];
export type AttendanceDetail = Schemas["AttendanceDetail"];
export type TeamAttendance = Schemas["TeamAttendance"];
export type TimeClock = Schemas["TimeClock"];
export type Timesheet = Schemas["Timesheet"];
export type ClockAction = "clockIn" | "startBreak" | "endBreak" | "clockOut";

export function useTimeClockQuery(): UseQueryResult<TimeClock> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "timeClock"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/time-clock", { path: { businessId }, signal }),
    staleTime: 0
  });
}

export function useClockAction(): UseMutationResult<void, Error, ClockAction> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { businessId, location } = useWorkspace();
  const { device, geolocation } = useServices();
  const path = { businessId };

  async function sendAction(action: ClockAction): Promise<TimeClock> {
    if (action === "clockOut") return api.post("/businesses/{businessId}/time-clock/out", { path });
    if (action !== "clockIn") {
      const body = { isOnBreak: action === "startBreak" };
      return api.put("/businesses/{businessId}/time-clock/break", { path, body });
    }
    const position = await geolocation.getPosition();
    const body = { id: device.generateId(), locationId: location.id, position };
    return api.post("/businesses/{businessId}/time-clock/in", { path, body });
  }

  return useBusinessMutation(async action => {
    queryClient.setQueryData([businessId, "timeClock"], await sendAction(action));
  });
}

export function useTimesheetQuery(membershipId: string, date: string): UseQueryResult<Timesheet> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "timesheet", membershipId, date],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/timesheets/{membershipId}", {
        path: { businessId, membershipId },
        query: { date },
        signal
      }),
    staleTime: 0
  });
}

export function useTeamAttendanceQuery(date: string): UseQueryResult<TeamAttendance> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "teamAttendance", date],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/timesheets", {
        path: { businessId },
        query: { date },
        signal
      }),
    staleTime: 0
  });
}

export function useAttendanceRecordQuery(recordId: string): UseQueryResult<AttendanceDetail> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "attendanceRecord", recordId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/attendance/{recordId}", {
        path: { businessId, recordId },
        signal
      }),
    staleTime: 0
  });
}

export function useCorrectAttendance(
  recordId: string
): UseMutationResult<void, Error, AttendanceInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/attendance/{recordId}", {
      path: { businessId, recordId },
      body
    })
  );
}

export function useRemoveAttendance(recordId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete("/businesses/{businessId}/attendance/{recordId}", { path: { businessId, recordId } })
  );
}
