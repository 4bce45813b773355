import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { CashMovementFields } from "@tradehall/shared";
import { useState } from "react";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";
import { forgetShift, useRegisterStore } from "./registerStore";
import { getSaleQueue } from "./saleQueue";

export type ShiftReport = Schemas["ShiftReport"];

export function useShiftListQuery(): PagedQuery<Schemas["ShiftSummary"]> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "shifts", location.id],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/shifts", {
        path: { businessId },
        query: { locationId: location.id, cursor },
        signal
      })
  });
}

export function useShiftReportQuery(shiftId: string): UseQueryResult<ShiftReport> {
  const api = useApi();
  const { businessId } = useWorkspace();
  const register = useRegisterStore();
  return useQuery({
    queryKey: [businessId, "shift", shiftId],
    staleTime: 0,
    async queryFn({ signal }) {
      const { shift } = register.getState();
      // A shift that was opened offline and has no sales is not on the server yet.
      if (shift?.id === shiftId)
        await api.post("/businesses/{businessId}/shifts", {
          path: { businessId },
          body: shift,
          signal
        });
      const report = await api.get("/businesses/{businessId}/shifts/{shiftId}", {
        path: { businessId, shiftId },
        signal
      });
      if (report.state === "closed") forgetShift(register, shiftId);
      return report;
    }
  });
}

/** Keeps one id for as long as the form is open, so that a retry records nothing twice. */
export function useRecordCashMovement(
  shiftId: string
): UseMutationResult<void, Error, CashMovementFields> {
  const { api, runtime } = useAccount();
  const { businessId } = useWorkspace();
  const [id] = useState(() => runtime.services.device.generateId());
  return useBusinessMutation(fields =>
    api.post("/businesses/{businessId}/shifts/{shiftId}/cash-movements", {
      path: { businessId, shiftId },
      body: { ...fields, id }
    })
  );
}

export function useCloseShift(
  shiftId: string
): UseMutationResult<void, Error, { countedCash: string }> {
  const account = useAccount();
  const { businessId } = useWorkspace();
  const register = useRegisterStore();
  return useBusinessMutation(async body => {
    await getSaleQueue(account).flushItems();
    await account.api.post("/businesses/{businessId}/shifts/{shiftId}/close", {
      path: { businessId, shiftId },
      body
    });
    forgetShift(register, shiftId);
  });
}
