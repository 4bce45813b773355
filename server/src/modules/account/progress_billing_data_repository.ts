import type { UserDataRule } from "./user_data_rule";

export const PROGRESS_BILLING_DATA_RULES: UserDataRule[] = [];
