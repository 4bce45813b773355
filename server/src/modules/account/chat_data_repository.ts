import type { UserDataRule } from "./user_data_rule";

export const CHAT_DATA_RULES: UserDataRule[] = [];
