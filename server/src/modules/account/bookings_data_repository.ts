import type { UserDataRule } from "./user_data_rule";

export const BOOKINGS_DATA_RULES: UserDataRule[] = [];
