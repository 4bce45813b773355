import { randomUUID } from "node:crypto";
import { calculateDocumentTotals, formatDocumentNumber } from "@tradehall/shared";
import { subDays, subMinutes } from "date-fns";
import type { ServerContext } from "../../src/context";
import type { SaleInput, SaleLine } from "../../src/modules/pos/sale_schemas";
import { syncSales } from "../../src/modules/pos/sale_sync_service";
import type { DemoData } from "./demo_data";

/** From seven days ago to today. */
const DAILY_SALE_COUNTS = [19, 17, 22, 20, 26, 23, 21, 24];
const MINUTES_BETWEEN_SALES = 13;

function buildSaleLines({ groceryProducts }: DemoData, sequence: number): SaleLine[] {
  // Hampers and tulips are left unsold, so that they stay at their low opening stock.
  const products = groceryProducts.slice(0, -2);
  return products
    .filter((_product, index) =>
      [0, 4, 11]
        .slice(0, 1 + (sequence % 3))
        .includes((index + sequence * 7 + Math.floor(sequence / 9)) % products.length)
    )
    .map((product, index) => ({
      productId: product.id,
      description: product.name,
      qty: (sequence + index) % 4 === 0 ? "2" : "1",
      unitPrice: product.price,
      taxRate: product.taxRate,
      discountPct: "0",
      discountAmount: "0"
    }));
}

export async function createDemoSales(context: ServerContext, demo: DemoData): Promise<void> {
  const { business } = demo.grocery.owner;
  let sequence = 0;
  for (const [dayIndex, saleCount] of DAILY_SALE_COUNTS.entries()) {
    const endTime = subDays(context.clock.getNow(), DAILY_SALE_COUNTS.length - 1 - dayIndex);
    const openedAt = subMinutes(endTime, (saleCount + 1) * MINUTES_BETWEEN_SALES).toISOString();
    const shift = {
      id: randomUUID(),
      locationId: demo.grocery.locationId,
      openFloat: "100",
      openedAt
    };
    const sales = Array.from({ length: saleCount }, (_item, index): SaleInput => {
      sequence += 1;
      const createdAt = subMinutes(endTime, (saleCount - index) * MINUTES_BETWEEN_SALES);
      const lines = buildSaleLines(demo, sequence);
      const { total } = calculateDocumentTotals({ ...business, lines });
      const method = sequence % 5 < 3 ? "card" : "cash";
      return {
        id: randomUUID(),
        businessId: business.id,
        shift,
        contactId: null,
        number: formatDocumentNumber({
          prefix: "POS",
          year: createdAt.getFullYear(),
          sequence,
          deviceSuffix: "02"
        }),
        createdAt: createdAt.toISOString(),
        isCompleted: false,
        pricesIncludeTax: business.pricesIncludeTax,
        lines,
        tenders: [{ method, amount: total }],
        cashReceived: method === "cash" ? total : null
      };
    });
    const results = await syncSales(context, demo.people.cashier, sales);
    const failure = results.find(result => result.status !== "recorded");
    if (failure) throw new Error(`demo sale was not recorded: ${JSON.stringify(failure)}`);
  }
}
