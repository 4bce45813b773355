export type StockMoveReason = "sale" | "refund" | "purchase" | "adjust" | "transfer" | "production";

export interface StockLevel {
  productId: string;
  locationId: string;
  /** The sum of the moves, which is negative when the product is oversold. */
  quantity: string;
}

export interface StockChange {
  productId: string;
  locationId: string;
  delta: string;
  /** Set on incoming stock to update the moving average; otherwise the cost is unchanged. */
  unitCost?: string;
}

export interface StockEvent {
  reason: StockMoveReason;
  referenceId: string;
  occurredAt: Date;
  changes: StockChange[];
}
