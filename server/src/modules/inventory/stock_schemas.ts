export type StockMoveReason = "sale" | "refund" | "purchase" | "adjust" | "transfer" | "production";

export interface StockLevel {
  productId: string;
  locationId: string;
  /** The sum of the moves, which is negative when the product is oversold. */
  quantity: string;
  /** The latest count, which includes every move up to `countedAt`. */
  countId: string | null;
  countedAt: string | null;
}

export interface StockChange {
  productId: string;
  locationId: string;
  delta: string;
  /** Updates the moving average: set it on incoming stock, and to take a receipt back. */
  unitCost?: string;
}

export interface StockEvent {
  reason: StockMoveReason;
  referenceId: string;
  occurredAt: Date;
  changes: StockChange[];
}

export interface StockMove extends StockChange {
  reason: StockMoveReason;
  referenceId: string;
  occurredAt: Date;
  isCancellation: boolean;
}

export interface CountedQuantity {
  productId: string;
  qty: string;
  countedAt: Date;
}

export interface StockCount {
  id: string;
  locationId: string;
  /** At most one for each product. */
  lines: CountedQuantity[];
}
