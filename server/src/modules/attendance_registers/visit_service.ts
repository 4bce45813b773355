import {
  MAX_SERIES_DAYS,
  toAmountString,
  type VisitInput,
  type VisitNoteInput,
  type VisitSchedule
} from "@tradehall/shared";
import Big from "big.js";
import { differenceInMinutes } from "date-fns";
import type { ServerContext } from "../../context";
import { isConstraintViolation } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { toBookingAmount } from "../accounts/booking";
import type { Member } from "../businesses/business_schemas";
import { assertDateRange, resolveWorkTimes } from "../hr/work_time";
import {
  assertMemberFree,
  listWeeklyDates,
  planSessions,
  resolvePayer
} from "./scheduling_service";
import { assertSession, loadDueSession, loadSession, runSessionOperation } from "./session_access";
import { selectAttendees, selectNote, selectSession } from "./session_read_repository";
import {
  insertNote,
  updateSessionSchedule,
  updateSessionStatus,
  upsertAttendees,
  upsertSessions
} from "./session_write_repository";

function listVisitDates({ date, repeatUntil, weekdays }: VisitInput): string[] {
  if (!repeatUntil) return [date];
  const range = { startDate: date, endDate: repeatUntil };
  assertDateRange(range, MAX_SERIES_DAYS, "repeatUntil");
  return listWeeklyDates(range, weekdays);
}

/** Schedules every visit of the series or none, once for each `input.id`, which the first one takes. */
export function scheduleVisits(
  context: ServerContext,
  member: Member,
  input: VisitInput
): Promise<void> {
  const { business } = member;
  const rate = toBookingAmount(business, "rate", input.rate);
  const visits = planSessions(business, listVisitDates(input), input).map((visit, index) =>
    index === 0 ? { ...visit, id: input.id } : visit
  );
  return runSessionOperation(context, member, async operation => {
    const { transaction } = operation;
    if (await selectSession(transaction, business.id, input.id)) return;
    const payerContactId = await resolvePayer(operation, input);
    const series = { ...input, classId: null, seriesId: input.id };
    await assertMemberFree(operation, series, visits);
    await upsertSessions(transaction, business.id, series, visits).catch(error => {
      if (!isConstraintViolation(error, "scheduled_sessions_pkey")) throw error;
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another business`);
    });
    const client = { ...input, payerContactId, rate, mark: null, fee: "0" };
    await upsertAttendees(
      transaction,
      business.id,
      visits.map(visit => ({ ...client, sessionId: visit.id }))
    );
  });
}

/** Moves one visit to another time or carer. */
export function rescheduleVisit(
  context: ServerContext,
  member: Member,
  sessionId: string,
  input: VisitSchedule
): Promise<void> {
  const visit = { id: sessionId, date: input.date, ...resolveWorkTimes(member.business, input) };
  return runSessionOperation(context, member, async operation => {
    const { transaction } = operation;
    assertSession(await loadSession(transaction, member, sessionId), "visit", ["scheduled"]);
    await assertMemberFree(operation, { ...input, classId: null }, [visit]);
    await updateSessionSchedule(transaction, input.membershipId, visit);
  });
}

/** A repeat keeps the first time. */
export function checkInVisit(
  context: ServerContext,
  member: Member,
  sessionId: string
): Promise<void> {
  return runSessionOperation(context, member, async operation => {
    assertSession(await loadDueSession(operation, sessionId), "visit", ["scheduled", "started"]);
    await updateSessionStatus(operation.transaction, sessionId, "started", {
      checkedInAt: operation.now
    });
  });
}

/** Completes the visit, and prices its scheduled time. The author's repeat changes nothing. */
export function checkOutVisit(
  context: ServerContext,
  member: Member,
  sessionId: string,
  { note: text }: VisitNoteInput
): Promise<void> {
  const { business, membershipId: authorMembershipId } = member;
  return runSessionOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const visit = await loadDueSession(operation, sessionId);
    const note = await selectNote(transaction, sessionId);
    if (note?.authorMembershipId === authorMembershipId && note.text === text) return;
    assertSession(visit, "visit", ["started"]);
    const minutes = differenceInMinutes(visit.endsAt, visit.startsAt);
    const clients = (await selectAttendees(transaction, visit)).map(client => ({
      ...client,
      sessionId,
      mark: "present" as const,
      fee: toAmountString(new Big(client.rate).times(minutes).div(60), business.currency)
    }));
    await upsertAttendees(transaction, business.id, clients);
    await insertNote(transaction, business.id, { sessionId, authorMembershipId, text });
    await updateSessionStatus(transaction, sessionId, "completed", { checkedOutAt: now });
  });
}
