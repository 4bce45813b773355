import { randomUUID } from "node:crypto";
import type { AdjustmentReason } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../src/context";
import {
  adjustStock,
  countStock,
  transferStock
} from "../../src/modules/stock_control/stock_operation_service";
import type { DemoData } from "./demo_data";
import { createPastContext } from "./past_context";

const COUNT_DIFFERENCES = ["0", "-2", "0", "0", "-1", "1"];

const ADJUSTMENTS: [name: string, reason: AdjustmentReason, qty: string, note: string][] = [
  ["Cheddar", "delivery", "24", ""],
  ["Eggs, six", "damaged", "3", "Tray dropped in the stockroom"],
  ["Spinach", "expired", "4", ""]
];

export async function createDemoStock(
  context: ServerContext,
  { grocery, groceryProducts }: DemoData
): Promise<void> {
  const { owner, locationId } = grocery;

  // The count precedes the demo sales, which it would otherwise include.
  const countContext = createPastContext(context, 9);
  await countStock(countContext, owner, {
    id: randomUUID(),
    locationId,
    lines: groceryProducts.slice(0, COUNT_DIFFERENCES.length).map((product, index) => ({
      productId: product.id,
      qty: new Big(product.stock[0]?.quantity ?? 0).plus(COUNT_DIFFERENCES[index] ?? 0).toFixed(),
      countedAt: countContext.clock.getNow().toISOString()
    }))
  });

  for (const [index, [name, reason, qty, note]] of ADJUSTMENTS.entries()) {
    const product = groceryProducts.find(product => product.name === name);
    if (!product) throw new Error(`demo product ${name} does not exist`);
    const direction = reason === "delivery" ? "add" : "remove";
    const adjustment = {
      id: randomUUID(),
      locationId,
      productId: product.id,
      direction,
      qty,
      reason,
      note
    } as const;
    await adjustStock(createPastContext(context, 3.1 - index * 1.05), owner, adjustment);
  }

  const secondLocation = owner.locations.find(location => location.id !== locationId);
  if (!secondLocation) return;
  await transferStock(createPastContext(context, 5.2), owner, {
    id: randomUUID(),
    fromLocationId: locationId,
    toLocationId: secondLocation.id,
    lines: groceryProducts
      .slice(0, 10)
      .map((product, index) => ({ productId: product.id, qty: String(6 + (index % 4) * 2) })),
    note: "For the Saturday market"
  });
}
