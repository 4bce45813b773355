-- Bills refer to a product together with its unit, so that the unit cannot change under them.
ALTER TABLE products ADD UNIQUE (business_id, id, unit);

CREATE TABLE bills_of_materials (
  product_id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  -- How much of the product the components make, in stock_unit.
  yield_qty numeric NOT NULL CHECK (yield_qty > 0),
  stock_unit text NOT NULL,
  note text NOT NULL,
  UNIQUE (business_id, product_id),
  CONSTRAINT bills_of_materials_unit_fkey
    FOREIGN KEY (business_id, product_id, stock_unit) REFERENCES products (business_id, id, unit)
);

CREATE TABLE bill_components (
  business_id uuid NOT NULL,
  product_id uuid NOT NULL,
  component_id uuid NOT NULL CHECK (component_id <> product_id),
  line_number smallint NOT NULL,
  qty numeric NOT NULL CHECK (qty > 0),
  -- The unit of qty, which converts to stock_unit.
  unit text NOT NULL,
  stock_unit text NOT NULL,
  PRIMARY KEY (product_id, component_id),
  FOREIGN KEY (business_id, product_id) REFERENCES bills_of_materials (business_id, product_id)
    ON DELETE CASCADE,
  CONSTRAINT bill_components_unit_fkey
    FOREIGN KEY (business_id, component_id, stock_unit) REFERENCES products (business_id, id, unit)
);
CREATE INDEX ON bill_components (component_id);

-- The exact sum of the uses that were finer than the 3 decimals of stock. The stock moves of those
-- uses add up to this sum, rounded.
CREATE TABLE fractional_ingredient_totals (
  business_id uuid NOT NULL,
  product_id uuid NOT NULL,
  location_id uuid NOT NULL,
  qty numeric NOT NULL,
  PRIMARY KEY (product_id, location_id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id),
  FOREIGN KEY (business_id, location_id) REFERENCES locations (business_id, id)
);

-- What an invoice used up, which its cancellation puts back.
CREATE TABLE invoice_ingredients (
  business_id uuid NOT NULL,
  document_id uuid NOT NULL,
  product_id uuid NOT NULL,
  qty numeric NOT NULL CHECK (qty > 0),
  unit_cost numeric NOT NULL,
  PRIMARY KEY (document_id, product_id),
  FOREIGN KEY (business_id, document_id) REFERENCES documents (business_id, id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
);
