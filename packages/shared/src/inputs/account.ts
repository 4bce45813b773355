import { z } from "zod";
import { SIGN_IN_CODE_LENGTH } from "../limits";
import { createTextSchema, emailSchema, idSchema } from "./primitives";

export const signInEmailInputSchema = z.object({ email: emailSchema });

export const signInCodeInputSchema = z.object({
  code: z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`))
});

export const profileInputSchema = z.object({
  name: createTextSchema(80).min(1),
  headline: createTextSchema(120),
  avatarMediaId: idSchema.nullable()
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const ACCOUNT_DELETION_CONFIRMATION = "DELETE";
export const ACCOUNT_PURGE_DELAY_DAYS = 28;

export const accountDeletionInputSchema = z.object({
  confirmation: z.literal(ACCOUNT_DELETION_CONFIRMATION)
});

export const MIN_USER_SEARCH_LENGTH = 2;
