import type { UserDataRule } from "./user_data_rule";

export const ATTENDANCE_REGISTERS_DATA_RULES: UserDataRule[] = [];
