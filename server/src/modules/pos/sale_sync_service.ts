import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { ApiError, parseInput } from "../../http/api_error";
import type { Caller } from "../../http/route";
import { createNotAMemberError, findMember } from "../businesses/access_service";
import { flagSale, holdSale, isSaleRecorded, recordSale } from "./sale_recording_service";
import { saleInputSchema, type SaleInput, type SaleSyncResult } from "./sale_schemas";

function syncSale(
  context: ServerContext,
  caller: Caller,
  sale: SaleInput
): Promise<"recorded" | "held"> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    const member = await findMember(transaction, sale.businessId, caller.userId);
    if (member?.status === "active") {
      const reasons = await recordSale(transaction, member, caller, sale, now);
      if (reasons.length > 0) await flagSale(transaction, sale, reasons, now);
      return "recorded";
    }
    if (await isSaleRecorded(transaction, caller, sale)) return "recorded";
    if (!member?.hasJoined || !sale.isCompleted)
      throw createNotAMemberError(sale.businessId, caller.userId);
    await holdSale(transaction, member, caller, sale, now);
    return "held";
  });
}

/** Gives each sale its own validation, transaction and result, in the order sent. */
export async function syncSales(
  context: ServerContext,
  caller: Caller,
  sales: { id: string }[]
): Promise<SaleSyncResult[]> {
  const results: SaleSyncResult[] = [];
  for (const sale of sales) {
    try {
      results.push({
        id: sale.id,
        status: await syncSale(context, caller, parseInput(saleInputSchema, sale))
      });
    } catch (error) {
      if (error instanceof ApiError) {
        results.push({ id: sale.id, status: "refused", problem: error.problem });
      } else {
        context.logger.error({ err: error, saleId: sale.id }, "sale sync failed");
        results.push({ id: sale.id, status: "failed" });
      }
    }
  }
  return results;
}
