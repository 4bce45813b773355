import { normalizeBarcode } from "@tradehall/shared";
import type { Schemas } from "../../services/api/types";

type RegisterProduct = Schemas["RegisterProduct"];
export type ProductsById = ReadonlyMap<string, RegisterProduct>;

/** Covers the products that are not archived. It holds ids, so it outlives price and stock changes. */
interface ProductIndex {
  /** In name order. */
  entries: { id: string; category: string; searchText: string }[];
  idsByBarcode: Map<string, string>;
  idsBySku: Map<string, string>;
  categories: string[];
}

const INDEXED_FIELDS = ["name", "sku", "barcode", "category", "isArchived"] as const;

const indexes = new WeakMap<ProductsById, ProductIndex>();

/** Removes case and accents, so that "creme" finds "Crème". */
function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

function buildIndex(productsById: ProductsById): ProductIndex {
  const entries: ProductIndex["entries"] = [];
  const idsByBarcode = new Map<string, string>();
  const idsBySku = new Map<string, string>();
  for (const { id, name, sku, barcode, category, isArchived } of productsById.values()) {
    if (isArchived) continue;
    entries.push({ id, category, searchText: foldText(`${name}\n${sku}\n${barcode ?? ""}`) });
    idsBySku.set(sku.toLowerCase(), id);
    if (barcode) idsByBarcode.set(normalizeBarcode(barcode), id);
  }
  // localeCompare is a native call for each comparison on Hermes, and folded text needs none.
  entries.sort((a, b) => (a.searchText < b.searchText ? -1 : 1));
  const categories = [...new Set(entries.map(entry => entry.category))].filter(Boolean).sort();
  return { entries, idsByBarcode, idsBySku, categories };
}

function getIndex(productsById: ProductsById): ProductIndex {
  const index = indexes.get(productsById) ?? buildIndex(productsById);
  indexes.set(productsById, index);
  return index;
}

/** Returns the catalogue with `changedProducts`, and keeps its index unless they invalidate it. */
export function mergeProducts(
  productsById: ProductsById,
  changedProducts: RegisterProduct[]
): ProductsById {
  if (changedProducts.length === 0) return productsById;
  const mergedProducts = new Map(productsById);
  for (const product of changedProducts) mergedProducts.set(product.id, product);
  const index = indexes.get(productsById);
  const isIndexValid = changedProducts.every(product =>
    INDEXED_FIELDS.every(field => productsById.get(product.id)?.[field] === product[field])
  );
  if (index && isIndexValid) indexes.set(mergedProducts, index);
  return mergedProducts;
}

/** Returns, in name order, the products whose name, SKU or barcode contains every word. */
export function searchProducts(
  productsById: ProductsById,
  search: string,
  category = ""
): RegisterProduct[] {
  let { entries } = getIndex(productsById);
  if (category) entries = entries.filter(entry => entry.category === category);
  for (const word of foldText(search).split(/\s+/).filter(Boolean)) {
    entries = entries.filter(entry => entry.searchText.includes(word));
  }
  return entries.map(entry => productsById.get(entry.id) as RegisterProduct);
}

/** Looks up a scanned or typed code, as a barcode first and then as a SKU. */
export function findProductByCode(
  productsById: ProductsById,
  code: string
): RegisterProduct | undefined {
  const { idsByBarcode, idsBySku } = getIndex(productsById);
  const id = idsByBarcode.get(normalizeBarcode(code)) ?? idsBySku.get(code.trim().toLowerCase());
  return id === undefined ? undefined : productsById.get(id);
}

export function listCategories(productsById: ProductsById): string[] {
  return getIndex(productsById).categories;
}
