import type { UserDataRule } from "./user_data_rule";

export const DELIVERY_RUNS_DATA_RULES: UserDataRule[] = [];
