import { randomUUID } from "node:crypto";
import { normalizeBarcode } from "@tradehall/shared";
import Big from "big.js";
import type { Database, Transaction } from "../../db/query";
import { recordActivity } from "../activity/activity_service";
import type { Business } from "../businesses/business_schemas";
import { recordOpeningStock } from "../inventory/stock_service";
import { listAllProducts, saveProducts, type BulkProduct } from "../products/product_bulk_service";
import { generateSku, lockProducts } from "../products/product_service";
import {
  addToGroup,
  assertNotDuplicate,
  planRows,
  requireValue,
  writeInBatches,
  type Importer,
  type ImportInput,
  type ImportPlan
} from "./importer";
import { readProductRow, type ProductRow } from "./product_row";
import { SkippedRow } from "./row_reader";

type PlannedProduct = BulkProduct & { isNew: boolean; openingQuantity?: string };

interface ProductIndex {
  /** Returns the product that `row` stands for. Throws SkippedRow if it cannot be imported. */
  findMatch(row: ProductRow): BulkProduct | undefined;
  claimProduct(product: BulkProduct, rowNumber: number): void;
}

/** Matches by SKU, then barcode. A row with neither takes the oldest unclaimed product of its name. */
function createProductIndex(products: BulkProduct[]): ProductIndex {
  const bySku = new Map<string, BulkProduct>();
  const byBarcode = new Map<string, BulkProduct>();
  const byName = new Map<string, BulkProduct[]>();
  const rowNumbersById = new Map<string, number>();

  function indexCodes(product: BulkProduct): void {
    bySku.set(product.sku.toLowerCase(), product);
    if (product.barcode) byBarcode.set(normalizeBarcode(product.barcode), product);
  }

  function findByName({ name, barcode }: ProductRow): BulkProduct | undefined {
    return byName
      .get(name.toLowerCase())
      ?.find(product => !rowNumbersById.has(product.id) && !(barcode && product.barcode));
  }

  for (const product of products) {
    indexCodes(product);
    addToGroup(byName, product.name.toLowerCase(), product);
  }
  return {
    findMatch(row) {
      const barcodeOwner = row.barcode ? byBarcode.get(normalizeBarcode(row.barcode)) : undefined;
      const match = row.sku
        ? (bySku.get(row.sku.toLowerCase()) ?? barcodeOwner)
        : (barcodeOwner ?? findByName(row));
      assertNotDuplicate(match && rowNumbersById.get(match.id));
      if (barcodeOwner && barcodeOwner.id !== match?.id)
        throw new SkippedRow({ reason: "taken", field: "barcode", value: row.barcode });
      return match;
    },
    claimProduct(product, rowNumber) {
      indexCodes(product);
      rowNumbersById.set(product.id, rowNumber);
    }
  };
}

/** Stock is tracked only where the row gives a quantity, so that everything imported can be sold. */
function buildNewProduct(business: Business, row: ProductRow, id: string): BulkProduct {
  return {
    id,
    name: row.name,
    sku: generateSku(id),
    barcode: null,
    category: "",
    unit: "each",
    type: row.isService ? "service" : "good",
    price: requireValue("price", row.price),
    taxRate: business.defaultTaxRate,
    cost: row.cost ?? "0",
    tracksInventory: !row.isService && row.stock !== undefined,
    reorderLevel: null
  };
}

/** An empty cell keeps the product's value. */
function mergeRow(business: Business, product: BulkProduct, row: ProductRow): BulkProduct {
  return {
    ...product,
    name: row.name,
    sku: row.sku ?? product.sku,
    barcode: row.barcode ?? product.barcode,
    category: row.category ?? product.category,
    unit: row.unit ?? product.unit,
    price: row.price ?? product.price,
    taxRate: business.isTaxRegistered ? (row.taxRate ?? product.taxRate) : product.taxRate,
    reorderLevel: product.tracksInventory ? (row.reorderLevel ?? product.reorderLevel) : null
  };
}

function isSameProduct(a: BulkProduct, b: BulkProduct): boolean {
  return (
    (["name", "sku", "barcode", "category", "unit"] as const).every(
      field => a[field] === b[field]
    ) &&
    (["price", "taxRate", "reorderLevel"] as const).every(field =>
      new Big(a[field] ?? -1).eq(b[field] ?? -1)
    )
  );
}

async function writeProducts(
  transaction: Transaction,
  { member, settings }: ImportInput,
  products: PlannedProduct[],
  now: Date
): Promise<void> {
  await saveProducts(transaction, member.business.id, products, now);
  const changes = products.flatMap(({ id, openingQuantity, cost }) =>
    openingQuantity ? { productId: id, delta: openingQuantity, unitCost: cost } : []
  );
  await recordOpeningStock(transaction, member.business, settings.locationId, changes, now);
}

async function createPlan(database: Database, input: ImportInput): Promise<ImportPlan> {
  const { business } = input.member;
  const index = createProductIndex(await listAllProducts(database, business.id));
  // Ids ascend in file order, so that a second import pairs products of one name in the same order.
  const unusedIds = input.table.rows
    .map(() => randomUUID())
    .sort()
    .reverse();
  const products: PlannedProduct[] = [];
  let previousName = "";

  const rows = planRows(input, (reader, rowNumber) => {
    previousName = reader.readText("name") || previousName;
    const row = readProductRow(reader, previousName);
    const match = index.findMatch(row);
    const product = mergeRow(
      business,
      match ?? buildNewProduct(business, row, unusedIds.pop() ?? randomUUID()),
      row
    );
    index.claimProduct(product, rowNumber);

    const summary = { name: product.name, detail: row.sku, price: product.price };
    if (match && isSameProduct(match, product)) return { ...summary, action: "unchanged" };
    // An existing product's stock is left alone, so that importing twice cannot double it.
    const openingQuantity = !match && product.tracksInventory ? row.stock : undefined;
    products.push({ ...product, isNew: !match, openingQuantity });
    return { ...summary, stock: openingQuantity, action: match ? "update" : "create" };
  });

  return {
    rows,
    async apply(transaction, now, onProgress) {
      await lockProducts(
        transaction,
        business.id,
        products.filter(product => !product.isNew).map(product => product.id)
      );
      await writeInBatches(
        products,
        batch => writeProducts(transaction, input, batch, now),
        onProgress
      );
      await recordActivity(transaction, input.member, {
        kind: "productsImported",
        subjectId: input.importId,
        parameters: { count: String(products.length) },
        occurredAt: now
      });
    }
  };
}

export const productImporter: Importer = { permission: "products.manage", createPlan };
