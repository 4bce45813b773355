import { listStaff } from "../hr/staff_service";
import { sumMinutes, sumPay } from "../payroll/pay_calculation";
import type { PayItem } from "../payroll/payroll_schemas";
import { listLabourCosts } from "../payroll/payroll_service";
import type { ReportContent, ReportRow } from "./report_schemas";
import { createFigure, createLabel, createSection, type ReportScope } from "./report_scope";

type RowLabel = Pick<ReportRow, "labelType" | "label">;

/** Prices hours on the day they were worked, so it also covers those that no run has posted. */
export async function buildLabourReport(scope: ReportScope): Promise<ReportContent> {
  const { database, business, locationIds } = scope;
  const { currency } = business;
  const items = await listLabourCosts(database, business, locationIds, scope.period);
  const previousItems = await listLabourCosts(
    database,
    business,
    locationIds,
    scope.previousPeriod
  );

  function createRows(label: RowLabel, isMatch: (item: PayItem) => boolean): ReportRow[] {
    const [matches, previousMatches] = [items.filter(isMatch), previousItems.filter(isMatch)];
    if (matches.length + previousMatches.length === 0) return [];
    const figure = createFigure(
      scope,
      sumPay(matches, currency),
      sumPay(previousMatches, currency)
    );
    return [{ ...label, ...figure, minutes: sumMinutes(matches) }];
  }

  const byPayType = createSection(scope, "byPayType", [
    ...createRows(createLabel(null, "hoursWorked"), item => !!item.rate && item.kind === "worked"),
    ...createRows(createLabel(null, "paidLeave"), item => !!item.rate && item.kind === "leave"),
    ...createRows(createLabel(null, "hoursWithoutRate"), item => item.rate === null)
  ]);
  const memberRows = (await listStaff(database, business.id)).flatMap(({ membershipId, name }) =>
    createRows(createLabel(name, "noMember"), item => item.membershipId === membershipId)
  );
  return {
    headline: byPayType.total,
    series: [],
    sections: [byPayType, createSection(scope, "byMember", memberRows)]
  };
}
