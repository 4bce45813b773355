import { workDateSchema } from "@tradehall/shared";
import { useToday } from "../business/useToday";

/** Returns a route's date, or today if it is missing or a link has malformed it. */
export function useLinkedDate(date: string | undefined): string {
  const today = useToday();
  return workDateSchema.safeParse(date).data ?? today;
}
