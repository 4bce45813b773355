import { MAX_DOCUMENT_LINE_COUNT } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Member } from "../businesses/business_schemas";
import { addDaysToDate } from "../documents/document_dates";
import { toBusinessDate } from "../businesses/business_time";
import { selectLowStockRows } from "./reorder_repository";
import type { LowStockRow, ReorderProposal, ReorderProposals } from "./reorder_schemas";

const TARGET_LEVEL_MULTIPLE = 2;
const OPEN_ORDER_DAY_COUNT = 30;

/** Returns the whole packs, at least the supplier's minimum, that bring stock to twice the reorder level. */
function calculatePackCount(row: LowStockRow): string {
  const packCount = new Big(row.reorderLevel)
    .times(TARGET_LEVEL_MULTIPLE)
    .minus(row.stockQty)
    .minus(row.onOrderQty)
    .div(row.unitsPerPack)
    .round(0, Big.roundUp);
  return packCount.gt(row.minPackCount) ? packCount.toFixed() : row.minPackCount;
}

export async function listReorderProposals(
  context: ServerContext,
  { business, userId }: Member,
  locationId: string
): Promise<ReorderProposals> {
  const today = toBusinessDate(business, context.clock.getNow());
  const orderedSince = addDaysToDate(today, -OPEN_ORDER_DAY_COUNT);
  const filter = { businessId: business.id, locationId, userId, orderedSince };
  const rows = await selectLowStockRows(context.pool, filter, MAX_DOCUMENT_LINE_COUNT + 1);

  const proposalsBySupplierId = new Map<string | null, ReorderProposal>();
  for (const row of rows.slice(0, MAX_DOCUMENT_LINE_COUNT)) {
    const { supplierId, supplierName } = row;
    const proposal = proposalsBySupplierId.get(supplierId) ?? {
      supplierId,
      supplierName,
      lines: []
    };
    proposal.lines.push({ ...row, qty: calculatePackCount(row) });
    proposalsBySupplierId.set(supplierId, proposal);
  }
  return {
    proposals: [...proposalsBySupplierId.values()],
    hasMore: rows.length > MAX_DOCUMENT_LINE_COUNT
  };
}
