import {
  isChargedMark,
  MAX_SERIES_DAYS,
  type ClassInput,
  type EnrolmentInput,
  type RegisterInput
} from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadTimePage, type Page } from "../../http/pagination";
import { toBookingAmount } from "../accounts/booking";
import { assertLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate } from "../businesses/business_time";
import { assertDateRange } from "../hr/work_time";
import {
  insertEnrolment,
  selectClass,
  selectClassPage,
  selectEnrolments,
  updateEnrolmentWithdrawn,
  upsertClass
} from "./class_repository";
import {
  assertMemberFree,
  listWeeklyDates,
  planSessions,
  resolvePayer
} from "./scheduling_service";
import { assertSession, loadDueSession, runSessionOperation } from "./session_access";
import { selectAttendees, selectNextLessons } from "./session_read_repository";
import type { ClassDetail, ClassSummary, LocationPageQuery } from "./session_schemas";
import {
  deleteOtherLessons,
  updateSessionStatus,
  upsertAttendees,
  upsertSessions
} from "./session_write_repository";

async function loadClass(
  database: Database,
  member: Member,
  classId: string
): Promise<ClassSummary> {
  const record = await selectClass(database, member.business.id, classId);
  const found = requireRecord(record, `classId ${classId}`);
  assertLocationAccess(member, found.locationId);
  return found;
}

export function listClasses(
  { pool }: ServerContext,
  query: LocationPageQuery
): Promise<Page<ClassSummary>> {
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectClassPage(pool, query.locationId, afterKey, rowLimit)
  );
}

export async function getClass(
  { pool, clock }: ServerContext,
  member: Member,
  classId: string
): Promise<ClassDetail> {
  const today = toBusinessDate(member.business, clock.getNow());
  return {
    ...(await loadClass(pool, member, classId)),
    enrolments: await selectEnrolments(pool, classId),
    nextLessons: await selectNextLessons(pool, classId, today)
  };
}

/** Lays out the lessons from today on. Earlier, marked and cancelled lessons stay as they are. */
export function saveClass(
  context: ServerContext,
  member: Member,
  classId: string,
  input: ClassInput
): Promise<void> {
  const { business } = member;
  assertDateRange(input, MAX_SERIES_DAYS);
  const rate = toBookingAmount(business, "rate", input.rate);
  const termLessons = planSessions(business, listWeeklyDates(input, input.weekdays), {
    ...input,
    endsNextDay: false
  });
  return runSessionOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const today = toBusinessDate(business, now);
    const lessons = termLessons.filter(lesson => lesson.date >= today);
    const series = { ...input, classId, seriesId: null };
    await assertMemberFree(operation, series, lessons);
    if (!(await upsertClass(transaction, business.id, { ...input, id: classId, rate }, now)))
      throw new ApiError("ID_CONFLICT", `classId ${classId} belongs to another location`);
    const { enrolledCount } = await loadClass(transaction, member, classId);
    if (enrolledCount > Number(input.capacity)) {
      throw new ApiError(
        "CAPACITY_BELOW_ENROLMENT",
        `capacity ${input.capacity} is below enrolledCount ${enrolledCount}`,
        { field: "capacity", parameters: { enrolledCount: String(enrolledCount) } }
      );
    }
    await deleteOtherLessons(
      transaction,
      classId,
      today,
      lessons.map(lesson => lesson.date)
    );
    await upsertSessions(transaction, business.id, series, lessons);
  });
}

/** Enrols the pupil from today, once for each `input.id`. */
export function enrolPupil(
  context: ServerContext,
  member: Member,
  classId: string,
  input: EnrolmentInput
): Promise<void> {
  return runSessionOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const { capacity, endDate } = await loadClass(transaction, member, classId);
    const enrolments = await selectEnrolments(transaction, classId);
    if (enrolments.some(enrolment => enrolment.id === input.id)) return;
    const today = toBusinessDate(member.business, now);
    if (endDate < today)
      throw new ApiError("CLASS_ENDED", `classId ${classId} ended on ${endDate}`);
    if (enrolments.some(enrolment => enrolment.contactId === input.contactId)) {
      throw new ApiError(
        "ALREADY_ENROLLED",
        `contactId ${input.contactId} is in classId ${classId}`,
        {
          field: "contactId"
        }
      );
    }
    if (enrolments.length >= Number(capacity))
      throw new ApiError("CLASS_FULL", `classId ${classId} has reached capacity ${capacity}`);
    const payerContactId = await resolvePayer(operation, input);
    const key = { businessId: member.business.id, classId, today };
    if (!(await insertEnrolment(transaction, key, { ...input, payerContactId })))
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another enrolment`);
  });
}

/** Frees the pupil's place from today. Their marks and fees stay. */
export function withdrawPupil(
  context: ServerContext,
  member: Member,
  key: { classId: string; enrolmentId: string }
): Promise<void> {
  return runSessionOperation(context, member, async ({ transaction, now }) => {
    await loadClass(transaction, member, key.classId);
    await updateEnrolmentWithdrawn(transaction, key, toBusinessDate(member.business, now));
  });
}

/** Records the given marks and leaves the others. The lesson completes once every pupil has one. */
export function markRegister(
  context: ServerContext,
  member: Member,
  sessionId: string,
  { marks }: RegisterInput
): Promise<void> {
  const markByContactId = new Map(marks.map(({ contactId, mark }) => [contactId, mark]));
  return runSessionOperation(context, member, async operation => {
    const { transaction } = operation;
    const lesson = await loadDueSession(operation, sessionId);
    assertSession(lesson, "lesson", ["scheduled", "started", "completed"]);
    const { chargesAbsences } = requireRecord(
      lesson.classId ? await selectClass(transaction, member.business.id, lesson.classId) : null,
      `class of sessionId ${sessionId}`
    );
    const pupils = await selectAttendees(transaction, lesson);
    const rows = [...markByContactId].flatMap(([contactId, mark]) => {
      const pupil = pupils.find(candidate => candidate.contactId === contactId);
      if (!pupil)
        throw new ApiError(
          "PUPIL_NOT_ON_REGISTER",
          `contactId ${contactId} is not in sessionId ${sessionId}`
        );
      if (pupil.mark === mark) return [];
      const fee = isChargedMark(mark, chargesAbsences) ? pupil.rate : "0";
      if (pupil.isBilled && !new Big(fee).eq(pupil.fee)) {
        throw new ApiError(
          "FEE_ALREADY_BILLED",
          `the fee of contactId ${contactId} is on an invoice`,
          {
            parameters: { name: pupil.name }
          }
        );
      }
      return { ...pupil, sessionId, mark, fee };
    });
    await upsertAttendees(transaction, member.business.id, rows);
    const isComplete = pupils.every(pupil => pupil.mark || markByContactId.has(pupil.contactId));
    await updateSessionStatus(transaction, sessionId, isComplete ? "completed" : "started");
  });
}
