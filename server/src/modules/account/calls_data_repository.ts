import type { UserDataRule } from "./user_data_rule";

export const CALLS_DATA_RULES: UserDataRule[] = [
  // The other participants keep the call in their history.
  { reference: "calls.caller_user_id", purgeStatement: null, export: null },
  {
    reference: "call_participants.user_id",
    purgeStatement: "DELETE FROM call_participants WHERE user_id = $1",
    export: {
      name: "calls",
      query: `
        SELECT conversation_id, type, status, calls.started_at, ended_at
        FROM call_participants JOIN calls ON calls.id = call_id WHERE user_id = $1`
    }
  },
  {
    reference: "meetings.organizer_user_id",
    purgeStatement: "DELETE FROM meetings WHERE organizer_user_id = $1",
    export: {
      name: "meetings",
      query: "SELECT title, starts_at, ends_at FROM meetings WHERE organizer_user_id = $1"
    }
  }
];
