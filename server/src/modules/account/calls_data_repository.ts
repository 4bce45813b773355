import type { UserDataRule } from "./user_data_rule";

export const CALLS_DATA_RULES: UserDataRule[] = [];
