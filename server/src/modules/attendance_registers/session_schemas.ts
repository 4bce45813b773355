import {
  classInputSchema,
  idSchema,
  REGISTER_MARKS,
  SESSION_KINDS,
  SESSION_STATUSES,
  workDateSchema
} from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema } from "../../http/pagination";

export const locationPageQuerySchema = pageQuerySchema.extend({ locationId: idSchema });
export type LocationPageQuery = z.infer<typeof locationPageQuerySchema>;

export const sessionListQuerySchema = locationPageQuerySchema.extend({
  date: workDateSchema
    .optional()
    .describe("Without it, the sessions that are past their end and not completed.")
});
export type SessionListQuery = z.infer<typeof sessionListQuerySchema>;

export const sessionSummarySchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(SESSION_KINDS),
    status: z.enum(SESSION_STATUSES),
    title: z.string().describe("The name of the class, or of the client."),
    classId: z.uuid().nullable(),
    seriesId: z.uuid().nullable(),
    locationId: z.uuid(),
    membershipId: z.uuid(),
    memberName: z.string(),
    date: z.iso.date(),
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
    checkedInAt: z.iso.datetime().nullable(),
    checkedOutAt: z.iso.datetime().nullable()
  })
  .meta({ id: "SessionSummary" });
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

const attendeeSchema = z
  .object({
    contactId: z.uuid(),
    name: z.string(),
    address: z.string().describe("Empty for a pupil."),
    phone: z.string().describe("Empty for a pupil."),
    mark: z.enum(REGISTER_MARKS).nullable(),
    isBilled: z.boolean()
  })
  .meta({ id: "SessionAttendee" });

export interface AttendeeRecord extends z.infer<typeof attendeeSchema> {
  payerContactId: string;
  rate: string;
  taxRate: string;
  fee: string;
}

export const sessionSchema = z
  .object({
    ...sessionSummarySchema.shape,
    startTime: z.string(),
    endTime: z.string(),
    attendees: z.array(attendeeSchema),
    hasLaterVisits: z.boolean(),
    noteAccess: z.enum(["none", "readable", "restricted"])
  })
  .meta({ id: "ScheduledSession" });
export type Session = z.infer<typeof sessionSchema>;

export const sessionNoteSchema = z
  .object({ text: z.string(), authorName: z.string() })
  .meta({ id: "SessionNote" });
export type SessionNote = z.infer<typeof sessionNoteSchema>;

export const classSummarySchema = classInputSchema
  .extend({
    id: z.uuid(),
    teacherName: z.string(),
    enrolledCount: z.int(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "ClassSummary" });
export type ClassSummary = z.infer<typeof classSummarySchema>;

const enrolmentSchema = z.object({
  id: z.uuid(),
  contactId: z.uuid(),
  name: z.string(),
  payerContactId: z.uuid(),
  payerName: z.string(),
  markedCount: z.int(),
  attendedCount: z.int()
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const classSchema = z
  .object({
    ...classSummarySchema.shape,
    enrolments: z.array(enrolmentSchema),
    nextLessons: z.array(sessionSummarySchema)
  })
  .meta({ id: "ClassDetail" });
export type ClassDetail = z.infer<typeof classSchema>;

export const payerFeesSchema = z
  .object({
    id: z.uuid().describe("The payer's contact id."),
    name: z.string(),
    feeCount: z.int(),
    amount: z.string().describe("Before the payer's standing discount and any added tax."),
    startDate: z.iso.date(),
    endDate: z.iso.date()
  })
  .meta({ id: "PayerFees" });
export type PayerFees = z.infer<typeof payerFeesSchema>;

export const sessionFiguresSchema = z
  .object({
    hasSessions: z.boolean(),
    todayCount: z.int(),
    completedCount: z.int().describe("Of today's sessions."),
    overdueCount: z.int().describe("The sessions that are past their end and not completed."),
    unbilledAmount: z.string().nullable().describe("Null without `attendanceRegisters.manage`.")
  })
  .meta({ id: "SessionFigures" });
export type SessionFigures = z.infer<typeof sessionFiguresSchema>;
