import type { DeliveryFailure, DeliveryProof } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { listPermittedUserIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { runOperation, type Operation } from "../documents/document_access";
import { notifyUsers } from "../notifications/notification_service";
import { setAttachedImages } from "../uploads/media_service";
import { loadRun, lockRun } from "./run_access";
import { selectStops } from "./run_read_repository";
import type { RunSummary, StopOutcome, StopRecord } from "./run_schemas";
import { updateRunProgress, updateStopOutcome } from "./run_write_repository";
import { deliverStopOrder, dispatchStopOrder, trackStopOrder } from "./stop_order_service";
import { getTranslator } from "../../i18n/translator";

interface StopReference {
  runId: string;
  stopId: string;
}

function toFailedOutcome({ reason, note }: DeliveryFailure): StopOutcome {
  return {
    status: "failed",
    receiverName: null,
    photoMediaId: null,
    failureReason: reason,
    outcomeNote: note
  };
}

/**
 * Ships the run's marketplace orders, and fails the stops whose orders were cancelled. Each order
 * has its own transaction, because products are locked order by order. Repeating it is safe.
 */
export async function startRun(
  context: ServerContext,
  member: Member,
  runId: string
): Promise<void> {
  await loadRun(context.pool, member, runId);
  const t = getTranslator(member.business.locale);
  for (const stop of await selectStops(context.pool, runId)) {
    if (stop.status !== "pending" || !stop.salesOrderId) continue;
    await runOperation(context, member, async operation => {
      const { transaction, now } = operation;
      const { driverName } = await lockRun(transaction, member, runId);
      const stops = await selectStops(transaction, runId);
      if (!stops.some(({ id, status }) => id === stop.id && status === "pending")) return;
      if (
        await dispatchStopOrder(
          context,
          operation,
          stop,
          t("tracking.outForDelivery", { driverName })
        )
      )
        return;
      await updateStopOutcome(
        transaction,
        stop.id,
        toFailedOutcome({ reason: "orderCancelled", note: "" }),
        now
      );
    });
  }
  await runInTransaction(context.pool, async transaction => {
    await lockRun(transaction, member, runId);
    await updateRunProgress(transaction, runId);
  });
}

/** Stores the outcome after `applyOutcome`. Repeating an outcome is a no-op, and changing one is refused. */
function resolveStop(
  context: ServerContext,
  member: Member,
  { runId, stopId }: StopReference,
  outcome: StopOutcome,
  applyOutcome: (operation: Operation, stop: StopRecord, run: RunSummary) => Promise<void>
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const run = await lockRun(transaction, member, runId);
    const stops = await selectStops(transaction, runId);
    const stop = requireRecord(
      stops.find(({ id }) => id === stopId),
      `stopId ${stopId}`
    );
    if (stop.status !== "pending") {
      if (
        stop.receiverName === outcome.receiverName &&
        stop.failureReason === outcome.failureReason
      )
        return;
      throw new ApiError("STOP_RESOLVED", `stopId ${stopId} already has status ${stop.status}`);
    }
    if (run.status === "planned")
      throw new ApiError("RUN_NOT_STARTED", `runId ${runId} has status planned`);
    await applyOutcome(operation, stop, run);
    await updateStopOutcome(transaction, stopId, outcome, now);
    await updateRunProgress(transaction, runId);
  });
}

export function recordProof(
  context: ServerContext,
  member: Member,
  reference: StopReference,
  { receiverName, photoMediaId, note }: DeliveryProof
): Promise<void> {
  const outcome: StopOutcome = {
    status: "delivered",
    receiverName,
    photoMediaId,
    failureReason: null,
    outcomeNote: note
  };
  return resolveStop(context, member, reference, outcome, async (operation, stop) => {
    const attachment = { kind: "deliveryStop", id: stop.id } as const;
    await setAttachedImages(
      operation.transaction,
      attachment,
      photoMediaId ? [photoMediaId] : [],
      member.userId
    );
    const note = getTranslator(member.business.locale)("tracking.delivered", { receiverName });
    await deliverStopOrder(context, operation, stop, note);
  });
}

export function recordFailure(
  context: ServerContext,
  member: Member,
  reference: StopReference,
  failure: DeliveryFailure
): Promise<void> {
  const businessId = member.business.id;
  return resolveStop(
    context,
    member,
    reference,
    toFailedOutcome(failure),
    async (operation, stop, run) => {
      const { transaction, now } = operation;
      const note = getTranslator(member.business.locale)(`tracking.failures.${failure.reason}`);
      await trackStopOrder(context, operation, stop, note);
      const plannerIds = await listPermittedUserIds(
        transaction,
        businessId,
        "deliveryRuns.manage",
        run.locationId
      );
      await notifyUsers(
        transaction,
        plannerIds.filter(userId => userId !== member.userId),
        {
          kind: "deliveryFailed",
          businessId,
          subjectId: run.id,
          actorUserId: member.userId,
          parameters: { contactName: stop.contactName },
          createdAt: now
        }
      );
    }
  );
}
