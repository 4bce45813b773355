import type { ProductInput } from "@tradehall/shared";

export interface ProductRecord extends ProductInput {
  id: string;
  /** The moving average for goods that track inventory. */
  cost: string;
  isArchived: boolean;
}

export type NewProductRecord = Omit<ProductRecord, "isArchived">;
