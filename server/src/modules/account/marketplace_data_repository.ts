import type { UserDataRule } from "./user_data_rule";

export const MARKETPLACE_DATA_RULES: UserDataRule[] = [];
