import { ACTIVITY_CATEGORIES, ACTIVITY_KINDS, type ActivityKind } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema } from "../../http/pagination";

export interface NewActivity {
  kind: ActivityKind;
  subjectId: string;
  /** Set when the change concerns one location, so that only its members see the entry. */
  locationId?: string;
  parameters: Record<string, string>;
  occurredAt: Date;
}

export const activityQuerySchema = pageQuerySchema.extend({
  category: z.enum(ACTIVITY_CATEGORIES).optional()
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

export const activityEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(ACTIVITY_KINDS),
    actorName: z.string(),
    subjectUserName: z.string().nullable().describe("Set when the entry's subject is a user."),
    locationName: z.string().nullable(),
    parameters: z.record(z.string(), z.string()).describe("Keys that end in Amount are money."),
    occurredAt: z.iso.datetime()
  })
  .meta({ id: "ActivityEntry" });
export type ActivityEntry = z.infer<typeof activityEntrySchema>;
