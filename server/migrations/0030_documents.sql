ALTER TABLE contacts
  ADD COLUMN payment_term_days smallint NOT NULL DEFAULT 30,
  ADD COLUMN discount_pct numeric NOT NULL DEFAULT 0;

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN
    ('quote', 'order', 'invoice', 'creditNote', 'purchaseOrder', 'bill', 'supplierCreditNote')),
  side text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN kind IN ('quote', 'order', 'invoice', 'creditNote') THEN 'sales' ELSE 'purchases' END) STORED,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'sent', 'accepted', 'partlyPaid', 'paid', 'cancelled')),
  number text,
  location_id uuid NOT NULL,
  contact_id uuid NOT NULL,
  source_document_id uuid,
  issue_date date NOT NULL,
  due_date date CHECK (due_date >= issue_date),
  prices_include_tax boolean NOT NULL,
  subtotal numeric NOT NULL,
  tax numeric NOT NULL,
  total numeric NOT NULL CHECK (total >= 0 AND total = subtotal + tax),
  -- The allocations of the payments that are not reversed.
  paid_amount numeric NOT NULL DEFAULT 0 CHECK (paid_amount BETWEEN 0 AND total),
  -- The tax on the supplier's paper, which replaces the computed tax.
  stated_tax numeric,
  supplier_reference text NOT NULL,
  notes text NOT NULL,
  -- On a credit note: whether the goods go back.
  returns_stock boolean NOT NULL,
  -- An invoice or bill from before the books began. It posts against owner's equity.
  is_opening_balance boolean NOT NULL,
  -- Counts the edits of a draft.
  version integer NOT NULL DEFAULT 1,
  issuer_user_id uuid REFERENCES users,
  -- The time of the journal entry, on issue_date in the business's time zone.
  issued_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id),
  FOREIGN KEY (business_id, source_document_id) REFERENCES documents (business_id, id),
  CHECK ((status = 'draft') = (number IS NULL) AND (status = 'draft') = (issued_at IS NULL))
);
CREATE UNIQUE INDEX ON documents (business_id, kind, number) WHERE NOT is_opening_balance;
CREATE INDEX ON documents (business_id, side, issue_date, created_at, id);
CREATE INDEX ON documents (business_id, side, kind, issue_date, created_at, id);
CREATE INDEX ON documents (business_id, side, status, issue_date, created_at, id);
CREATE INDEX ON documents (business_id, side, issue_date, created_at, id)
  WHERE kind IN ('invoice', 'bill') AND status IN ('sent', 'partlyPaid');
CREATE INDEX ON documents (contact_id, issue_date, created_at, id);
CREATE INDEX ON documents (contact_id, supplier_reference) WHERE kind = 'bill';
CREATE INDEX ON documents
  USING gin (business_id, (coalesce(number, '') || ' ' || supplier_reference) gin_trgm_ops);
CREATE INDEX ON documents (source_document_id) WHERE source_document_id IS NOT NULL;

CREATE TABLE document_lines (
  business_id uuid NOT NULL,
  document_id uuid NOT NULL,
  line_number smallint NOT NULL,
  source_line_number smallint,
  -- Null on a free-text line.
  product_id uuid,
  description text NOT NULL,
  -- On a purchase line, qty, unit_price and moved_qty count packs.
  qty numeric NOT NULL CHECK (qty > 0),
  units_per_pack numeric NOT NULL CHECK (units_per_pack > 0),
  unit_price numeric NOT NULL,
  tax_rate numeric NOT NULL,
  discount_pct numeric NOT NULL,
  subtotal numeric NOT NULL,
  tax numeric NOT NULL,
  -- On an order, the quantity delivered or received. Otherwise what the document itself moved.
  moved_qty numeric NOT NULL DEFAULT 0 CHECK (moved_qty BETWEEN 0 AND qty),
  unit_cost numeric NOT NULL DEFAULT 0,
  -- Set on a line that withholds (negative) or releases retention, which is not revenue.
  retention_project_id uuid,
  PRIMARY KEY (document_id, line_number),
  FOREIGN KEY (business_id, document_id) REFERENCES documents (business_id, id) ON DELETE CASCADE,
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);

CREATE TRIGGER refuse_change
  BEFORE DELETE OR UPDATE OF kind, number, location_id, contact_id, issue_date, subtotal, tax, total
  ON documents FOR EACH ROW WHEN (OLD.status <> 'draft') EXECUTE FUNCTION refuse_row_change();

CREATE TABLE deliveries (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  document_id uuid NOT NULL,
  -- An array of { lineNumber, qty }.
  lines jsonb NOT NULL,
  -- On a goods receipt, an array of { productId, name, previousCost, cost }.
  cost_changes jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, document_id) REFERENCES documents (business_id, id)
);
CREATE INDEX ON deliveries (document_id);

CREATE TABLE recurring_invoices (
  business_id uuid NOT NULL,
  -- The invoice that each occurrence copies. Occurrences are counted from its issue date.
  document_id uuid PRIMARY KEY,
  frequency text NOT NULL CHECK (frequency IN ('weekly', 'monthly', 'quarterly', 'yearly')),
  next_date date NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  FOREIGN KEY (business_id, document_id) REFERENCES documents (business_id, id)
);
CREATE INDEX ON recurring_invoices (next_date);
