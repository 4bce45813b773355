CREATE TABLE payments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  side text NOT NULL CHECK (side IN ('sales', 'purchases')),
  -- A refund pays a contact's credit out: to a customer, or from a supplier.
  is_refund boolean NOT NULL,
  location_id uuid NOT NULL,
  contact_id uuid NOT NULL,
  -- 'credit' spends the contact's credit, and moves no money.
  method text NOT NULL CHECK (method IN ('cash', 'bank', 'card', 'credit')),
  account_key text,
  amount numeric NOT NULL CHECK (amount > 0),
  reference text NOT NULL,
  paid_on date NOT NULL,
  -- The time of the journal entry, on paid_on in the business's time zone.
  occurred_at timestamptz(3) NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  reversed_at timestamptz(3),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (business_id, contact_id) REFERENCES contacts (business_id, id),
  FOREIGN KEY (business_id, account_key) REFERENCES accounts (business_id, key),
  CHECK ((method = 'credit') = (account_key IS NULL))
);
CREATE INDEX ON payments (business_id, occurred_at);
CREATE INDEX ON payments (contact_id);

CREATE TABLE payment_allocations (
  business_id uuid NOT NULL,
  payment_id uuid NOT NULL,
  document_id uuid,
  sale_id uuid,
  amount numeric NOT NULL CHECK (amount > 0),
  UNIQUE NULLS NOT DISTINCT (payment_id, document_id, sale_id),
  FOREIGN KEY (business_id, payment_id) REFERENCES payments (business_id, id),
  FOREIGN KEY (business_id, document_id) REFERENCES documents (business_id, id),
  FOREIGN KEY (business_id, sale_id) REFERENCES sales (business_id, id),
  CHECK (num_nonnulls(document_id, sale_id) = 1)
);
CREATE INDEX ON payment_allocations (document_id) WHERE document_id IS NOT NULL;
CREATE INDEX ON payment_allocations (sale_id) WHERE sale_id IS NOT NULL;

CREATE TRIGGER refuse_change
  BEFORE DELETE OR UPDATE OF side, is_refund, location_id, contact_id, account_key, amount, paid_on
  ON payments FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON payment_allocations
  FOR EACH ROW EXECUTE FUNCTION refuse_row_change();

CREATE VIEW active_allocations AS
  SELECT allocation.* FROM payment_allocations allocation
  JOIN payments payment ON payment.id = allocation.payment_id AND payment.reversed_at IS NULL;

-- open_amount is negative on a sale that was paid and then refunded to the account.
CREATE VIEW account_sales AS
  SELECT sale.business_id, sale.location_id, sale.contact_id, sale.id, sale.number,
    (sale.created_at AT TIME ZONE business.time_zone)::date AS issue_date, tender.total,
    tender.total
      - (SELECT coalesce(sum(account_amount), 0) FROM refunds WHERE sale_id = sale.id)
      - (SELECT coalesce(sum(amount), 0) FROM active_allocations WHERE sale_id = sale.id) AS open_amount
  FROM sales sale
  JOIN businesses business ON business.id = sale.business_id,
  LATERAL (SELECT sum(amount) AS total FROM sale_tenders
           WHERE sale_id = sale.id AND method = 'account') tender
  WHERE sale.contact_id IS NOT NULL AND tender.total IS NOT NULL;

-- The invoices, bills and on-account sales with something left to pay.
CREATE VIEW open_items AS
  SELECT business_id, side, location_id, contact_id, id, kind, number, issue_date, due_date, total,
    total - paid_amount AS open_amount
  FROM documents WHERE kind IN ('invoice', 'bill') AND status IN ('sent', 'partlyPaid')
  UNION ALL
  SELECT sale.business_id, 'sales', location_id, contact_id, sale.id, 'sale', number, issue_date,
    issue_date + contact.payment_term_days, total, open_amount
  FROM account_sales sale JOIN contacts contact ON contact.id = sale.contact_id
  WHERE open_amount > 0;

-- The sum of a contact's rows is their unapplied credit.
CREATE VIEW credit_changes AS
  SELECT business_id, side, location_id, contact_id,
    CASE WHEN is_refund OR method = 'credit' THEN -amount
      ELSE amount - (SELECT coalesce(sum(amount), 0) FROM payment_allocations WHERE payment_id = payments.id)
    END AS amount
  FROM payments WHERE reversed_at IS NULL
  UNION ALL
  SELECT business_id, side, location_id, contact_id, total
  FROM documents WHERE kind IN ('creditNote', 'supplierCreditNote') AND status = 'sent'
  UNION ALL
  SELECT business_id, 'sales', location_id, contact_id, -open_amount
  FROM account_sales WHERE open_amount < 0;
