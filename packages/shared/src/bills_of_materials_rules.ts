import Big from "big.js";
import { PRODUCT_UNITS, type ProductUnit } from "./inputs/product";

export const MAX_BILL_COMPONENT_COUNT = 100;
export const MAX_WORK_ORDER_LINE_COUNT = 500;

export const WORK_ORDER_STATUSES = ["planned", "completed", "cancelled"] as const;
export type WorkOrderStatus = (typeof WORK_ORDER_STATUSES)[number];

const UNIT_SIZES: Record<ProductUnit, { baseUnit: ProductUnit; size: string }> = {
  each: { baseUnit: "each", size: "1" },
  kg: { baseUnit: "g", size: "1000" },
  g: { baseUnit: "g", size: "1" },
  lb: { baseUnit: "g", size: "453.59237" },
  l: { baseUnit: "ml", size: "1000" },
  ml: { baseUnit: "ml", size: "1" },
  m: { baseUnit: "m", size: "1" },
  hour: { baseUnit: "hour", size: "1" }
};

/** Returns the units that measure the same thing as `unit`, including itself. */
export function listConvertibleUnits(unit: ProductUnit): ProductUnit[] {
  return PRODUCT_UNITS.filter(other => UNIT_SIZES[other].baseUnit === UNIT_SIZES[unit].baseUnit);
}

export function convertQuantity(
  qty: Big.BigSource,
  fromUnit: ProductUnit,
  toUnit: ProductUnit
): Big {
  if (!listConvertibleUnits(fromUnit).includes(toUnit))
    throw new RangeError(`fromUnit ${fromUnit} does not convert to toUnit ${toUnit}`);
  return new Big(qty).times(UNIT_SIZES[fromUnit].size).div(UNIT_SIZES[toUnit].size);
}
