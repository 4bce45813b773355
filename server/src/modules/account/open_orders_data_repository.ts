import type { UserDataRule } from "./user_data_rule";

export const OPEN_ORDERS_DATA_RULES: UserDataRule[] = [];
