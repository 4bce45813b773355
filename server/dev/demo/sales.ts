import { randomUUID } from "node:crypto";
import {
  calculateDocumentTotals,
  contactInputSchema,
  formatDocumentNumber
} from "@tradehall/shared";
import Big from "big.js";
import { subDays, subMinutes } from "date-fns";
import type { ServerContext } from "../../src/context";
import { getActiveMember } from "../../src/modules/businesses/access_service";
import type { Member } from "../../src/modules/businesses/business_schemas";
import { addContact } from "../../src/modules/contacts/contact_service";
import { closeShift, recordCashMovement } from "../../src/modules/pos/cash_drawer_service";
import { refundSale } from "../../src/modules/pos/refund_service";
import type { SaleInput, SaleLine } from "../../src/modules/pos/sale_schemas";
import { syncSales } from "../../src/modules/pos/sale_sync_service";
import { getShiftReport } from "../../src/modules/pos/shift_report_service";
import type { ShiftInput } from "../../src/modules/pos/shift_schemas";
import type { DemoData } from "./demo_data";

/** From seven days ago to today. */
const DAILY_SALE_COUNTS = [19, 17, 22, 20, 26, 23, 21, 24];
/** Of each closed shift. Today's is still open. */
const CASH_DIFFERENCES = ["0", "0", "0.5", "0", "0", "0", "-2.1"];
const MINUTES_BETWEEN_SALES = 13;
const ACCOUNT_SALE_INTERVAL = 42;
const FLAGGED_SALE_SEQUENCE = 164;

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

function buildSale(
  demo: DemoData,
  shift: ShiftInput,
  sequence: number,
  createdAt: Date,
  accountContactId: string
): SaleInput {
  const { business } = demo.grocery.owner;
  const lines = buildSaleLines(demo, sequence);
  const { total } = calculateDocumentTotals({ ...business, lines });
  const paidMethod = sequence % 5 < 3 ? "card" : "cash";
  const method = sequence % ACCOUNT_SALE_INTERVAL === 0 ? "account" : paidMethod;
  return {
    id: randomUUID(),
    businessId: business.id,
    shift,
    contactId: method === "account" ? accountContactId : null,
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
}

/** Returns the sale as made offline with a discount that its cashier may not give. */
function toFlaggedSale(sale: SaleInput, currency: string): SaleInput {
  const lines = sale.lines.map(line => ({ ...line, discountPct: "25" }));
  const { total } = calculateDocumentTotals({ ...sale, currency, lines });
  return {
    ...sale,
    lines,
    isCompleted: true,
    tenders: [{ method: "cash", amount: total }],
    cashReceived: total
  };
}

async function recordSales(
  context: ServerContext,
  demo: DemoData,
  sales: SaleInput[]
): Promise<void> {
  const results = await syncSales(context, demo.people.cashier, sales);
  const failure = results.find(result => result.status !== "recorded");
  if (failure) throw new Error(`demo sale was not recorded: ${JSON.stringify(failure)}`);
}

async function finishShift(
  context: ServerContext,
  cashier: Member,
  shiftId: string,
  difference: string
): Promise<void> {
  const movement = {
    id: randomUUID(),
    direction: "out",
    amount: "12",
    counterpart: "expense",
    note: "Window cleaner"
  } as const;
  await recordCashMovement(context, cashier, shiftId, movement);
  const { expectedCash } = await getShiftReport(context, cashier, shiftId);
  await closeShift(context, cashier, shiftId, new Big(expectedCash).plus(difference).toFixed());
}

function refundFirstItem(context: ServerContext, demo: DemoData, sale: SaleInput): Promise<void> {
  const saleContext = { ...context, clock: { getNow: () => new Date(sale.createdAt) } };
  return refundSale(saleContext, demo.grocery.owner, demo.people.owner, sale.id, {
    id: randomUUID(),
    shift: { ...sale.shift, id: randomUUID() },
    lines: [{ lineNumber: 1, qty: "1" }],
    method: "card",
    restocksItems: false,
    note: "Damaged packaging"
  });
}

export async function createDemoSales(context: ServerContext, demo: DemoData): Promise<void> {
  const { owner, locationId } = demo.grocery;
  const cashier = await getActiveMember(
    context.pool,
    owner.business.id,
    demo.people.cashier.userId
  );
  const customer = await addContact(context, owner, {
    ...contactInputSchema.parse({ name: "Abbey Road Nursery", kind: "customer" }),
    id: randomUUID()
  });
  let sequence = 0;
  for (const [dayIndex, saleCount] of DAILY_SALE_COUNTS.entries()) {
    const endTime = subDays(context.clock.getNow(), DAILY_SALE_COUNTS.length - 1 - dayIndex);
    const openedAt = subMinutes(endTime, (saleCount + 1) * MINUTES_BETWEEN_SALES).toISOString();
    const shift = { id: randomUUID(), locationId, openFloat: "100", openedAt };
    const sales = Array.from({ length: saleCount }, (_item, index) => {
      const createdAt = subMinutes(endTime, (saleCount - index) * MINUTES_BETWEEN_SALES);
      const sale = buildSale(demo, shift, ++sequence, createdAt, customer.id);
      return sequence === FLAGGED_SALE_SEQUENCE
        ? toFlaggedSale(sale, owner.business.currency)
        : sale;
    });
    const dayContext = { ...context, clock: { getNow: () => endTime } };
    await recordSales(dayContext, demo, sales);

    const difference = CASH_DIFFERENCES[dayIndex];
    const refundedSale = sales.at(-3);
    if (difference) await finishShift(dayContext, cashier, shift.id, difference);
    else if (refundedSale) await refundFirstItem(context, demo, refundedSale);
  }
}
