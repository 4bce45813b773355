import type { DeliveryRunInput, DeliveryStopInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import { runOperation, type Operation } from "../documents/document_access";
import { notifyUsers } from "../notifications/notification_service";
import { startRun } from "./driving_service";
import { lockRun, lockRunId } from "./run_access";
import { selectCandidates, selectDrivers, selectRun, selectStops } from "./run_read_repository";
import type { Driver, StopRecord } from "./run_schemas";
import { deletePendingStops, deleteRun, insertStops, upsertRun } from "./run_write_repository";
import { trackStopOrder } from "./stop_order_service";
import { getTranslator } from "../../i18n/translator";

async function requireDriver(
  { transaction, member }: Operation,
  input: DeliveryRunInput
): Promise<Driver> {
  const drivers = await selectDrivers(transaction, member.business.id, input.locationId);
  const driver = drivers.find(({ membershipId }) => membershipId === input.driverMembershipId);
  if (driver) return driver;
  throw new ApiError(
    "DRIVER_UNKNOWN",
    `driverMembershipId ${input.driverMembershipId} is not an active member at locationId ${input.locationId}`,
    { field: "driverMembershipId" }
  );
}

/** Each order or failed stop must be on the run already or waiting for one, and be listed once. */
async function assertAvailable(
  { transaction, member }: Operation,
  locationId: string,
  stops: DeliveryStopInput[],
  storedStops: StopRecord[]
): Promise<void> {
  const subjectIds = stops.flatMap(stop => stop.salesOrderId ?? stop.failedStopId ?? []);
  const subjects = [
    ...storedStops.filter(stop => stop.status === "pending"),
    ...(await selectCandidates(transaction, member.business.id, locationId, subjectIds))
  ];
  for (const { id, salesOrderId, failedStopId, contactId, address } of stops) {
    if (!salesOrderId && !failedStopId) continue;
    const index = subjects.findIndex(
      subject =>
        subject.salesOrderId === salesOrderId &&
        subject.failedStopId === failedStopId &&
        subject.contactId === contactId
    );
    if (index < 0) {
      const detail = `the order or failed stop of stopId ${id} is not waiting for a run at locationId ${locationId}`;
      throw new ApiError("STOP_UNAVAILABLE", detail, { parameters: { address } });
    }
    subjects.splice(index, 1);
  }
}

/** Creates the run, or replaces its date, driver and pending stops. Stops with an outcome stay first. */
export async function saveRun(
  context: ServerContext,
  member: Member,
  runId: string,
  input: DeliveryRunInput
): Promise<void> {
  const businessId = member.business.id;
  const isActive = await runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    // One planner at a time reads and claims a location's waiting orders.
    await acquireTransactionLock(transaction, `deliveryPlanning:${input.locationId}`);
    await lockRunId(transaction, runId);
    const driver = await requireDriver(operation, input);
    const storedRun = await selectRun(transaction, businessId, runId);
    if (!(await upsertRun(transaction, businessId, runId, input)))
      throw new ApiError("ID_CONFLICT", `runId ${runId} belongs to another location`);
    if (storedRun?.status === "completed")
      throw new ApiError("RUN_COMPLETED", `runId ${runId} is completed`);

    // The driver may have resolved a stop while the planner's form was open.
    const storedStops = await selectStops(transaction, runId);
    const stops = input.stops.filter(
      stop => !storedStops.some(({ id, status }) => id === stop.id && status !== "pending")
    );
    await assertAvailable(operation, input.locationId, stops, storedStops);
    await deletePendingStops(transaction, runId);
    if ((await insertStops(transaction, businessId, runId, stops)) < stops.length)
      throw new ApiError(
        "VALIDATION_FAILED",
        "a stop has an unknown contactId or an id that is taken"
      );

    if (storedRun?.driverMembershipId !== driver.membershipId && driver.userId !== member.userId) {
      await notifyUsers(transaction, [driver.userId], {
        kind: "deliveryRunAssigned",
        businessId,
        subjectId: runId,
        actorUserId: member.userId,
        parameters: {},
        createdAt: now
      });
    }
    if (storedRun?.status !== "active") return false;
    for (const stop of storedStops) {
      if (
        stop.status === "pending" &&
        !stops.some(({ salesOrderId }) => salesOrderId === stop.salesOrderId)
      )
        await trackStopOrder(
          context,
          operation,
          stop,
          getTranslator(member.business.locale)("tracking.postponed")
        );
    }
    return true;
  });
  if (isActive) await startRun(context, member, runId);
}

export function removeRun({ pool }: ServerContext, member: Member, runId: string): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const { status } = await lockRun(transaction, member, runId);
    if (status !== "planned")
      throw new ApiError("RUN_STARTED", `runId ${runId} has status ${status}`);
    await deleteRun(transaction, runId);
  });
}
