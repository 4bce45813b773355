import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../src/context";
import { addDaysToDate } from "../../src/modules/documents/document_dates";
import { toBusinessDate } from "../../src/modules/businesses/business_time";
import { saveQuotation } from "../../src/modules/sourcing/quotation_service";
import { postRequest } from "../../src/modules/sourcing/request_service";
import type { DemoBusiness } from "./businesses";
import type { DemoData } from "./demo_data";
import { findProduct } from "./listings";
import { createPastContext } from "./past_context";

export async function createDemoSourcing(context: ServerContext, demo: DemoData): Promise<void> {
  const { grocery, dairy, people } = demo;
  const yesterday = createPastContext(context, 1);
  const today = toBusinessDate(grocery.owner.business, context.clock.getNow());

  function sendQuotation(
    { owner }: DemoBusiness,
    requestId: string,
    unitPrices: string[],
    terms: { leadDayCount: string; note: string }
  ): Promise<void> {
    const lines = unitPrices.map((unitPrice, index) => ({
      lineNumber: index + 1,
      unitPrice,
      taxRate: "0",
      productId: null
    }));
    const validUntil = addDaysToDate(today, 14);
    return saveQuotation(context, owner, requestId, { ...terms, lines, validUntil });
  }

  const brunchId = randomUUID();
  await postRequest(yesterday, people.jobSeeker.userId, {
    id: brunchId,
    buyerBusinessId: null,
    title: "Supplies for a street party",
    details: "Breakfast for about 80 neighbours. Local produce if possible.",
    category: "food",
    area: "Cotham, Bristol",
    neededBy: addDaysToDate(today, 12),
    lines: [
      { description: "Free-range eggs, box of six", qty: "30", unit: "each", productId: null },
      { description: "Mature cheddar", qty: "4", unit: "kg", productId: null },
      { description: "Whole milk", qty: "24", unit: "l", productId: null }
    ]
  });
  await sendQuotation(dairy, brunchId, ["1.65", "11.20", "0.95"], {
    leadDayCount: "3",
    note: "All from our own farm. We deliver on Tuesdays and Fridays."
  });
  await sendQuotation(grocery, brunchId, ["1.95", "12.50", "1.10"], {
    leadDayCount: "1",
    note: "We can bring it round on the morning."
  });

  const cheddar = findProduct(demo.groceryProducts, "Cheddar");
  const cheeseId = randomUUID();
  await postRequest(yesterday, grocery.owner.userId, {
    id: cheeseId,
    buyerBusinessId: grocery.owner.business.id,
    title: "Cheese for a tasting weekend",
    details: "West Country cheeses, wrapped and labelled for the counter.",
    category: "food",
    area: "Bristol",
    neededBy: addDaysToDate(today, 20),
    lines: [
      { description: "Cheddar, 250 g", qty: "60", unit: "each", productId: cheddar.id },
      { description: "Soft goat's cheese", qty: "5", unit: "kg", productId: null }
    ]
  });
  await sendQuotation(dairy, cheeseId, ["2.60"], {
    leadDayCount: "4",
    note: "We have no goat's cheese until spring."
  });

  await postRequest(context, dairy.owner.userId, {
    id: randomUUID(),
    buyerBusinessId: dairy.owner.business.id,
    title: "Bread and coffee for our open day",
    details: "We expect 200 visitors. The loaves should be baked that morning.",
    category: "food",
    area: "Chew Valley",
    neededBy: addDaysToDate(today, 25),
    lines: [
      { description: "Sourdough loaf", qty: "40", unit: "each", productId: null },
      { description: "Ground coffee", qty: "3", unit: "kg", productId: null }
    ]
  });
}
