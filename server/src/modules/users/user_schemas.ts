import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";

export const currentUserSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    name: z.string().describe("Empty until the user has set up a profile."),
    headline: z.string(),
    avatarMediaId: z.uuid().nullable(),
    avatarUrl: z.string().nullable(),
    createdAt: z.iso.datetime(),
    deletionRequestedAt: z.iso.datetime().nullable()
  })
  .meta({ id: "CurrentUser" });
export type CurrentUser = z.infer<typeof currentUserSchema>;
export type UserRecord = Omit<CurrentUser, "avatarUrl">;

export const userSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    headline: z.string(),
    avatarUrl: z.string().nullable()
  })
  .meta({ id: "UserSummary" });
export type UserSummary = z.infer<typeof userSummarySchema>;
export type UserSummaryRecord = Pick<UserRecord, "id" | "name" | "headline" | "avatarMediaId">;

export const userSearchQuerySchema = pageQuerySchema.extend({
  search: searchSchema.describe("Part of a name, or an entire email address.")
});
export type UserSearchQuery = z.infer<typeof userSearchQuerySchema>;
