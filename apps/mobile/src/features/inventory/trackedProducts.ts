import type { RegisterProduct } from "../pos/catalogStore";
import { findProductByCode, searchProducts, type ProductsById } from "../pos/productIndex";

/** A whole barcode or SKU puts its product first. */
export function searchAllProducts(productsById: ProductsById, search: string): RegisterProduct[] {
  const exactMatch = findProductByCode(productsById, search);
  const textMatches = searchProducts(productsById, search).filter(
    product => product !== exactMatch
  );
  return exactMatch ? [exactMatch, ...textMatches] : textMatches;
}

export function searchTrackedProducts(
  productsById: ProductsById,
  search: string
): RegisterProduct[] {
  return searchAllProducts(productsById, search).filter(product => product.tracksInventory);
}
