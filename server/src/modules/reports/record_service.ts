import { toAmountString } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { keyDateSchema, keyTimeSchema, loadPage, type Page } from "../../http/pagination";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import {
  createAccountSource,
  createDebtSource,
  createPurchaseSource,
  createSalesSource,
  selectRecords,
  type RecordSource
} from "./record_repository";
import type { RecordFilter, RecordQuery, ReportRecord } from "./report_schemas";
import type { ReportScope } from "./report_scope";
import { runInReportScope } from "./report_service";

const recordKeySchema = z.tuple([keyDateSchema, keyTimeSchema, z.string().regex(/^[\w-]+$/)]);

/** The accounts that the reports without cost figures show. */
const COST_FREE_ACCOUNT_PATTERN = /^(sales|receivables|payables|tax[A-Z]\w+|expense:\w+)$/;

function createSource(scope: ReportScope, member: Member, filter: RecordFilter): RecordSource {
  switch (filter.type) {
    case "account":
    case "balance":
      if (!COST_FREE_ACCOUNT_PATTERN.test(filter.key))
        assertPermission(member, "products.viewCost");
      return createAccountSource(scope, filter);
    case "expenses":
      return createAccountSource(scope, { type: filter.type, key: "" });
    case "purchases":
    case "supplier":
    case "purchasedProduct":
      assertPermission(member, "products.viewCost");
      return createPurchaseSource(scope, filter);
    case "receivables":
    case "payables":
      return createDebtSource(scope, filter.type, filter.key);
    default:
      return createSalesSource(scope, filter);
  }
}

export function listReportRecords(
  context: ServerContext,
  member: Member,
  query: RecordQuery
): Promise<Page<ReportRecord>> {
  return runInReportScope(context, member, query, async scope => {
    const source = createSource(scope, member, query);
    const { items, nextCursor } = await loadPage(query, {
      keySchema: recordKeySchema,
      getKey: (record: ReportRecord & { day: string }): [string, string, string] => [
        record.day,
        record.occurredAt,
        record.id
      ],
      selectRows: (afterKey, rowLimit) => selectRecords(scope, source, afterKey, rowLimit)
    });
    return {
      items: items.map(record => ({
        ...record,
        amount: toAmountString(record.amount, member.business.currency)
      })),
      nextCursor
    };
  });
}
