import { toAmountString } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInSnapshot } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import { loadPage, timeKeySchema, type Page, type TimeKey } from "../../http/pagination";
import type { Business, Member } from "../businesses/business_schemas";
import { getAccountBalance } from "../ledger/ledger_service";
import {
  selectCashMovements,
  selectMethodTotals,
  selectShiftPage,
  selectShiftSummary
} from "./shift_report_repository";
import type { ShiftListQuery, ShiftReport, ShiftSummary } from "./shift_schemas";
import { assertShiftAccess } from "./shift_service";

export async function getUnpaidTips(database: Database, business: Business): Promise<string> {
  const balance = await getAccountBalance(database, business.id, "tipsPayable");
  return toAmountString(balance.neg(), business.currency);
}

export function getShiftReport(
  context: ServerContext,
  member: Member,
  shiftId: string
): Promise<ShiftReport> {
  return runInSnapshot(context.pool, async transaction => {
    const summary = requireRecord(
      await selectShiftSummary(transaction, member.business.id, shiftId),
      `shiftId ${shiftId}`
    );
    assertShiftAccess(member, summary);
    return {
      ...summary,
      unpaidTips: await getUnpaidTips(transaction, member.business),
      methodTotals: await selectMethodTotals(transaction, shiftId),
      cashMovements: await selectCashMovements(transaction, shiftId)
    };
  });
}

export function listShifts(
  context: ServerContext,
  member: Member,
  query: ShiftListQuery
): Promise<Page<ShiftSummary>> {
  const userId = member.permissions.includes("pos.manage") ? null : member.userId;
  return loadPage<ShiftSummary, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: shift => [shift.openedAt, shift.id],
    selectRows: (afterKey, rowLimit) =>
      selectShiftPage(context.pool, { locationId: query.locationId, userId }, afterKey, rowLimit)
  });
}
