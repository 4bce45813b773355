import { INDUSTRIES } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";
import { userSummarySchema } from "../users/user_schemas";

export const connectionStatusSchema = z
  .enum(["none", "sent", "received", "connected", "self"])
  .describe("As the signed-in user sees it.");
export type ConnectionStatus = z.infer<typeof connectionStatusSchema>;

export const personSchema = userSummarySchema
  .extend({ connectionStatus: connectionStatusSchema })
  .meta({ id: "Person" });
export type Person = z.infer<typeof personSchema>;

export const suggestionSchema = personSchema
  .extend({ mutualCount: z.int(), isTeammate: z.boolean() })
  .meta({ id: "Suggestion" });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const personProfileSchema = suggestionSchema
  .extend({ connectionCount: z.int() })
  .meta({ id: "PersonProfile" });
export type PersonProfile = z.infer<typeof personProfileSchema>;

/** The row behind a response whose avatar address is still to be signed. */
export type WithAvatarId<Response> = Omit<Response, "avatarUrl"> & { avatarMediaId: string | null };

export const networkSummarySchema = z
  .object({ connectionCount: z.int(), receivedCount: z.int(), followCount: z.int() })
  .meta({ id: "NetworkSummary" });
export type NetworkSummary = z.infer<typeof networkSummarySchema>;

export const searchQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const connectionQuerySchema = searchQuerySchema.extend({
  status: z.enum(["connected", "received", "sent"]).default("connected")
});
export type ConnectionQuery = z.infer<typeof connectionQuerySchema>;

export type NameKey = [name: string, id: string];

export const businessSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    industry: z.enum(INDUSTRIES),
    description: z.string(),
    logoUrl: z.string().nullable(),
    isFollowed: z.boolean(),
    isMember: z.boolean()
  })
  .meta({ id: "BusinessSummary" });
export type BusinessSummary = z.infer<typeof businessSummarySchema>;
export type BusinessSummaryRecord = Omit<BusinessSummary, "logoUrl"> & {
  logoMediaId: string | null;
};

export const businessProfileSchema = businessSummarySchema
  .extend({
    followerCount: z.int(),
    locations: z.array(z.object({ id: z.uuid(), name: z.string(), address: z.string() }))
  })
  .meta({ id: "BusinessProfile" });
export type BusinessProfile = z.infer<typeof businessProfileSchema>;
export type BusinessProfileRecord = BusinessSummaryRecord &
  Pick<BusinessProfile, "followerCount" | "locations">;
