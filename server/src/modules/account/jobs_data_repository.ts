import type { UserDataRule } from "./user_data_rule";

export const JOBS_DATA_RULES: UserDataRule[] = [];
