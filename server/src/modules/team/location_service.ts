import type { LocationInput, NewLocationInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { ApiError, requireRecord } from "../../http/api_error";
import { assertLocationAccess, hasLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { createCashAccount } from "../ledger/ledger_service";
import { logChange, runAdministration, type Administration } from "./administration";
import {
  insertFurtherLocation,
  selectOpenLocationIds,
  updateLocationArchived,
  updateLocationDetails
} from "./location_repository";
import { selectTeamMembers } from "./membership_repository";
import { assertPlanHasRoom } from "./plan_service";

/** A repeated `input.id` changes nothing, which makes a retry safe. */
export function addLocation(
  context: ServerContext,
  member: Member,
  input: NewLocationInput
): Promise<void> {
  return runAdministration(context, member, "business.manage", async administration => {
    const { transaction, actor, businessId, now } = administration;
    if (!actor.hasAllLocations) {
      throw new ApiError(
        "PERMISSION_DENIED",
        `userId ${actor.userId} needs access to every location to add one`
      );
    }
    if (hasLocationAccess(actor, input.id)) return;
    await assertPlanHasRoom(administration, "locations");
    if (!(await insertFurtherLocation(transaction, businessId, input, now))) {
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another location`);
    }
    await createCashAccount(transaction, businessId, input.id);
    await logChange(administration, "locationAdded", input.id, { name: input.name });
  });
}

export function editLocation(
  context: ServerContext,
  member: Member,
  locationId: string,
  input: LocationInput
): Promise<void> {
  return runAdministration(context, member, "business.manage", ({ transaction, actor }) => {
    assertLocationAccess(actor, locationId);
    return updateLocationDetails(transaction, locationId, input);
  });
}

/** The business and each of its members must keep an open location. */
async function assertCanArchive(
  { transaction, businessId }: Administration,
  locationId: string
): Promise<void> {
  const remainingIds = (await selectOpenLocationIds(transaction, businessId)).filter(
    id => id !== locationId
  );
  if (remainingIds.length === 0)
    throw new ApiError("LAST_LOCATION", `locationId ${locationId} is the last open location`);
  const team = await selectTeamMembers(transaction, businessId);
  const affectedMember = team.find(
    ({ locationIds }) =>
      locationIds?.includes(locationId) && !locationIds.some(id => remainingIds.includes(id))
  );
  if (affectedMember) {
    throw new ApiError(
      "LOCATION_IN_USE",
      `locationId ${locationId} is the only open location of membershipId ${affectedMember.id}`,
      {
        parameters: { name: affectedMember.name }
      }
    );
  }
}

export function setLocationArchived(
  context: ServerContext,
  member: Member,
  locationId: string,
  isArchived: boolean
): Promise<void> {
  return runAdministration(context, member, "business.manage", async administration => {
    const location = requireRecord(
      administration.actor.locations.find(({ id }) => id === locationId),
      `locationId ${locationId}`
    );
    if (location.isArchived === isArchived) return;
    if (isArchived) await assertCanArchive(administration, locationId);
    else await assertPlanHasRoom(administration, "locations");
    await updateLocationArchived(administration.transaction, locationId, isArchived);
    await logChange(
      administration,
      isArchived ? "locationArchived" : "locationRestored",
      locationId,
      { name: location.name }
    );
  });
}
