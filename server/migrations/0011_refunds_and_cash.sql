ALTER TABLE journal_lines
  ADD COLUMN contact_id uuid,
  ADD FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id);
CREATE INDEX ON journal_lines (contact_id) WHERE contact_id IS NOT NULL;

CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  sale_id uuid NOT NULL,
  -- The location and shift that paid the refund, which need not be the sale's.
  location_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  subtotal numeric NOT NULL,
  tax numeric NOT NULL,
  total numeric NOT NULL CHECK (total = subtotal + tax),
  -- The part credited to the customer's account. The rest is paid by method.
  account_amount numeric NOT NULL CHECK (account_amount BETWEEN 0 AND total),
  method text NOT NULL CHECK (method IN ('cash', 'card')),
  restocks_items boolean NOT NULL,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, shift_id) REFERENCES shifts (business_id, id)
);
CREATE INDEX ON refunds (sale_id);
CREATE INDEX ON refunds (shift_id);
CREATE INDEX ON refunds (location_id, created_at);

CREATE TABLE refund_lines (
  business_id uuid NOT NULL,
  refund_id uuid NOT NULL,
  sale_id uuid NOT NULL,
  line_number smallint NOT NULL,
  qty numeric NOT NULL CHECK (qty > 0),
  subtotal numeric NOT NULL CHECK (subtotal >= 0),
  tax numeric NOT NULL CHECK (tax >= 0),
  PRIMARY KEY (sale_id, line_number, refund_id),
  FOREIGN KEY (business_id, refund_id) REFERENCES refunds (business_id, id),
  FOREIGN KEY (sale_id, line_number) REFERENCES sale_lines (sale_id, line_number)
);

CREATE TABLE cash_movements (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  -- Positive for cash put into the drawer.
  amount numeric NOT NULL CHECK (amount <> 0),
  counterpart text NOT NULL CHECK (counterpart IN ('expense', 'bank', 'owner', 'tips')),
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, shift_id) REFERENCES shifts (business_id, id)
);
CREATE INDEX ON cash_movements (shift_id);

CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON refunds
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON refund_lines
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON cash_movements
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();

-- What each sale took and each refund paid back, by payment method.
CREATE VIEW shift_payments AS
  SELECT sale.business_id, sale.shift_id, sale.contact_id, tender.method, tender.amount
  FROM sales sale JOIN sale_tenders tender ON tender.sale_id = sale.id
  UNION ALL
  SELECT refund.business_id, refund.shift_id, sale.contact_id, part.method, -part.amount
  FROM refunds refund
  JOIN sales sale ON sale.id = refund.sale_id,
  LATERAL (VALUES ('account', refund.account_amount), (refund.method, refund.total - refund.account_amount))
    AS part (method, amount)
  WHERE part.amount > 0;

-- Expected cash is never stored, because an offline sale can arrive after its shift has closed.
CREATE VIEW shift_cash AS
  SELECT id AS shift_id, open_float
    + (SELECT coalesce(sum(amount), 0) FROM shift_payments WHERE shift_id = shifts.id AND method = 'cash')
    + (SELECT coalesce(sum(amount), 0) FROM cash_movements WHERE shift_id = shifts.id) AS expected_cash
  FROM shifts;
