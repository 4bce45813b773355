import { idSchema, LEAVE_STATUSES, workDateSchema } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema } from "../../http/pagination";

export const staffMemberSchema = z.object({
  membershipId: z.uuid(),
  name: z.string(),
  avatarUrl: z.string().nullable()
});
/** A row from which `addAvatarUrl` makes `Value`. */
export type WithAvatarId<Value> = Omit<Value, "avatarUrl"> & { avatarMediaId: string | null };

export interface StaffMember extends WithAvatarId<z.infer<typeof staffMemberSchema>> {
  userId: string;
  status: "invited" | "active" | "removed";
  /** Null means every location. */
  locationIds: string[] | null;
}

export const weekQuerySchema = z.object({ date: workDateSchema.describe("Any day of the week.") });
export const rotaWeekSchema = weekQuerySchema.extend({ locationId: idSchema });
export type RotaWeek = z.infer<typeof rotaWeekSchema>;

export const attendanceRecordSchema = staffMemberSchema
  .extend({
    id: z.uuid(),
    locationId: z.uuid(),
    locationName: z.string(),
    date: z.iso.date(),
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime().nullable(),
    breakMinutes: z.int(),
    breakStartedAt: z.iso.datetime().nullable(),
    workedMinutes: z.int().describe("Zero unless the record is closed."),
    status: z.enum(["open", "closed", "flagged", "removed"]),
    latitude: z.number().nullable(),
    longitude: z.number().nullable(),
    isLocked: z.boolean().describe("Whether a final payroll run includes it.")
  })
  .meta({ id: "AttendanceRecord" });
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;
export type AttendanceRow = WithAvatarId<AttendanceRecord> & { userId: string };

const correctionSchema = z.object({
  id: z.string(),
  kind: z.enum(["added", "changed", "removed"]),
  editorName: z.string(),
  reason: z.string(),
  previousStartsAt: z.iso.datetime().nullable(),
  previousEndsAt: z.iso.datetime().nullable(),
  previousBreakMinutes: z.int().nullable(),
  createdAt: z.iso.datetime()
});
export type Correction = z.infer<typeof correctionSchema>;

export const attendanceDetailSchema = attendanceRecordSchema
  .extend({
    startTime: z.string(),
    endTime: z.string().nullable(),
    endsNextDay: z.boolean(),
    corrections: z.array(correctionSchema)
  })
  .meta({ id: "AttendanceDetail" });
export type AttendanceDetail = z.infer<typeof attendanceDetailSchema>;

export const clockSchema = z
  .object({
    record: attendanceRecordSchema.nullable().describe("Flagged once the clock-out is overdue.")
  })
  .meta({ id: "TimeClock" });
export type TimeClock = z.infer<typeof clockSchema>;

export const timesheetSchema = staffMemberSchema
  .extend({ records: z.array(attendanceRecordSchema) })
  .meta({ id: "Timesheet" });
export type Timesheet = z.infer<typeof timesheetSchema>;

export const teamAttendanceSchema = z
  .object({
    unclosedRecords: z.array(attendanceRecordSchema).describe("Open or flagged, of any date."),
    members: z.array(staffMemberSchema.extend({ workedMinutes: z.int() }))
  })
  .meta({ id: "TeamAttendance" });
export type TeamAttendance = z.infer<typeof teamAttendanceSchema>;

export const rotaShiftSchema = z
  .object({
    id: z.uuid(),
    membershipId: z.uuid(),
    locationId: z.uuid(),
    locationName: z.string(),
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
    date: z.iso.date(),
    startTime: z.string(),
    endTime: z.string(),
    endsNextDay: z.boolean(),
    minutes: z.int(),
    note: z.string(),
    isPublished: z.boolean()
  })
  .meta({ id: "RotaShift" });
export type RotaShift = z.infer<typeof rotaShiftSchema>;

const leaveSpanSchema = z.object({
  id: z.uuid(),
  membershipId: z.uuid(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  isPaid: z.boolean()
});
export type LeaveSpan = z.infer<typeof leaveSpanSchema>;

export const leaveSchema = staffMemberSchema
  .extend({
    ...leaveSpanSchema.shape,
    dailyMinutes: z.int(),
    weekdays: z.array(z.int()),
    note: z.string(),
    status: z.enum(LEAVE_STATUSES),
    deciderName: z.string().nullable(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "LeaveRequest" });
export type LeaveRequest = z.infer<typeof leaveSchema>;
export type LeaveRow = WithAvatarId<LeaveRequest> & { userId: string; locationId: string };

export const leaveDetailSchema = leaveSchema
  .extend({ overlappingShifts: z.array(rotaShiftSchema) })
  .meta({ id: "LeaveDetail" });
export type LeaveDetail = z.infer<typeof leaveDetailSchema>;

export const leaveListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(["own", "requested", "team"]).describe("All but `own` need hr.manage.")
});
export type LeaveListQuery = z.infer<typeof leaveListQuerySchema>;

export const scheduleSchema = z
  .object({ shifts: z.array(rotaShiftSchema), leave: z.array(leaveSpanSchema) })
  .meta({ id: "MemberSchedule" });
export type MemberSchedule = z.infer<typeof scheduleSchema>;

export const rotaSchema = scheduleSchema
  .extend({
    members: z.array(staffMemberSchema),
    daysElsewhere: z
      .array(z.object({ membershipId: z.uuid(), date: z.iso.date() }))
      .describe("The days on which a member has a shift at another location.")
  })
  .meta({ id: "Rota" });
export type Rota = z.infer<typeof rotaSchema>;
