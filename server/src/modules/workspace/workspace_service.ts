import { TZDate } from "@date-fns/tz";
import { hasPermission, toAmountString } from "@tradehall/shared";
import { addDays, eachDayOfInterval, format, startOfDay, subDays } from "date-fns";
import type { ServerContext } from "../../context";
import type { Member } from "../businesses/business_schemas";
import { countLowStockProducts } from "./low_stock_repository";
import { selectSalesTotals } from "./sales_figures_repository";
import type { WorkspaceSummary } from "./workspace_schemas";

async function getSalesFigures(
  context: ServerContext,
  member: Member,
  locationId: string
): Promise<Pick<WorkspaceSummary, "dailySales" | "lastWeekTotal">> {
  if (!hasPermission(member, "reports.view")) return { dailySales: null, lastWeekTotal: null };
  const { currency, timeZone } = member.business;
  const now = new TZDate(context.clock.getNow(), timeZone);
  const weekAgo = subDays(now, 7);
  const days = eachDayOfInterval({ start: weekAgo, end: now });
  const [lastWeekTotal = 0, ...dayTotals] = await selectSalesTotals(context.pool, locationId, [
    { startTime: startOfDay(weekAgo), endTime: weekAgo },
    ...days.map(day => ({ startTime: day, endTime: startOfDay(addDays(day, 1)) }))
  ]);
  return {
    lastWeekTotal: toAmountString(lastWeekTotal, currency),
    dailySales: days.map((day, index) => ({
      date: format(day, "yyyy-MM-dd"),
      total: toAmountString(dayTotals[index] ?? 0, currency)
    }))
  };
}

export async function getWorkspaceSummary(
  context: ServerContext,
  member: Member,
  locationId: string
): Promise<WorkspaceSummary> {
  const [salesFigures, lowStockCount] = await Promise.all([
    getSalesFigures(context, member, locationId),
    hasPermission(member, "products.manage")
      ? countLowStockProducts(context.pool, member.business.id, locationId)
      : 0
  ]);
  return { ...salesFigures, lowStockCount };
}
