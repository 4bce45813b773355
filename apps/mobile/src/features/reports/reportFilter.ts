import { createStore, useStore } from "zustand";
import { memoizePerAccount, useAccount } from "../../services/account";
import { useWorkspace } from "../business/workspace";
import { getPresetPeriod, type Period, type PeriodPreset } from "./periods";

interface FilterState {
  selection: PeriodPreset | Period;
  /** Undefined for all the member's locations. */
  locationId?: string;
}

export interface ReportFilter extends FilterState {
  period: Period;
  locationName?: string;
  setFilter(change: Partial<FilterState>): void;
}

const getFilterStore = memoizePerAccount(() =>
  createStore<FilterState>(() => ({ selection: "last7Days" }))
);

/** The period and location that all report screens share. */
export function useReportFilter(): ReportFilter {
  const { member, toCalendarDay } = useWorkspace();
  const store = getFilterStore(useAccount());
  const { selection, locationId } = useStore(store);
  // The stored location can belong to a business that is no longer selected.
  const location = member.locations.find(location => location.id === locationId);
  return {
    selection,
    period:
      typeof selection === "string"
        ? getPresetPeriod(selection, toCalendarDay(new Date()))
        : selection,
    locationId: location?.id,
    locationName: member.locations.length === 1 ? member.locations[0]?.name : location?.name,
    setFilter: store.setState
  };
}
