import { randomUUID } from "node:crypto";
import { calculateDocumentTotals, sumDecimals, toAmountString } from "@tradehall/shared";
import Big from "big.js";
import fc from "fast-check";
import { expect, it } from "vitest";
import { addTestLocation, createTestBusiness } from "../support/businesses";
import { expectCleanLedger } from "../support/ledger";
import { createTestProduct } from "../support/products";
import {
  buildRefund,
  buildSale,
  buildSaleLine,
  buildShift,
  createTestCustomer,
  postRefund,
  postShiftCount,
  syncSale
} from "../support/sales";
import { buildCount, buildTransfer, postOperation, receiveStock } from "../support/stock";
import { clock, context } from "../support/test_server";

const PRODUCTS = [
  { price: "19.99", taxRate: "0.2", cost: "7.333333", openingQuantity: "20" },
  { price: "2.85", taxRate: "0.05", cost: "1.015", unit: "kg", openingQuantity: "8.5" },
  { price: "0.99", taxRate: "0.19", type: "service", tracksInventory: false, openingQuantity: null }
];

const generateKind = (kind, fields) =>
  fc.record({ kind: fc.constant(kind), locationIndex: fc.nat(1), ...fields });
const qty = fc.constantFrom("1", "2", "3", "0.335", "1.5");
const goodIndex = fc.nat(1);
const minutesAgo = fc.nat(600);
const saleOperation = generateKind("sale", {
  lines: fc.array(
    fc.record({ productIndex: fc.nat(2), qty, discountPct: fc.constantFrom("0", "15", "100") }),
    { minLength: 1, maxLength: 3 }
  ),
  methods: fc.array(fc.constantFrom("cash", "card", "account"), { minLength: 1, maxLength: 2 }),
  isOffline: fc.boolean(),
  minutesAgo
});
const refundOperation = generateKind("refund", {
  saleIndex: fc.nat(),
  qty,
  method: fc.constantFrom("cash", "card"),
  restocksItems: fc.boolean()
});
const operation = fc.oneof(
  { weight: 6, arbitrary: saleOperation },
  { weight: 4, arbitrary: refundOperation },
  { weight: 2, arbitrary: generateKind("count", { goodIndex, qty, minutesAgo }) },
  generateKind("transfer", { goodIndex, qty }),
  generateKind("receipt", { goodIndex, qty, unitCost: fc.constantFrom("0.5", "9.123456") }),
  generateKind("shiftClose", { countedCash: fc.constantFrom("0", "123.45") })
);
// An operation is sent once at each of its positions, which duplicates and reorders the syncs.
const scheduledOperation = fc.record({
  operation,
  positions: fc.array(fc.nat(99), { minLength: 1, maxLength: 3 })
});

async function createShop(pricesIncludeTax) {
  const business = await createTestBusiness({ pricesIncludeTax });
  const locationIds = [business.locationId, await addTestLocation(business)];
  return {
    business,
    locationIds,
    products: await Promise.all(PRODUCTS.map(fields => createTestProduct(business, fields))),
    customer: await createTestCustomer(business),
    shifts: locationIds.map(locationId => buildShift(business, { locationId })),
    recordedSales: new Map()
  };
}

function getTimeAgo(minuteCount) {
  return new Date(clock.getNow().getTime() - minuteCount * 60_000).toISOString();
}

function splitTotal(total, methods) {
  const firstAmount = methods.length === 1 ? total : toAmountString(new Big(total).div(3), "GBP");
  const amounts = [firstAmount, new Big(total).minus(firstAmount).toFixed(2)];
  return methods
    .map((method, index) => ({ method, amount: amounts[index] }))
    .filter(tender => new Big(tender.amount).gt(0));
}

function expectStatus(response, expectedStatuses) {
  expect(expectedStatuses, JSON.stringify(response.body)).toContain(response.status);
}

/** Each builds its request once, and returns a function that sends that same request. */
const SENDER_FACTORIES = {
  sale({ business, products, customer, shifts, recordedSales }, input) {
    const lines = input.lines.map(line =>
      buildSaleLine(products[line.productIndex], line.qty, { discountPct: line.discountPct })
    );
    const { total } = calculateDocumentTotals({ ...business, lines });
    const sale = buildSale(business, lines, {
      shift: shifts[input.locationIndex],
      contactId: customer.id,
      tenders: splitTotal(total, input.methods),
      isCompleted: input.isOffline,
      createdAt: getTimeAgo(input.isOffline ? input.minutesAgo : 0)
    });
    return async () => {
      const { status } = await syncSale(business.owner, sale);
      expect(input.isOffline ? ["recorded"] : ["recorded", "refused"]).toContain(status);
      if (status === "recorded") recordedSales.set(sale.id, { ...sale, total });
    };
  },
  refund(
    { business, locationIds, recordedSales },
    { saleIndex, locationIndex, method, restocksItems, ...input }
  ) {
    const id = randomUUID();
    const shift = buildShift(business, { locationId: locationIds[locationIndex] });
    let sale;
    return async () => {
      sale ??= [...recordedSales.values()][saleIndex % recordedSales.size];
      if (!sale) return;
      const refund = buildRefund(sale, input.qty, { id, shift, method, restocksItems });
      expectStatus(await postRefund(business, sale, refund), [204, 409]);
    };
  },
  count({ business, products, locationIds }, input) {
    const count = {
      ...buildCount(business, products[input.goodIndex], input.qty, getTimeAgo(input.minutesAgo)),
      locationId: locationIds[input.locationIndex]
    };
    return () => postOperation(business, "counts", count).expect(200);
  },
  transfer({ business, products, locationIds }, input) {
    const transfer = {
      ...buildTransfer(
        business,
        locationIds[1 - input.locationIndex],
        products[input.goodIndex],
        input.qty
      ),
      fromLocationId: locationIds[input.locationIndex]
    };
    return async () =>
      expectStatus(await postOperation(business, "transfers", transfer), [200, 409]);
  },
  receipt:
    ({ business, products }, input) =>
    () =>
      receiveStock(business, products[input.goodIndex], input.qty, input.unitCost),
  shiftClose:
    ({ business, shifts }, input) =>
    async () =>
      expectStatus(
        await postShiftCount(business, shifts[input.locationIndex], input.countedCash),
        [204, 404, 409]
      )
};

async function expectEachSaleOnce({ business, recordedSales }) {
  const { rows } = await context.pool.query("SELECT total FROM sales WHERE business_id = $1", [
    business.id
  ]);
  const sumTotals = sales => sumDecimals(sales.map(sale => sale.total)).toFixed(2);
  expect([rows.length, sumTotals(rows)]).toEqual([
    recordedSales.size,
    sumTotals([...recordedSales.values()])
  ]);
}

it(
  "ends with a clean ledger after any trading with duplicated and reordered syncs",
  { timeout: 300_000 },
  async () => {
    const operations = fc.array(scheduledOperation, { minLength: 20, maxLength: 30 });
    const property = fc.asyncProperty(
      fc.boolean(),
      operations,
      async (pricesIncludeTax, schedule) => {
        const shop = await createShop(pricesIncludeTax);
        const deliveries = schedule.flatMap(({ operation, positions }) => {
          const sendRequest = SENDER_FACTORIES[operation.kind](shop, operation);
          return positions.map(position => ({ position, sendRequest }));
        });
        for (const { sendRequest } of deliveries.sort((a, b) => a.position - b.position))
          await sendRequest();
        await expectEachSaleOnce(shop);
        await expectCleanLedger(shop.business);
      }
    );
    await fc.assert(property, { seed: 2027, numRuns: 12, endOnFailure: true });
  }
);
