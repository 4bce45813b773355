import type { JournalEntry } from "../ledger/ledger_schemas";

/** The opposite entry keeps the original's date, so that no period's report shows the mistake. */
export function toReversalEntry(entry: JournalEntry): JournalEntry {
  return {
    ...entry,
    sourceKind: `${entry.sourceKind}Reversal`,
    lines: entry.lines.map(line => ({ ...line, amount: line.amount.neg() }))
  };
}
