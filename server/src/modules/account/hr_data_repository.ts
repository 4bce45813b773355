import type { UserDataRule } from "./user_data_rule";

export const HR_DATA_RULES: UserDataRule[] = [];
