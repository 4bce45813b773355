import { randomUUID } from "node:crypto";
import { sumDecimals, type OrderItemStatus, type ProductUnit } from "@tradehall/shared";
import { subMinutes } from "date-fns";
import type { ServerContext } from "../../src/context";
import { runInTransaction } from "../../src/db/transaction";
import { requireRecord } from "../../src/http/api_error";
import { createSession } from "../../src/modules/auth/session_service";
import { saveBill } from "../../src/modules/bills_of_materials/bill_service";
import { sendItems, setItemStatuses } from "../../src/modules/open_orders/item_service";
import type { OpenOrder, SeatingInput } from "../../src/modules/open_orders/open_order_schemas";
import { payItems } from "../../src/modules/open_orders/payment_service";
import { openOrder } from "../../src/modules/open_orders/seating_service";
import { saveOptionGroup, saveTable } from "../../src/modules/open_orders/setup_service";
import { createIndustryBusiness } from "./industries";
import { createDemoProducts, type ProductRow } from "./products";

const PRODUCTS: ProductRow[] = [
  ["Margherita", "Mains", "meal", "11.50", "0", "0.2", null],
  ["Sea bass", "Mains", "fish", "19.00", "6.40", "0.2", null],
  ["Ribeye steak", "Mains", "meat", "26.00", "9.80", "0.2", null],
  ["Focaccia", "Starters", "bread", "5.50", "0", "0.2", null],
  ["Burrata salad", "Starters", "leaf", "9.00", "3.10", "0.2", null],
  ["Tiramisu", "Desserts", "cake", "7.50", "1.90", "0.2", null],
  ["House red, glass", "Drinks", "wine", "6.50", "0", "0.2", null],
  ["Espresso", "Drinks", "coffee", "2.80", "0.30", "0.2", null],
  ["Sparkling water", "Drinks", "bottle", "3.20", "0.70", "0.2", "48"],
  ["Flour", "Ingredients", "bread", "0", "1.10", "0", "40", "kg"],
  ["Mozzarella", "Ingredients", "cheese", "0", "8.40", "0", "12", "kg"],
  ["Olive oil", "Ingredients", "bottle", "0", "9.50", "0", "15", "l"],
  ["Red wine", "Ingredients", "wine", "0", "7.20", "0", "30", "l"]
];

const RECIPES: Record<string, [name: string, qty: string, unit: ProductUnit][]> = {
  Margherita: [
    ["Flour", "250", "g"],
    ["Mozzarella", "120", "g"],
    ["Olive oil", "15", "ml"]
  ],
  Focaccia: [
    ["Flour", "180", "g"],
    ["Olive oil", "30", "ml"]
  ],
  "House red, glass": [["Red wine", "175", "ml"]]
};

const OPTION_GROUPS = [
  { name: "Size", isRequired: true, dishes: ["Margherita"], prices: { Regular: "0", Large: "3" } },
  {
    name: "Cooked",
    isRequired: true,
    dishes: ["Ribeye steak"],
    prices: { Rare: "0", Medium: "0", "Well done": "0" }
  },
  {
    name: "Extras",
    isRequired: false,
    dishes: ["Margherita", "Focaccia"],
    prices: { Olives: "1", Prosciutto: "2.5" }
  }
];

const TABLE_SEAT_COUNTS = [2, 4, 4, 6, 2, 4];
const INDOOR_TABLE_COUNT = 4;

type ItemRow = [qty: number, dish: string, optionNames?: string[], note?: string];
type Round = [minutesAgo: number, status: OrderItemStatus, ...items: ItemRow[]];

export async function createDemoOpenOrders(context: ServerContext): Promise<void> {
  const restaurant = await createIndustryBusiness(context, "restaurants");
  const { owner, locationId } = restaurant;
  const products = await createDemoProducts(context, restaurant, PRODUCTS);
  const getProductId = (name: string): string =>
    requireRecord(
      products.find(product => product.name === name),
      `product ${name}`
    ).id;
  const rewindContext = (minuteCount: number): ServerContext => ({
    ...context,
    clock: { getNow: () => subMinutes(context.clock.getNow(), minuteCount) }
  });

  for (const [dish, ingredients] of Object.entries(RECIPES)) {
    const components = ingredients.map(([name, qty, unit]) => ({
      productId: getProductId(name),
      qty,
      unit
    }));
    await saveBill(context, owner, getProductId(dish), { yieldQty: "1", note: "", components });
  }

  const groupIdsByOption = new Map<string, string>();
  for (const { name, isRequired, dishes, prices } of OPTION_GROUPS) {
    const groupId = randomUUID();
    const options = Object.entries(prices).map(([name, priceDelta]) => ({ name, priceDelta }));
    await saveOptionGroup(context, owner, groupId, {
      name,
      isRequired,
      allowsMultiple: !isRequired,
      options,
      productIds: dishes.map(getProductId)
    });
    for (const option of options) groupIdsByOption.set(option.name, groupId);
  }

  const tableIds: string[] = [];
  for (const [index, seatCount] of TABLE_SEAT_COUNTS.entries()) {
    const tableId = randomUUID();
    const area = index < INDOOR_TABLE_COUNT ? "Dining room" : "Terrace";
    await saveTable(context, owner, tableId, {
      locationId,
      name: `Table ${index + 1}`,
      area,
      seatCount
    });
    tableIds.push(tableId);
  }

  function seatAtTable(tableNumber: number, coverCount: number): SeatingInput {
    return {
      kind: "table",
      tableId: requireRecord(tableIds[tableNumber - 1], `table ${tableNumber}`),
      coverCount
    };
  }

  async function takeOrder(
    seating: SeatingInput,
    ...rounds: [Round, ...Round[]]
  ): Promise<OpenOrder> {
    let order = await openOrder(rewindContext(rounds[0][0] + 3), owner, {
      id: randomUUID(),
      locationId,
      seating
    });
    for (const [minutesAgo, status, ...rows] of rounds) {
      const items = rows.map(([qty, dish, optionNames = [], note = ""]) => ({
        id: randomUUID(),
        productId: getProductId(dish),
        choices: optionNames.map(name => ({
          name,
          groupId: requireRecord(groupIdsByOption.get(name), `option ${name}`)
        })),
        qty,
        note
      }));
      await sendItems(rewindContext(minutesAgo), owner, order.id, items);
      order = await setItemStatuses(context, owner, order.id, {
        itemIds: items.map(item => item.id),
        status
      });
    }
    return order;
  }

  const caller = await runInTransaction(context.pool, transaction =>
    createSession(transaction, context, owner.userId, {
      installationId: randomUUID(),
      deviceName: "Front of house"
    })
  );
  const paidOrder = await takeOrder(seatAtTable(3, 3), [
    100,
    "served",
    [3, "Margherita", ["Regular"]],
    [3, "House red, glass"],
    [2, "Tiramisu"]
  ]);
  const paidAt = rewindContext(45).clock.getNow().toISOString();
  await payItems(context, owner, caller, paidOrder.id, {
    id: randomUUID(),
    shift: { id: randomUUID(), locationId, openFloat: "150", openedAt: paidOrder.openedAt },
    number: `POS-${paidAt.slice(0, 4)}-0001-${caller.deviceSuffix}`,
    createdAt: paidAt,
    contactId: null,
    items: paidOrder.items,
    tip: "7",
    tenders: [{ method: "card", amount: sumDecimals([paidOrder.unpaidTotal, 7]).toFixed() }],
    cashReceived: null,
    isResent: false
  });

  await takeOrder(
    seatAtTable(2, 4),
    [38, "served", [1, "Focaccia", ["Olives"]], [4, "House red, glass"]],
    [
      12,
      "sent",
      [2, "Margherita", ["Large", "Prosciutto"]],
      [1, "Ribeye steak", ["Medium"], "Sauce on the side"],
      [1, "Sea bass"]
    ]
  );
  await takeOrder(seatAtTable(1, 2), [
    7,
    "ready",
    [2, "Burrata salad", [], "No pine nuts: allergy"]
  ]);
  await takeOrder(seatAtTable(6, 3), [
    70,
    "served",
    [3, "Sea bass"],
    [2, "Sparkling water"],
    [3, "Espresso"]
  ]);
  await takeOrder({ kind: "takeaway", name: "Priya", coverCount: 1 }, [
    3,
    "sent",
    [1, "Margherita", ["Regular"]],
    [1, "Tiramisu"]
  ]);
}
