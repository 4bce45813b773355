import { randomUUID } from "node:crypto";
import {
  addCalendarDays,
  getIsoWeekday,
  getWeekRange,
  listCalendarDays,
  type DateRange,
  type WorkTimes
} from "@tradehall/shared";
import { addMinutes, subMinutes } from "date-fns";
import type { ServerContext } from "../../src/context";
import { requireRecord } from "../../src/http/api_error";
import { getActiveMember } from "../../src/modules/businesses/access_service";
import type { Member } from "../../src/modules/businesses/business_schemas";
import { clockIn, clockOut, setOnBreak } from "../../src/modules/hr/clock_service";
import { decideLeave, requestLeave } from "../../src/modules/hr/leave_service";
import { copyPreviousWeek, publishRota, saveRotaShift } from "../../src/modules/hr/rota_service";
import { listStaff } from "../../src/modules/hr/staff_service";
import { resolveWorkTimes } from "../../src/modules/hr/work_time";
import { toBusinessDate } from "../../src/modules/businesses/business_time";
import { changePayRate } from "../../src/modules/payroll/pay_rate_service";
import {
  finalisePayrollRun,
  payPayrollRun
} from "../../src/modules/payroll/payroll_posting_service";
import { createPayrollRun } from "../../src/modules/payroll/payroll_service";
import { setModuleActive } from "../../src/modules/team/business_settings_service";
import type { DemoData } from "./demo_data";

interface WorkPattern {
  name: string;
  rate: string;
  weekdays: number[];
  startTime: string;
  endTime: string;
}
type Employee = WorkPattern & { member: Member; locationId: string };

const CASHIER = {
  name: "Tomás Ortega",
  rate: "12.60",
  weekdays: [1, 3, 5, 7],
  startTime: "12:00",
  endTime: "17:30"
};
const MANAGER = {
  name: "Sam Whitlock",
  rate: "15.50",
  weekdays: [2, 4, 6],
  startTime: "08:00",
  endTime: "14:00"
};
const STOCK_KEEPER = {
  name: "Noor Haddad",
  rate: "12.90",
  weekdays: [2, 5],
  startTime: "07:00",
  endTime: "11:00"
};
const POSITION = { latitude: 51.4545, longitude: -2.5929 };

function freezeClock(context: ServerContext, time: Date): ServerContext {
  return { ...context, clock: { getNow: () => time } };
}

async function loadEmployee(
  context: ServerContext,
  owner: Member,
  pattern: WorkPattern
): Promise<Employee> {
  const staff = await listStaff(context.pool, owner.business.id);
  const { userId } = requireRecord(
    staff.find(({ name }) => name === pattern.name),
    pattern.name
  );
  const member = await getActiveMember(context.pool, owner.business.id, userId);
  return { ...pattern, member, locationId: requireRecord(member.locations[0], "location").id };
}

function listShifts({ weekdays, startTime, endTime }: Employee, range: DateRange): WorkTimes[] {
  return listCalendarDays(range)
    .filter(date => weekdays.includes(getIsoWeekday(date)))
    .map(date => ({ date, startTime, endTime, endsNextDay: false }));
}

async function clockInAt(
  context: ServerContext,
  { member, locationId }: Employee,
  time: Date
): Promise<void> {
  await clockIn(freezeClock(context, time), member, {
    id: randomUUID(),
    locationId,
    position: POSITION
  });
}

async function recordAttendance(
  context: ServerContext,
  employee: Employee,
  range: DateRange
): Promise<void> {
  const { member } = employee;
  for (const [index, shift] of listShifts(employee, range).entries()) {
    const { startsAt, endsAt } = resolveWorkTimes(member.business, shift);
    await clockInAt(context, employee, subMinutes(startsAt, (index * 3) % 7));
    await setOnBreak(freezeClock(context, addMinutes(startsAt, 150)), member, true);
    await setOnBreak(freezeClock(context, addMinutes(startsAt, 170)), member, false);
    await clockOut(freezeClock(context, addMinutes(endsAt, (index * 5) % 11)), member);
  }
}

async function requestPaidLeave(
  context: ServerContext,
  { member, locationId, weekdays }: Employee,
  range: DateRange,
  note: string
): Promise<string> {
  const leave = { ...range, id: randomUUID(), locationId, weekdays, note };
  await requestLeave(context, member, { ...leave, isPaid: true, dailyHours: "5" });
  return leave.id;
}

/** Adds past hours, two weeks of rota, leave, and a payroll run in each status. */
export async function createDemoHr(context: ServerContext, { grocery }: DemoData): Promise<void> {
  await setModuleActive(context, grocery.owner, "payroll", true);
  const owner = await getActiveMember(
    context.pool,
    grocery.owner.business.id,
    grocery.owner.userId
  );
  const cashier = await loadEmployee(context, owner, CASHIER);
  const manager = await loadEmployee(context, owner, MANAGER);
  const stockKeeper = await loadEmployee(context, owner, STOCK_KEEPER);
  const now = context.clock.getNow();
  const today = toBusinessDate(owner.business, now);
  const getWeek = (offset: number): DateRange => getWeekRange(addCalendarDays(today, 7 * offset));
  const pastDays = { startDate: getWeek(-3).startDate, endDate: addCalendarDays(today, -1) };

  const wednesday = addCalendarDays(getWeek(0).startDate, 2);
  const approvedLeaveId = await requestPaidLeave(
    context,
    { ...manager, weekdays: [3] },
    { startDate: wednesday, endDate: wednesday },
    "Moving house"
  );
  await decideLeave(context, owner, approvedLeaveId, {
    status: "approved",
    acceptsShiftOverlap: false
  });

  for (const employee of [cashier, manager, stockKeeper]) {
    const {
      member: { membershipId },
      locationId,
      rate
    } = employee;
    await changePayRate(context, owner, membershipId, {
      rate,
      effectiveDate: getWeek(-26).startDate
    });
    await recordAttendance(context, employee, pastDays);
    for (const shift of listShifts(employee, getWeek(0)))
      await saveRotaShift(context, owner, randomUUID(), {
        ...shift,
        membershipId,
        locationId,
        note: ""
      });
  }
  for (const { id: locationId } of owner.locations) {
    await publishRota(context, owner, { locationId, date: today });
    const nextWeek = { locationId, date: getWeek(1).startDate };
    await copyPreviousWeek(context, owner, nextWeek);
    if (locationId === grocery.locationId) await publishRota(context, owner, nextWeek);
  }
  const nextFriday = addCalendarDays(getWeek(1).startDate, 4);
  await requestPaidLeave(
    context,
    cashier,
    { ...getWeek(1), startDate: nextFriday },
    "My sister's wedding in Seville"
  );
  await clockInAt(context, manager, subMinutes(now, 135));
  // Yesterday's clock-in has no clock-out, so it is flagged.
  const lateShift = {
    date: pastDays.endDate,
    startTime: "11:30",
    endTime: "15:00",
    endsNextDay: false
  };
  await clockInAt(context, stockKeeper, resolveWorkTimes(owner.business, lateShift).startsAt);

  const paidRun = await createPayrollRun(context, owner, { id: randomUUID(), ...getWeek(-3) });
  await finalisePayrollRun(context, owner, paidRun.id, paidRun.total);
  await payPayrollRun(context, owner, paidRun.id, {
    accountKey: "bank",
    date: getWeek(-2).startDate
  });
  const finalRun = await createPayrollRun(context, owner, { id: randomUUID(), ...getWeek(-2) });
  await finalisePayrollRun(context, owner, finalRun.id, finalRun.total);
  await createPayrollRun(context, owner, { id: randomUUID(), ...getWeek(-1) });
}
