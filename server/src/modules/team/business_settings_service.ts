import {
  applyTaxRegistration,
  type BusinessSettingsInput,
  type OptionalModule
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import { setAttachedImages } from "../uploads/media_service";
import { logChange, notifyOfChange, runAdministration } from "./administration";
import {
  updateActiveModules,
  updateBusinessSettings,
  updateClosedAt
} from "./business_settings_repository";
import { endMemberships, selectTeamMembers } from "./membership_repository";

export function changeBusinessSettings(
  context: ServerContext,
  member: Member,
  input: BusinessSettingsInput
): Promise<void> {
  return runAdministration(context, member, "business.manage", async administration => {
    const { transaction, actor, businessId } = administration;
    const mediaIds = input.logoMediaId ? [input.logoMediaId] : [];
    await setAttachedImages(
      transaction,
      { kind: "businessLogo", id: businessId },
      mediaIds,
      actor.userId
    );
    await updateBusinessSettings(transaction, businessId, applyTaxRegistration(input));
    await logChange(administration, "settingsChanged", businessId);
  });
}

/** Deactivating a module only refuses its routes; its records stay. */
export function setModuleActive(
  context: ServerContext,
  member: Member,
  module: OptionalModule,
  isActive: boolean
): Promise<void> {
  return runAdministration(context, member, "business.own", async administration => {
    const { transaction, actor, businessId } = administration;
    const { activeModules } = actor.business;
    if (activeModules.includes(module) === isActive) return;
    const modules = isActive
      ? [...activeModules, module]
      : activeModules.filter(name => name !== module);
    await updateActiveModules(transaction, businessId, modules);
    await logChange(
      administration,
      isActive ? "moduleActivated" : "moduleDeactivated",
      businessId,
      { module }
    );
  });
}

/** Ends every membership and invitation. The business's records stay in the database. */
export function closeBusiness(
  context: ServerContext,
  member: Member,
  confirmedName: string
): Promise<void> {
  return runAdministration(context, member, "business.own", async administration => {
    const { transaction, actor, businessId, now } = administration;
    if (confirmedName !== actor.business.name) {
      throw new ApiError(
        "BUSINESS_NAME_MISMATCH",
        `name differs from the name of businessId ${businessId}`,
        { field: "name" }
      );
    }
    const team = await selectTeamMembers(transaction, businessId);
    await endMemberships(
      transaction,
      team.map(({ id }) => id)
    );
    await updateClosedAt(transaction, businessId, now);
    const userIds = team.filter(({ status }) => status === "active").map(({ userId }) => userId);
    await notifyOfChange(administration, userIds, "businessClosed", businessId);
  });
}
