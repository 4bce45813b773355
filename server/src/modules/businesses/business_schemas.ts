import {
  BUILT_IN_ROLE_KINDS,
  INDUSTRIES,
  NUMBERED_KINDS,
  OPTIONAL_MODULES,
  PERMISSIONS,
  PLANS,
  type NumberedKind
} from "@tradehall/shared";
import { z } from "zod";

export const permissionSchema = z.enum(PERMISSIONS).meta({ id: "Permission" });
export const roleKindSchema = z.enum([...BUILT_IN_ROLE_KINDS, "custom"]);

export const businessSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    logoMediaId: z.uuid().nullable(),
    logoUrl: z.string().nullable(),
    description: z.string(),
    address: z.string(),
    taxNumber: z.string(),
    receiptFooter: z.string(),
    invoiceFooter: z.string(),
    industry: z.enum(INDUSTRIES),
    currency: z.string(),
    timeZone: z.string(),
    locale: z.string(),
    plan: z.enum(PLANS),
    activeModules: z.array(z.enum(OPTIONAL_MODULES)),
    isTaxRegistered: z.boolean(),
    pricesIncludeTax: z.boolean(),
    defaultTaxRate: z.string(),
    allowsNegativeStock: z.boolean(),
    numberPrefixes: z.object(
      Object.fromEntries(NUMBERED_KINDS.map(kind => [kind, z.string()])) as Record<
        NumberedKind,
        z.ZodString
      >
    )
  })
  .meta({ id: "Business" });
/** The logo's address expires, so it is signed only for a response. */
export type Business = Omit<z.infer<typeof businessSchema>, "logoUrl">;

export const locationSchema = z
  .object({ id: z.uuid(), name: z.string(), address: z.string(), isArchived: z.boolean() })
  .meta({ id: "Location" });
export type Location = z.infer<typeof locationSchema>;

export const memberSchema = z
  .object({
    membershipId: z.uuid(),
    userId: z.uuid(),
    status: z.enum(["invited", "active", "removed"]),
    hasJoined: z.boolean().describe("Whether the membership is, or ever was, active."),
    business: businessSchema,
    roleKind: roleKindSchema,
    roleName: z.string().nullable().describe("Null for a built-in role."),
    permissions: z.array(permissionSchema),
    hasAllLocations: z.boolean(),
    locations: z.array(locationSchema).describe("The locations that the member may access.")
  })
  .meta({ id: "Member" });

export type MemberResponse = z.infer<typeof memberSchema>;

/** A user's access to one business. */
export type Member = Omit<MemberResponse, "business"> & { business: Business };
