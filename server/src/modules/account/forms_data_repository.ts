import type { UserDataRule } from "./user_data_rule";

export const FORMS_DATA_RULES: UserDataRule[] = [];
