/** The words on progress and retention invoices. */
export const PROGRESS_INVOICE_TEXT = {
  describeStage: (name: string, completePct: string): string => `${name}: ${completePct}% complete`,
  describeFurtherProgress: (name: string, completePct: string, billedPct: string): string =>
    `${name}: ${completePct}% complete, less ${billedPct}% already invoiced`,
  describeRetention: (retentionPct: string): string => `Less ${retentionPct}% retention`,
  release: "Retention released",
  deferredTaxNote: "Tax on the retention is charged when the retention is released."
};
