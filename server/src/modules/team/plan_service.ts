import { createHash, randomInt } from "node:crypto";
import { PLAN_LIMITS, type PlanLimits } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import { logChange, runAdministration, type Administration } from "./administration";
import { updatePlan } from "./business_settings_repository";
import { claimActivationCode, insertActivationCode, selectPlanUsage } from "./plan_repository";
import type { PlanStatus } from "./team_schemas";

// Omits 0, 1, I and O, which are easily confused. 16 characters carry 80 bits.
const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_GROUP_COUNT = 4;
const CODE_GROUP_LENGTH = 4;

const LIMIT_ERROR_CODES = {
  locations: "LOCATION_LIMIT_REACHED",
  members: "MEMBER_LIMIT_REACHED"
} as const;

export async function getPlanStatus(
  context: ServerContext,
  { business }: Member
): Promise<PlanStatus> {
  return {
    plan: business.plan,
    usage: await selectPlanUsage(context.pool, business.id),
    upgradeContact: context.config.UPGRADE_CONTACT || null
  };
}

export async function assertPlanHasRoom(
  { transaction, actor }: Administration,
  resource: keyof PlanLimits
): Promise<void> {
  const { id, plan } = actor.business;
  const limit = PLAN_LIMITS[plan][resource];
  if ((await selectPlanUsage(transaction, id))[resource] < limit) return;
  throw new ApiError(
    LIMIT_ERROR_CODES[resource],
    `limit of ${resource} on plan ${plan} is ${limit}`,
    {
      parameters: { limit: String(limit) }
    }
  );
}

/** Ignores case, spaces and hyphens. */
function hashActivationCode(code: string): string {
  return createHash("sha256").update(code.toUpperCase().replace(/[\s-]/g, "")).digest("base64url");
}

function generateCodeGroup(): string {
  return Array.from(
    { length: CODE_GROUP_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]
  ).join("");
}

/** Returns a new single-use code. Only its hash is stored. */
export async function issueActivationCode(database: Database, now: Date): Promise<string> {
  const code = Array.from({ length: CODE_GROUP_COUNT }, generateCodeGroup).join("-");
  await insertActivationCode(database, hashActivationCode(code), now);
  return code;
}

/** A business that is already on Pro consumes no code, which makes a retry safe. */
export function activateProPlan(
  context: ServerContext,
  member: Member,
  code: string
): Promise<void> {
  return runAdministration(context, member, "business.own", async administration => {
    const { transaction, actor, businessId, now } = administration;
    if (actor.business.plan === "pro") return;
    if (!(await claimActivationCode(transaction, hashActivationCode(code), businessId, now))) {
      throw new ApiError("ACTIVATION_CODE_INVALID", "code is unknown or already redeemed", {
        field: "code"
      });
    }
    await updatePlan(transaction, businessId, "pro");
    await logChange(administration, "planUpgraded", businessId);
  });
}
