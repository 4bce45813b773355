import { sumDecimals } from "@tradehall/shared";
import Big from "big.js";
import type { Business } from "../businesses/business_schemas";
import type { LockedProducts } from "../products/product_service";
import type { StockLevel } from "./stock_schemas";
import type { Holding } from "./stock_valuation";

/** Locked products with their levels at the time of locking. It serves one `moveStock` call. */
export interface LockedStock extends LockedProducts {
  business: Business;
  /** Returns the product's level at each location that has one. */
  getLevels(productId: string): StockLevel[];
}

export function findLevel(
  stock: LockedStock,
  productId: string,
  locationId: string
): StockLevel | undefined {
  return stock.getLevels(productId).find(level => level.locationId === locationId);
}

export function getHolding(stock: LockedStock, productId: string): Holding {
  return {
    quantity: sumDecimals(stock.getLevels(productId).map(level => level.quantity)),
    cost: new Big(stock.getProduct(productId).cost)
  };
}
