ALTER TABLE businesses ADD COLUMN closed_at timestamptz(3);

ALTER TABLE memberships ADD COLUMN inviter_user_id uuid REFERENCES users;

CREATE UNIQUE INDEX roles_name_key ON roles (business_id, lower(name));

CREATE TABLE activation_codes (
  code_hash text PRIMARY KEY,
  issued_at timestamptz(3) NOT NULL,
  business_id uuid REFERENCES businesses,
  redeemed_at timestamptz(3),
  CHECK ((business_id IS NULL) = (redeemed_at IS NULL))
);
