import type { UserDataRule } from "./user_data_rule";

export const CRM_DATA_RULES: UserDataRule[] = [];
