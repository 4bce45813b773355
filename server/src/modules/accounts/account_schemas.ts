import { accountKeySchema, MONEY_ACCOUNT_TYPES } from "@tradehall/shared";
import { z } from "zod";

export const accountParamsSchema = z.object({ accountKey: accountKeySchema });

export const moneyAccountSchema = z
  .object({
    key: z.string(),
    type: z.enum(MONEY_ACCOUNT_TYPES),
    name: z.string().nullable().describe("Null for a built-in account that has not been renamed."),
    locationId: z.uuid().nullable().describe("Set on a location's own cash account.")
  })
  .meta({ id: "MoneyAccount" });
