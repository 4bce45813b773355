import { z } from "zod";
import { CUSTOM_ROLE_PERMISSIONS, PERMISSIONS } from "../permissions";
import { PLAN_LIMITS } from "../plans";
import { createTextSchema, idSchema } from "./primitives";

export const memberAccessInputSchema = z.object({
  roleId: idSchema,
  locationIds: z
    .array(idSchema)
    .min(1)
    .max(PLAN_LIMITS.pro.locations)
    .nullable()
    .describe("Null means every location, including those added later.")
});
export type MemberAccessInput = z.infer<typeof memberAccessInputSchema>;

export const invitationInputSchema = memberAccessInputSchema.extend({ userId: idSchema });
export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const roleInputSchema = z.object({
  name: createTextSchema(40).min(1),
  permissions: z
    .array(
      z.enum(PERMISSIONS).refine(permission => CUSTOM_ROLE_PERMISSIONS.includes(permission), {
        message: "expected a permission that is not reserved for owners"
      })
    )
    .min(1)
    .max(CUSTOM_ROLE_PERMISSIONS.length)
});
export type RoleInput = z.infer<typeof roleInputSchema>;
