import type { UserDataRule } from "./user_data_rule";

export const SOURCING_DATA_RULES: UserDataRule[] = [];
