import { normalizeBarcode } from "@tradehall/shared";
import type { Schemas } from "../../services/api/types";

type RegisterProduct = Schemas["RegisterProduct"];
export type ProductsById = ReadonlyMap<string, RegisterProduct>;

/** Covers the products that are not archived. Every number in it is an index into `products`. */
interface ProductIndex {
  /** In name order. */
  products: RegisterProduct[];
  searchTexts: string[];
  positionsById: Map<string, number>;
  positionsByBarcode: Map<string, number>;
  positionsBySku: Map<string, number>;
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
  const entries = [...productsById.values()]
    .filter(product => !product.isArchived)
    .map(product => ({
      product,
      searchText: foldText(`${product.name}\n${product.sku}\n${product.barcode ?? ""}`)
    }))
    // localeCompare is a native call for each comparison on Hermes, and folded text needs none.
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));
  const products = entries.map(entry => entry.product);
  const index: ProductIndex = {
    products,
    searchTexts: entries.map(entry => entry.searchText),
    positionsById: new Map(),
    positionsByBarcode: new Map(),
    positionsBySku: new Map(),
    categories: [...new Set(products.map(product => product.category))].filter(Boolean).sort()
  };
  products.forEach(({ id, sku, barcode }, position) => {
    index.positionsById.set(id, position);
    index.positionsBySku.set(sku.toLowerCase(), position);
    if (barcode) index.positionsByBarcode.set(normalizeBarcode(barcode), position);
  });
  return index;
}

function replaceIndexedProducts(
  index: ProductIndex,
  changedProducts: RegisterProduct[]
): ProductIndex {
  const products = index.products.slice();
  for (const product of changedProducts) {
    const position = index.positionsById.get(product.id);
    if (position !== undefined) products[position] = product;
  }
  return { ...index, products };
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
  if (index && isIndexValid)
    indexes.set(mergedProducts, replaceIndexedProducts(index, changedProducts));
  return mergedProducts;
}

/** Returns, in name order, the products whose name, SKU or barcode contains every word. */
export function searchProducts(
  productsById: ProductsById,
  search: string,
  category = ""
): RegisterProduct[] {
  const { products, searchTexts } = getIndex(productsById);
  const words = foldText(search).split(/\s+/).filter(Boolean);
  if (words.length === 0 && !category) return products;
  const [firstWord = "", ...otherWords] = words;
  return products.filter((product, position) => {
    const searchText = searchTexts[position] ?? "";
    if (!searchText.includes(firstWord) || (category && product.category !== category))
      return false;
    return otherWords.length === 0 || otherWords.every(word => searchText.includes(word));
  });
}

/** Looks up a scanned or typed code, as a barcode first and then as a SKU. */
export function findProductByCode(
  productsById: ProductsById,
  code: string
): RegisterProduct | undefined {
  const { products, positionsByBarcode, positionsBySku } = getIndex(productsById);
  const position =
    positionsByBarcode.get(normalizeBarcode(code)) ?? positionsBySku.get(code.trim().toLowerCase());
  return position === undefined ? undefined : products[position];
}

export function listCategories(productsById: ProductsById): string[] {
  return getIndex(productsById).categories;
}
