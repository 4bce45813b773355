import type { UserDataRule } from "./user_data_rule";

export const BILLS_OF_MATERIALS_DATA_RULES: UserDataRule[] = [];
