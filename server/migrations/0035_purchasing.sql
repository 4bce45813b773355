-- Finds a product's latest purchase, for its pack size and price.
CREATE INDEX ON document_lines (product_id) WHERE product_id IS NOT NULL;
