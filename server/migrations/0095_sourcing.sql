CREATE TABLE sourcing_requests (
  id uuid PRIMARY KEY,
  sequence integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  author_user_id uuid NOT NULL REFERENCES users,
  -- Null for a person who asks as themselves.
  buyer_business_id uuid REFERENCES businesses,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'ordered', 'closed')),
  is_removed boolean NOT NULL DEFAULT false,
  title text NOT NULL,
  details text NOT NULL,
  category text NOT NULL,
  area text NOT NULL,
  needed_by date,
  -- The title, details, area and lines, passed through fold_search_text.
  search_text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sourcing_requests (author_user_id, sequence);
CREATE INDEX ON sourcing_requests (buyer_business_id, sequence);
CREATE INDEX ON sourcing_requests (expires_at) WHERE status = 'open';
CREATE INDEX ON sourcing_requests USING gin (search_text gin_trgm_ops);

CREATE TABLE sourcing_request_lines (
  request_id uuid REFERENCES sourcing_requests ON DELETE CASCADE,
  line_number smallint,
  description text NOT NULL,
  qty numeric NOT NULL CHECK (qty > 0),
  unit text NOT NULL,
  -- The buyer's product.
  product_id uuid REFERENCES products,
  PRIMARY KEY (request_id, line_number)
);

-- A revision replaces the row under a new id, so an id always stands for the same prices.
CREATE TABLE sourcing_quotations (
  id uuid PRIMARY KEY,
  request_id uuid NOT NULL REFERENCES sourcing_requests ON DELETE CASCADE,
  seller_business_id uuid NOT NULL REFERENCES businesses,
  author_user_id uuid NOT NULL REFERENCES users,
  currency text NOT NULL,
  prices_include_tax boolean NOT NULL,
  lead_day_count smallint NOT NULL CHECK (lead_day_count >= 0),
  valid_until date NOT NULL,
  note text NOT NULL,
  -- Set on the accepted quotation.
  order_id uuid UNIQUE REFERENCES market_orders,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (request_id, seller_business_id)
);
CREATE UNIQUE INDEX ON sourcing_quotations (request_id) WHERE order_id IS NOT NULL;
CREATE INDEX ON sourcing_quotations (seller_business_id);
CREATE INDEX ON sourcing_quotations (author_user_id);

CREATE TABLE sourcing_quotation_lines (
  quotation_id uuid REFERENCES sourcing_quotations ON DELETE CASCADE,
  -- The number of the request's line.
  line_number smallint,
  unit_price numeric NOT NULL CHECK (unit_price >= 0),
  tax_rate numeric NOT NULL,
  -- The supplier's product.
  product_id uuid REFERENCES products,
  PRIMARY KEY (quotation_id, line_number)
);
