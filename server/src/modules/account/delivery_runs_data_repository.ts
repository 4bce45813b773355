import type { UserDataRule } from "./user_data_rule";

/** Runs and their proofs are the business's records, and stay after a purge. */
export const DELIVERY_RUNS_DATA_RULES: UserDataRule[] = [
  {
    reference: "memberships.user_id",
    purgeStatement: null,
    export: {
      name: "deliveryRuns",
      query: `
        SELECT run.business_id, run.date, run.status FROM delivery_runs run
        JOIN memberships membership ON membership.id = driver_membership_id WHERE user_id = $1`
    }
  }
];
