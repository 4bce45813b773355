import type { UserDataRule } from "./user_data_rule";

export const PROJECTS_DATA_RULES: UserDataRule[] = [];
