-- A contact stands for a user, or for a business and the user who last acted for it.
ALTER TABLE contacts
  ADD COLUMN linked_user_id uuid REFERENCES users,
  ADD COLUMN linked_business_id uuid REFERENCES businesses,
  -- True while the name is the copy of the linked user's, which a purge erases.
  ADD COLUMN is_name_from_profile boolean NOT NULL DEFAULT false,
  ADD COLUMN linked_party_id uuid GENERATED ALWAYS AS (coalesce(linked_business_id, linked_user_id)) STORED,
  ADD CHECK (linked_business_id <> business_id);
CREATE UNIQUE INDEX ON contacts (business_id, linked_party_id) WHERE linked_party_id IS NOT NULL;
CREATE INDEX ON contacts (linked_user_id) WHERE linked_user_id IS NOT NULL;
