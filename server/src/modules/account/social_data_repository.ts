import type { UserDataRule } from "./user_data_rule";

export const SOCIAL_DATA_RULES: UserDataRule[] = [];
