import type { UserDataRule } from "./user_data_rule";

export const INTEGRATIONS_DATA_RULES: UserDataRule[] = [];
