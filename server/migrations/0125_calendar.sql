-- Dates and times are the business's wall clock, so a repeat keeps its hour across daylight saving.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  organizer_membership_id uuid NOT NULL,
  title text NOT NULL,
  venue text NOT NULL,
  notes text NOT NULL,
  is_all_day boolean NOT NULL,
  start_date date NOT NULL,
  start_time text NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  end_time text NOT NULL,
  repeat text NOT NULL CHECK (repeat IN ('never', 'daily', 'weekly', 'monthly', 'yearly')),
  repeat_until date,
  -- The start dates of the occurrences that were deleted.
  skipped_dates date[] NOT NULL DEFAULT '{}',
  reminder_minutes integer,
  next_reminder_at timestamptz(3),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, organizer_membership_id) REFERENCES memberships (business_id, id)
);
CREATE INDEX ON events (business_id, end_date);
CREATE INDEX ON events (business_id) WHERE repeat <> 'never';
CREATE INDEX ON events (next_reminder_at) WHERE next_reminder_at IS NOT NULL;

CREATE TABLE event_attendees (
  business_id uuid NOT NULL,
  event_id uuid,
  membership_id uuid,
  PRIMARY KEY (event_id, membership_id),
  FOREIGN KEY (business_id, event_id) REFERENCES events (business_id, id) ON DELETE CASCADE,
  FOREIGN KEY (business_id, membership_id) REFERENCES memberships (business_id, id)
);
