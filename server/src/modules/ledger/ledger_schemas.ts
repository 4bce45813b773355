import type Big from "big.js";
import type { AccountKey } from "./chart_of_accounts";

export interface JournalLine {
  accountKey: AccountKey;
  /** Positive for a debit and negative for a credit. */
  amount: Big;
  /** Who owes the amount, on a receivables line. */
  contactId?: string | null;
}

export interface JournalEntry {
  businessId: string;
  locationId: string;
  /** The kind of record that caused the entry, such as "sale". Each record posts once. */
  sourceKind: string;
  sourceId: string;
  occurredAt: Date;
  lines: JournalLine[];
}
