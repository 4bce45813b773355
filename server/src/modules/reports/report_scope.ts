import { sumDecimals, toAmountString } from "@tradehall/shared";
import Big from "big.js";
import type { Database } from "../../db/query";
import { getLocationIds } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import { getPreviousPeriod, splitPeriod } from "./periods";
import type {
  Figure,
  Period,
  RecordFilter,
  ReportPoint,
  ReportQuery,
  ReportRow,
  ReportSection
} from "./report_schemas";

/** What one report covers, and the snapshot that it reads. */
export interface ReportScope {
  database: Database;
  business: Business;
  locationIds: string[];
  hasAllLocations: boolean;
  period: Period;
  previousPeriod: Period;
}

export interface DailyAmount {
  day: string;
  amount: Big.BigSource;
}

export function createReportScope(
  database: Database,
  member: Member,
  { startDate, endDate, locationId }: ReportQuery
): ReportScope {
  const locationIds = locationId ? [locationId] : getLocationIds(member);
  return {
    database,
    business: member.business,
    locationIds,
    hasAllLocations: member.hasAllLocations && locationIds.length === member.locations.length,
    period: { startDate, endDate },
    previousPeriod: getPreviousPeriod({ startDate, endDate })
  };
}

export function createFigure(
  scope: ReportScope,
  amount: Big.BigSource,
  previousAmount: Big.BigSource | null
): Figure {
  const { currency } = scope.business;
  return {
    amount: toAmountString(amount, currency),
    previousAmount: previousAmount === null ? null : toAmountString(previousAmount, currency)
  };
}

export function sumFigures(scope: ReportScope, figures: Figure[]): Figure {
  const isCompared = figures.every(figure => figure.previousAmount !== null);
  return createFigure(
    scope,
    sumDecimals(figures.map(figure => figure.amount)),
    isCompared ? sumDecimals(figures.map(figure => figure.previousAmount ?? 0)) : null
  );
}

/** Returns a sum for each key, the largest first. */
export function sumFiguresByKey<Item extends Figure>(
  scope: ReportScope,
  items: Item[],
  getKey: (item: Item) => string
): { key: string; figure: Figure }[] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return [...groups]
    .map(([key, group]) => ({ key, figure: sumFigures(scope, group) }))
    .sort((first, second) => new Big(second.figure.amount).cmp(first.figure.amount));
}

export function negateFigure(scope: ReportScope, { amount, previousAmount }: Figure): Figure {
  return createFigure(
    scope,
    new Big(amount).neg(),
    previousAmount === null ? null : new Big(previousAmount).neg()
  );
}

export function createTermRow(term: string, figure: Figure, records?: RecordFilter): ReportRow {
  return { labelType: "term", label: term, ...figure, records };
}

/** Labels a row with `name`, or with `fallbackTerm` if the name is missing or empty. */
export function createLabel(
  name: string | null,
  fallbackTerm: string
): Pick<ReportRow, "labelType" | "label"> {
  return name ? { labelType: "name", label: name } : { labelType: "term", label: fallbackTerm };
}

export function createSection(
  scope: ReportScope,
  key: ReportSection["key"],
  rows: ReportRow[]
): ReportSection & { total: Figure } {
  return { key, rows, total: sumFigures(scope, rows) };
}

function sumDailyAmounts(amounts: DailyAmount[], { startDate, endDate }: Period): Big {
  return sumDecimals(
    amounts.filter(({ day }) => day >= startDate && day <= endDate).map(({ amount }) => amount)
  );
}

export function createSeries(scope: ReportScope, amounts: DailyAmount[]): ReportPoint[] {
  return splitPeriod(scope.period).map(period => ({
    ...period,
    amount: toAmountString(sumDailyAmounts(amounts, period), scope.business.currency)
  }));
}
