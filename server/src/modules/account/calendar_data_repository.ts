import type { UserDataRule } from "./user_data_rule";

export const CALENDAR_DATA_RULES: UserDataRule[] = [];
