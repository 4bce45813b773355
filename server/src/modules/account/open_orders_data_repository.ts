import type { UserDataRule } from "./user_data_rule";

/** Voids are the business's records, and stay after a purge. */
export const OPEN_ORDERS_DATA_RULES: UserDataRule[] = [
  {
    reference: "memberships.user_id",
    purgeStatement: null,
    export: {
      name: "voidedOrderItems",
      query: `
        SELECT item.name, entry.reason, entry.created_at FROM open_order_voids entry
        JOIN open_order_items item ON item.id = entry.item_id
        JOIN memberships membership ON membership.id = entry.membership_id WHERE user_id = $1`
    }
  }
];
