CREATE TABLE campaigns (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  tag text NOT NULL,
  message text NOT NULL,
  channel text NOT NULL CHECK (channel IN ('inApp', 'post')),
  listing_id uuid REFERENCES listings,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sending', 'sent')),
  sender_user_id uuid REFERENCES users,
  post_id uuid UNIQUE REFERENCES posts ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  sent_at timestamptz(3),
  CHECK (num_nonnulls(sender_user_id, sent_at) = CASE WHEN status = 'draft' THEN 0 ELSE 2 END)
);
CREATE INDEX ON campaigns (business_id, created_at, id);

-- The audience at the time of sending. The key makes each recipient count once.
CREATE TABLE campaign_recipients (
  campaign_id uuid REFERENCES campaigns,
  user_id uuid REFERENCES users,
  -- Null for a follower who has no contact with the tag.
  contact_id uuid REFERENCES contacts,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'sent', 'skipped')),
  sent_at timestamptz(3),
  -- A message is opened once the user's read mark has passed its number.
  conversation_id uuid,
  message_number integer,
  -- Set when the post is opened, and by a reply.
  opened_at timestamptz(3),
  replied_at timestamptz(3),
  PRIMARY KEY (campaign_id, user_id),
  CHECK ((state = 'sent') = (sent_at IS NOT NULL))
);
CREATE INDEX ON campaign_recipients (campaign_id, user_id) WHERE state = 'pending';
CREATE INDEX ON campaign_recipients (user_id);

CREATE TABLE campaign_opt_outs (
  user_id uuid REFERENCES users,
  business_id uuid REFERENCES businesses,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (business_id, user_id)
);
CREATE INDEX ON campaign_opt_outs (user_id);
