import { useAppRuntime } from "../../services/appRuntime";
import { useWorkspace } from "./workspace";

/** Returns today in the business's time zone, as "YYYY-MM-DD". */
export function useToday(): string {
  return useWorkspace().toCalendarDay(useAppRuntime().clock.getNow());
}
