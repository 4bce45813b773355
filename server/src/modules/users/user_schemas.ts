import { z } from "zod";

export const currentUserSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    name: z.string().describe("Empty until the user has set up a profile."),
    headline: z.string(),
    avatarMediaId: z.uuid().nullable(),
    avatarUrl: z.string().nullable(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "CurrentUser" });
export type CurrentUser = z.infer<typeof currentUserSchema>;
export type UserRecord = Omit<CurrentUser, "avatarUrl">;
