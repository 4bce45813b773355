CREATE TABLE calls (
  -- Also the id of the call's message in the conversation.
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations,
  caller_user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('voice', 'video')),
  -- A meeting is open to the whole conversation, and lasts until its last participant leaves.
  is_meeting boolean NOT NULL,
  state text NOT NULL CHECK (state IN ('ringing', 'active', 'ended', 'missed')),
  end_reason text CHECK (end_reason IN ('completed', 'declined', 'busy', 'unanswered')),
  -- Grows with each change, so that a device can discard an older copy.
  version integer NOT NULL,
  started_at timestamptz(3) NOT NULL,
  answered_at timestamptz(3),
  ended_at timestamptz(3),
  CHECK ((state IN ('ended', 'missed')) = (ended_at IS NOT NULL)),
  CHECK ((end_reason IS NULL) = (ended_at IS NULL))
);
CREATE UNIQUE INDEX ON calls (conversation_id) WHERE ended_at IS NULL;

CREATE TABLE call_participants (
  call_id uuid REFERENCES calls,
  user_id uuid REFERENCES users,
  status text NOT NULL CHECK (status IN ('ringing', 'joined', 'left', 'declined', 'missed', 'answeredByOther')),
  device_id uuid REFERENCES devices,
  -- The call's version when the user last joined.
  join_version integer,
  missed_heartbeat_count integer NOT NULL,
  -- A copy of the call's, for the history index.
  started_at timestamptz(3) NOT NULL,
  PRIMARY KEY (call_id, user_id),
  CHECK (status <> 'joined' OR num_nonnulls(device_id, join_version) = 2)
);
CREATE INDEX ON call_participants (user_id, started_at, call_id);
CREATE INDEX ON call_participants (user_id) WHERE status IN ('ringing', 'joined');
CREATE UNIQUE INDEX call_participants_one_joined ON call_participants (user_id) WHERE status = 'joined';

CREATE TABLE meetings (
  -- Also the id of the meeting's message in the conversation.
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations,
  organizer_user_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  is_cancelled boolean NOT NULL DEFAULT false,
  is_reminded boolean NOT NULL DEFAULT false
);
CREATE INDEX ON meetings (conversation_id, ends_at);
CREATE INDEX ON meetings (organizer_user_id);
