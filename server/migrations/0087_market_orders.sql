-- An order belongs to both parties. Each one's books hold their own document for it.
CREATE TABLE market_orders (
  id uuid PRIMARY KEY,
  number integer GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
  status text NOT NULL DEFAULT 'placed'
    CHECK (status IN ('placed', 'confirmed', 'shipped', 'delivered', 'cancelled')),
  seller_business_id uuid NOT NULL REFERENCES businesses,
  -- Null on a delivery until the seller confirms it.
  seller_location_id uuid,
  -- Null until the job that announces the order to the seller has run.
  seller_contact_id uuid,
  sales_order_id uuid UNIQUE,
  buyer_user_id uuid NOT NULL REFERENCES users,
  buyer_business_id uuid REFERENCES businesses,
  buyer_location_id uuid,
  -- Null for a person, and for a business whose currency is not the seller's.
  purchase_order_id uuid UNIQUE,
  -- Whether the prices are from the buyer's purchase order instead of from the seller.
  has_buyer_prices boolean NOT NULL,
  conversation_id uuid NOT NULL REFERENCES conversations,
  fulfilment_method text NOT NULL CHECK (fulfilment_method IN ('delivery', 'collection')),
  address text NOT NULL,
  note text NOT NULL,
  tracking_note text NOT NULL DEFAULT '',
  currency text NOT NULL,
  prices_include_tax boolean NOT NULL,
  subtotal numeric NOT NULL,
  tax numeric NOT NULL,
  total numeric NOT NULL CHECK (total = subtotal + tax),
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (seller_business_id, seller_location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (seller_business_id, seller_contact_id) REFERENCES contacts (business_id, id),
  FOREIGN KEY (seller_business_id, sales_order_id) REFERENCES documents (business_id, id),
  FOREIGN KEY (buyer_business_id, buyer_location_id) REFERENCES locations (business_id, id),
  FOREIGN KEY (buyer_business_id, purchase_order_id) REFERENCES documents (business_id, id),
  CHECK (buyer_business_id <> seller_business_id),
  CHECK ((buyer_business_id IS NULL) = (buyer_location_id IS NULL))
);
CREATE INDEX ON market_orders (seller_business_id, number);
CREATE INDEX ON market_orders (buyer_user_id, number);
CREATE INDEX ON market_orders (buyer_location_id, number);
CREATE INDEX ON market_orders (seller_contact_id);

CREATE TABLE market_order_lines (
  order_id uuid REFERENCES market_orders,
  -- Also the line's number on the buyer's purchase order.
  line_number smallint,
  -- Null before confirmation, and on a line confirmed at zero.
  sales_line_number smallint,
  listing_id uuid REFERENCES listings,
  seller_product_id uuid REFERENCES products,
  description text NOT NULL,
  ordered_qty numeric NOT NULL CHECK (ordered_qty > 0),
  -- The ordered quantity, until the seller confirms a smaller one.
  qty numeric NOT NULL CHECK (qty BETWEEN 0 AND ordered_qty),
  unit_price numeric NOT NULL,
  tax_rate numeric NOT NULL,
  discount_pct numeric NOT NULL,
  PRIMARY KEY (order_id, line_number)
);

CREATE TABLE market_order_events (
  order_id uuid REFERENCES market_orders,
  status text,
  party text NOT NULL CHECK (party IN ('buyer', 'seller')),
  note text NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  PRIMARY KEY (order_id, status)
);

ALTER TABLE ratings ADD FOREIGN KEY (order_id) REFERENCES market_orders;

-- A business's own product for a trading partner's product.
CREATE TABLE product_matches (
  business_id uuid REFERENCES businesses,
  partner_product_id uuid REFERENCES products,
  -- Null when the business keeps no product for it.
  product_id uuid,
  -- The buyer's units in one of the seller's.
  units_per_pack numeric NOT NULL CHECK (units_per_pack > 0),
  PRIMARY KEY (business_id, partner_product_id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);
CREATE INDEX ON product_matches (product_id);

-- A quotation or invoice that its business has sent to a user or a business on Tradehall.
CREATE TABLE trade_documents (
  document_id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  order_id uuid REFERENCES market_orders,
  recipient_user_id uuid REFERENCES users,
  recipient_business_id uuid REFERENCES businesses,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (business_id, document_id) REFERENCES documents (business_id, id),
  CHECK (num_nonnulls(recipient_user_id, recipient_business_id) = 1)
);
CREATE INDEX ON trade_documents (order_id);
CREATE INDEX ON trade_documents (recipient_user_id);
CREATE INDEX ON trade_documents (recipient_business_id, created_at, document_id);
