import type { UserDataRule } from "./user_data_rule";

export const SOCIAL_DATA_RULES: UserDataRule[] = [
  {
    reference: "connections.from_user_id",
    purgeStatement: "DELETE FROM connections WHERE from_user_id = $1",
    export: {
      name: "connections",
      query: `
        SELECT other.name FROM connected_pairs
        JOIN users other ON other.id = other_user_id WHERE user_id = $1`
    }
  },
  {
    reference: "connections.to_user_id",
    purgeStatement: "DELETE FROM connections WHERE to_user_id = $1",
    export: null
  },
  {
    reference: "blocks.blocker_user_id",
    purgeStatement: "DELETE FROM blocks WHERE blocker_user_id = $1",
    export: {
      name: "blockedPeople",
      query: `
        SELECT other.name, blocks.created_at FROM blocks
        JOIN users other ON other.id = blocked_user_id WHERE blocker_user_id = $1`
    }
  },
  {
    reference: "blocks.blocked_user_id",
    purgeStatement: "DELETE FROM blocks WHERE blocked_user_id = $1",
    export: null
  },
  {
    reference: "follows.user_id",
    purgeStatement: "DELETE FROM follows WHERE user_id = $1",
    export: {
      name: "followedBusinesses",
      query: `
        SELECT business.name, follows.created_at FROM follows
        JOIN businesses business ON business.id = business_id WHERE user_id = $1`
    }
  }
];
