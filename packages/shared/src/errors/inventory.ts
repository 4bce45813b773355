export const INVENTORY_ERRORS = {
  INSUFFICIENT_STOCK: 409
} as const;
