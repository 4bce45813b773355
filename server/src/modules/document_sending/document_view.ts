export interface PartyView {
  /** The heading above the name, such as "Bill to". */
  label: string;
  name: string;
  /** The address and tax number, one entry a line. */
  details: string[];
}

export interface LabelledValue {
  label: string;
  value: string;
}

export interface LineView {
  description: string;
  /** The pack size and discount, or an empty string. */
  detail: string;
  quantity: string;
  unitPrice: string;
  taxRate: string;
  amount: string;
}

/** Everything around the table of a document or statement, as display text. */
export interface PageView {
  locale: string;
  title: string;
  number: string;
  /** Such as "Paid" or "Cancelled". */
  statusLabel: string | null;
  /** Shows the status as a warning. */
  isStatusAdverse: boolean;
  logoPng: Buffer | null;
  issuer: PartyView;
  /** The customer or supplier, then a purchase order's delivery address. */
  recipients: PartyView[];
  facts: LabelledValue[];
  taxRates: { rate: string; net: string; tax: string }[];
  subtotals: LabelledValue[];
  /** The last figure: the total, or what is left to pay. */
  finalTotal: LabelledValue;
  notes: string;
  footer: string;
}

/** The PDF and the public page both render it, so they agree. */
export interface DocumentView extends PageView {
  lines: LineView[];
  hasTax: boolean;
}

export interface PayslipView extends PageView {
  lines: { description: string; detail: string; hours: string; rate: string; amount: string }[];
}

export interface StatementView extends PageView {
  entries: { description: string; date: string; amount: string; balance: string }[];
}
