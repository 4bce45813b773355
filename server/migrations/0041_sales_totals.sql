-- What the source of a journal entry sold, before tax. Refunds and cancellations are negative.
CREATE VIEW source_sale_lines AS
  SELECT 'sale' AS source_kind, sale_id AS source_id, product_id, tax_rate, qty, subtotal, tax,
    false AS is_retention
  FROM sale_lines
  UNION ALL
  SELECT 'refund', refund.id, sold.product_id, sold.tax_rate, -line.qty, -line.subtotal, -line.tax, false
  FROM refunds refund
  JOIN refund_lines line ON line.sale_id = refund.sale_id AND line.refund_id = refund.id
  JOIN sale_lines sold ON sold.sale_id = line.sale_id AND sold.line_number = line.line_number
  UNION ALL
  SELECT event.source_kind, document.id, line.product_id, line.tax_rate,
    sign * line.qty, sign * line.subtotal, sign * line.tax, line.retention_project_id IS NOT NULL
  FROM documents document
  JOIN document_lines line ON line.document_id = document.id
  JOIN (VALUES
    ('document', 'invoice', 1), ('documentCancellation', 'invoice', -1),
    ('document', 'creditNote', -1), ('documentCancellation', 'creditNote', 1)
  ) AS event (source_kind, kind, sign) ON event.kind = document.kind
  WHERE NOT document.is_opening_balance;

-- A source's share of each sales breakdown. Read it for one source_kind and source_id at a time.
CREATE VIEW source_sales AS
  SELECT source_kind, source_id, part.dimension, part.key, qty AS quantity, subtotal AS amount, tax
  FROM source_sale_lines,
  LATERAL (VALUES ('product', coalesce(product_id::text, '')), ('taxRate', trim_scale(tax_rate)::text))
    AS part (dimension, key)
  -- Retention changes what is taxed, but not what is sold.
  WHERE NOT is_retention OR part.dimension = 'taxRate'
  -- A member's quantity counts sales and invoices. A refund reduces the sales of the original seller.
  UNION ALL
  SELECT 'sale', id, 'member', user_id::text, 1, subtotal, tax FROM sales
  UNION ALL
  SELECT 'refund', refund.id, 'member', sale.user_id::text, 0, -refund.subtotal, -refund.tax
  FROM refunds refund JOIN sales sale ON sale.id = refund.sale_id
  UNION ALL
  SELECT event.source_kind, id, 'member', coalesce(issuer_user_id::text, ''),
    sale_count,
    sign * (SELECT coalesce(sum(subtotal), 0) FROM document_lines
            WHERE document_id = document.id AND retention_project_id IS NULL),
    sign * tax
  FROM documents document
  JOIN (VALUES
    ('document', 'invoice', 1, 1), ('documentCancellation', 'invoice', -1, -1),
    ('document', 'creditNote', -1, 0), ('documentCancellation', 'creditNote', 1, 0)
  ) AS event (source_kind, kind, sign, sale_count) ON event.kind = document.kind
  WHERE NOT is_opening_balance
  -- Payment methods count money received from customers, with tax, less money paid back.
  UNION ALL
  SELECT 'sale', sale_id, 'paymentMethod', method, 0, amount, 0
  FROM sale_tenders WHERE method <> 'account'
  UNION ALL
  SELECT 'refund', id, 'paymentMethod', method, 0, account_amount - total, 0 FROM refunds
  UNION ALL
  SELECT event.source_kind, id, 'paymentMethod', method, 0,
    sign * CASE WHEN is_refund THEN -amount ELSE amount END, 0
  FROM payments, (VALUES ('payment', 1), ('paymentReversal', -1)) AS event (source_kind, sign)
  WHERE side = 'sales';

CREATE TABLE folded_sales_totals (
  business_id uuid NOT NULL,
  dimension text NOT NULL CHECK (dimension IN ('product', 'taxRate', 'member', 'paymentMethod')),
  -- Each figure is stored by day, ISO week and month, so that any period reads few rows a key.
  span text NOT NULL CHECK (span IN ('day', 'week', 'month')),
  start_date date NOT NULL,
  location_id uuid NOT NULL,
  key text COLLATE "C" NOT NULL,
  quantity numeric NOT NULL,
  amount numeric NOT NULL,
  tax numeric NOT NULL,
  PRIMARY KEY (business_id, dimension, span, start_date, location_id, key),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);

CREATE VIEW unfolded_sales_totals AS
  SELECT entry.business_id, entry.entry_id, entry.day, entry.location_id,
    part.dimension, part.key, part.quantity, part.amount, part.tax
  FROM unfolded_entry_details entry,
  LATERAL (SELECT * FROM source_sales
           WHERE source_kind = entry.source_kind AND source_id = entry.source_id OFFSET 0) part;

-- reset_account_totals queues the entries again.
CREATE FUNCTION reset_sales_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM folded_sales_totals WHERE business_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER reset_sales_totals AFTER UPDATE OF time_zone ON businesses
  FOR EACH ROW WHEN (OLD.time_zone <> NEW.time_zone) EXECUTE FUNCTION reset_sales_totals();
