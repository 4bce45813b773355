import { randomUUID } from "node:crypto";
import { normalizeBarcode, type ProductIcon, type ProductUnit } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import type { Product } from "../../src/modules/catalog/catalog_schemas";
import { addProduct } from "../../src/modules/catalog/catalog_service";
import type { DemoBusiness } from "./businesses";
import { createPastContext } from "./past_context";

const OPENING_AGE_DAYS = 14;

export type ProductRow = [
  name: string,
  category: string,
  icon: ProductIcon,
  price: string,
  cost: string,
  taxRate: string,
  openingQuantity: string | null,
  unit?: ProductUnit
];

export const GROCERY_PRODUCTS: ProductRow[] = [
  ["Sourdough", "Bakery", "bread", "4.20", "1.90", "0", "90"],
  ["Croissant", "Bakery", "pastry", "1.80", "0.65", "0", "110"],
  ["Lemon drizzle cake", "Bakery", "cake", "6.50", "2.80", "0", "75"],
  ["Whole milk 1 L", "Dairy", "milk", "1.45", "0.92", "0", "120"],
  ["Eggs, six", "Dairy", "eggs", "2.60", "1.55", "0", "85"],
  ["Cheddar", "Dairy", "cheese", "4.95", "2.90", "0", "80"],
  ["Apples", "Produce", "fruit", "2.80", "1.40", "0", "95", "kg"],
  ["Spinach", "Produce", "leaf", "1.90", "0.85", "0", "80"],
  ["Grapes", "Produce", "grapes", "2.75", "1.50", "0", "85"],
  ["Carrots", "Produce", "carrot", "1.10", "0.45", "0", "100", "kg"],
  ["House coffee", "Drinks", "coffee", "7.50", "3.60", "0", "90"],
  ["Elderflower pressé", "Drinks", "bottle", "3.25", "1.40", "0.2", "90"],
  ["Rioja Crianza", "Drinks", "wine", "11.99", "6.20", "0.2", "85"],
  ["Dark chocolate", "Pantry", "sweets", "2.95", "1.30", "0.2", "100"],
  ["Local delivery", "Services", "delivery", "3.50", "0", "0.2", null],
  ["Gift hamper", "Pantry", "gift", "45.00", "24.00", "0.2", "2"],
  ["Tulips, bunch", "Produce", "flower", "6.00", "2.70", "0.2", "4"]
];

export const DAIRY_PRODUCTS: ProductRow[] = [
  ["Whole milk 1 L, crate of 12", "Milk", "milk", "11.04", "7.20", "0", "140"],
  ["Farmhouse cheddar 250 g", "Cheese", "cheese", "2.90", "1.70", "0", "320"],
  ["Free-range eggs, six", "Eggs", "eggs", "1.55", "0.95", "0", "400"],
  ["Salted butter 250 g", "Butter", "box", "2.10", "1.25", "0", "180"]
];

/** Returns an EAN-13 from the range that GS1 reserves for use inside a company. */
function createDemoBarcode(index: number): string {
  const body = String(200000000101 + index);
  const candidates = [..."0123456789"].map(checkDigit => body + checkDigit);
  return candidates.find(code => normalizeBarcode(code) !== code) ?? body;
}

export async function createDemoProducts(
  context: ServerContext,
  business: DemoBusiness,
  rows: ProductRow[],
  existingProductCount = 0
): Promise<Product[]> {
  const products: Product[] = [];
  for (const [name, category, icon, price, cost, taxRate, openingQuantity, unit = "each"] of rows) {
    const index = existingProductCount + products.length;
    products.push(
      await addProduct(createPastContext(context, OPENING_AGE_DAYS), business.owner, {
        id: randomUUID(),
        sku: `${category.slice(0, 3).toUpperCase()}-${101 + index}`,
        type: openingQuantity ? "good" : "service",
        tracksInventory: openingQuantity !== null,
        barcode: openingQuantity && unit === "each" ? createDemoBarcode(index) : null,
        preferredSupplierId: null,
        photoIds: [],
        reorderLevel: "5",
        locationId: business.locationId,
        name,
        category,
        icon,
        unit,
        price,
        cost,
        taxRate,
        openingQuantity
      })
    );
  }
  return products;
}
