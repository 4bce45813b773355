import { randomUUID } from "node:crypto";
import { addCalendarDays, type ProductUnit } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { saveBill } from "../../src/modules/bills_of_materials/bill_service";
import {
  completeWorkOrder,
  createWorkOrder
} from "../../src/modules/bills_of_materials/work_order_service";
import { toBusinessDate } from "../../src/modules/businesses/business_time";
import type { DemoData } from "./demo_data";
import { createPastContext } from "./past_context";
import { createDemoProducts, type ProductRow } from "./products";

const CHEDDAR = "Farmhouse cheddar 250 g";
const BUTTER = "Salted butter 250 g";
const CRATE = "Whole milk 1 L, crate of 12";

const MATERIALS: ProductRow[] = [
  ["Raw milk", "Raw materials", "milk", "0", "0.44", "0", "2400", "l"],
  ["Cream", "Raw materials", "milk", "0", "2.15", "0", "46", "l"],
  ["Sea salt", "Raw materials", "box", "0", "0.80", "0", "24", "kg"],
  ["Rennet", "Raw materials", "bottle", "0", "38", "0", "6", "l"],
  ["Waxed wrapper", "Packaging", "gift", "0", "0.06", "0", "900"],
  ["Glass bottle 1 L", "Packaging", "bottle", "0", "0.15", "0", "1500"]
];

type BillRow = [
  name: string,
  yieldQty: string,
  note: string,
  components: [string, string, ProductUnit][]
];

const BILLS: BillRow[] = [
  [
    CHEDDAR,
    "40",
    "Cut the curd at 31 °C, then press it overnight.",
    [
      ["Raw milk", "140", "l"],
      ["Rennet", "35", "ml"],
      ["Sea salt", "180", "g"],
      ["Waxed wrapper", "40", "each"]
    ]
  ],
  [
    BUTTER,
    "20",
    "",
    [
      ["Cream", "11", "l"],
      ["Sea salt", "90", "g"],
      ["Waxed wrapper", "20", "each"]
    ]
  ],
  [
    CRATE,
    "1",
    "",
    [
      ["Raw milk", "12.2", "l"],
      ["Glass bottle 1 L", "12", "each"]
    ]
  ]
];

type WorkOrderRow = [name: string, plannedQty: string, dayOffset: number, producedQty?: string];

const WORK_ORDERS: WorkOrderRow[] = [
  [CHEDDAR, "80", -3, "78"],
  [CRATE, "30", 0, "30"],
  [BUTTER, "120", 0],
  [CHEDDAR, "160", 0],
  [CRATE, "60", 2]
];

export async function createDemoBillsOfMaterials(
  context: ServerContext,
  { dairy, dairyProducts }: DemoData
): Promise<void> {
  const { owner, locationId } = dairy;
  const materials = await createDemoProducts(context, dairy, MATERIALS, dairyProducts.length);
  const today = toBusinessDate(owner.business, context.clock.getNow());

  function getProductId(name: string): string {
    const product = [...dairyProducts, ...materials].find(product => product.name === name);
    if (!product) throw new Error(`demo product ${name} does not exist`);
    return product.id;
  }

  for (const [name, yieldQty, note, rows] of BILLS) {
    const components = rows.map(([name, qty, unit]) => ({
      productId: getProductId(name),
      qty,
      unit
    }));
    await saveBill(context, owner, getProductId(name), { yieldQty, note, components });
  }
  for (const [name, plannedQty, dayOffset, producedQty] of WORK_ORDERS) {
    const { id, lines } = await createWorkOrder(createPastContext(context, 4), owner, {
      id: randomUUID(),
      locationId,
      productId: getProductId(name),
      plannedQty,
      dueDate: addCalendarDays(today, dayOffset),
      note: ""
    });
    if (!producedQty) continue;
    await completeWorkOrder(createPastContext(context, -dayOffset), owner, id, {
      producedQty,
      lines: lines.map(line => ({ productId: line.productId, qty: line.plannedQty }))
    });
  }
}
