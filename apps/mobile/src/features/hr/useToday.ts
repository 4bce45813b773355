import { useAppRuntime } from "../../services/appRuntime";
import { useWorkspace } from "../business/workspace";

/** Returns the business's present day, as "YYYY-MM-DD". */
export function useToday(): string {
  return useWorkspace().toCalendarDay(useAppRuntime().clock.getNow());
}
