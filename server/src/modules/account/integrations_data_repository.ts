import type { UserDataRule } from "./user_data_rule";

export const INTEGRATIONS_DATA_RULES: UserDataRule[] = [
  {
    reference: "api_keys.user_id",
    purgeStatement: "DELETE FROM api_keys WHERE user_id = $1",
    export: {
      name: "apiKeys",
      query: "SELECT business_id, name, created_at FROM api_keys WHERE user_id = $1"
    }
  },
  {
    reference: "calendar_feeds.user_id",
    purgeStatement: "DELETE FROM calendar_feeds WHERE user_id = $1",
    export: null
  }
];
