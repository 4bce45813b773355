import type { RegisterProduct } from "../pos/catalogStore";
import { findProductByCode, searchProducts, type ProductsById } from "../pos/productIndex";

/** Searches the products that track inventory. A whole barcode or SKU puts its product first. */
export function searchTrackedProducts(
  productsById: ProductsById,
  search: string
): RegisterProduct[] {
  const exactMatch = findProductByCode(productsById, search);
  const textMatches = searchProducts(productsById, search).filter(
    product => product !== exactMatch
  );
  const matches = exactMatch ? [exactMatch, ...textMatches] : textMatches;
  return matches.filter(product => product.tracksInventory);
}
