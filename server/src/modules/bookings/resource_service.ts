import {
  MAX_AVAILABILITY_DAYS,
  MAX_RESOURCE_COUNT,
  type MaintenanceInput,
  type ResourceInput
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { isConstraintViolation } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { toBookingAmount } from "../accounts/booking";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { createReadScope } from "../documents/document_access";
import { assertDateRange } from "../hr/work_time";
import { findVisibleProject } from "../projects/project_access";
import { saveProject, setProjectStatus } from "../projects/project_service";
import { saveTask } from "../projects/task_service";
import { loadResource, runBookingOperation } from "./booking_access";
import { selectBookingSpans, selectHasOpenBooking } from "./booking_read_repository";
import type { Availability, AvailabilityQuery, BookingSpan } from "./booking_schemas";
import { getTranslator } from "../../i18n/translator";
import {
  insertMaintenanceRequest,
  reserveMaintenanceProjectId,
  selectResources,
  upsertResource
} from "./resource_repository";

const nameCollator = new Intl.Collator("en", { numeric: true });

/** Lists every resource, with room 9 before room 10, and the archived ones last. */
export async function getAvailability(
  { pool, clock }: ServerContext,
  { business }: Member,
  query: AvailabilityQuery
): Promise<Availability> {
  assertDateRange(query, MAX_AVAILABILITY_DAYS);
  const [resources, spans] = await Promise.all([
    selectResources(pool, query),
    selectBookingSpans(pool, createReadScope(business, clock.getNow()), query)
  ]);
  const rows = resources.map(resource => ({ ...resource, bookings: [] as BookingSpan[] }));
  const rowById = new Map(rows.map(row => [row.id, row]));
  for (const span of spans) rowById.get(span.resourceId)?.bookings.push(span);
  return rows.sort(
    (first, second) =>
      Number(first.isArchived) - Number(second.isArchived) ||
      nameCollator.compare(first.name, second.name)
  );
}

export async function saveResource(
  context: ServerContext,
  member: Member,
  resourceId: string,
  input: ResourceInput
): Promise<void> {
  const { business } = member;
  const resource = {
    ...input,
    rate: toBookingAmount(business, "rate", input.rate),
    taxRate: business.isTaxRegistered ? input.taxRate : "0"
  };
  await runBookingOperation(context, member, async ({ transaction, now }) => {
    if (!(await upsertResource(transaction, business.id, resourceId, resource)))
      throw new ApiError("ID_CONFLICT", `resourceId ${resourceId} has another location or kind`);
    if ((await selectResources(transaction, input)).length > MAX_RESOURCE_COUNT) {
      throw new ApiError(
        "RESOURCE_LIMIT",
        `locationId ${input.locationId} has the maximum of ${MAX_RESOURCE_COUNT} resources`,
        { parameters: { limit: String(MAX_RESOURCE_COUNT) } }
      );
    }
    const scope = createReadScope(business, now);
    if (input.isArchived && (await selectHasOpenBooking(transaction, scope, resourceId)))
      throw new ApiError("RESOURCE_IN_USE", `resourceId ${resourceId} has open bookings`);
  }).catch(error => {
    if (!isConstraintViolation(error, "bookable_resource_name")) throw error;
    throw new ApiError("RESOURCE_NAME_TAKEN", `name ${input.name} belongs to another resource`, {
      field: "name"
    });
  });
}

async function openMaintenanceProject(context: ServerContext, member: Member): Promise<string> {
  const projectId = await reserveMaintenanceProjectId(context.pool, member.business.id);
  const project = await findVisibleProject(context.pool, member, projectId);
  if (project?.status === "completed") await setProjectStatus(context, member, projectId, "active");
  if (project) return projectId;
  const t = getTranslator(member.business.locale);
  await saveProject(context, member, projectId, {
    name: t("bookings.maintenanceName"),
    description: t("bookings.maintenanceDescription"),
    contactId: null,
    budget: null,
    billingRate: null,
    costRate: null,
    membershipIds: [member.membershipId]
  });
  return projectId;
}

/** Creates a task in the business's maintenance project. Each step is safe to repeat. */
export async function requestMaintenance(
  context: ServerContext,
  member: Member,
  resourceId: string,
  { id, title, description }: MaintenanceInput
): Promise<void> {
  assertPermission(member, "projects.manage");
  const resource = await loadResource(context.pool, member, resourceId);
  await saveTask(context, member, id, {
    projectId: await openMaintenanceProject(context, member),
    title: getTranslator(member.business.locale)("bookings.repair", { name: resource.name, title }),
    description,
    assigneeMembershipId: null,
    dueDate: null
  });
  await insertMaintenanceRequest(context.pool, member.business.id, resourceId, id);
}
