import { OPTIONAL_MODULES, PLANS } from "@tradehall/shared";
import { z } from "zod";
import { permissionSchema, roleKindSchema } from "../businesses/business_schemas";

export const roleSchema = z
  .object({
    id: z.uuid(),
    kind: roleKindSchema,
    name: z.string().nullable().describe("Null for a built-in role."),
    permissions: z.array(permissionSchema)
  })
  .meta({ id: "Role" });
export type Role = z.infer<typeof roleSchema>;

export const teamMemberSchema = z
  .object({
    id: z.uuid().describe("The membership's id."),
    userId: z.uuid(),
    name: z.string(),
    headline: z.string(),
    avatarUrl: z.string().nullable(),
    status: z.enum(["invited", "active"]),
    role: roleSchema,
    locationIds: z.array(z.uuid()).nullable().describe("Null means every location.")
  })
  .meta({ id: "TeamMember" });
export type TeamMember = z.infer<typeof teamMemberSchema>;
export type TeamMemberRecord = Omit<TeamMember, "avatarUrl"> & {
  avatarMediaId: string | null;
  isDeletionPending: boolean;
};

export const invitationSchema = z
  .object({
    id: z.uuid().describe("The membership's id."),
    businessId: z.uuid(),
    businessName: z.string(),
    logoUrl: z.string().nullable(),
    activeModules: z.array(z.enum(OPTIONAL_MODULES)),
    inviterName: z.string(),
    role: roleSchema,
    locationNames: z.array(z.string()).nullable().describe("Null means every location.")
  })
  .meta({ id: "Invitation" });
export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationRecord = Omit<Invitation, "logoUrl"> & {
  logoMediaId: string | null;
  inviterUserId: string;
};

export const planStatusSchema = z
  .object({
    plan: z.enum(PLANS),
    usage: z.object({ locations: z.int(), members: z.int() }),
    upgradeContact: z.string().nullable().describe("How to ask the operator for a code.")
  })
  .meta({ id: "PlanStatus" });
export type PlanStatus = z.infer<typeof planStatusSchema>;
