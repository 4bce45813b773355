import { randomUUID } from "node:crypto";
import { addCalendarDays, getIsoWeekday } from "@tradehall/shared";
import { addMinutes } from "date-fns";
import type { ServerContext } from "../../src/context";
import { runInTransaction } from "../../src/db/transaction";
import {
  enrolPupil,
  markRegister,
  saveClass
} from "../../src/modules/attendance_registers/class_service";
import {
  getSession,
  listSessions
} from "../../src/modules/attendance_registers/session_query_service";
import type { SessionSummary } from "../../src/modules/attendance_registers/session_schemas";
import {
  checkInVisit,
  checkOutVisit,
  scheduleVisits
} from "../../src/modules/attendance_registers/visit_service";
import { getActiveMember } from "../../src/modules/businesses/access_service";
import type { Member } from "../../src/modules/businesses/business_schemas";
import { addActiveMember } from "../../src/modules/businesses/business_service";
import { toBusinessDate } from "../../src/modules/businesses/business_time";
import type { DemoBusiness } from "./businesses";
import { addDemoCustomer } from "./customers";
import { createIndustryBusiness } from "./industries";
import { createPastContext } from "./past_context";
import { createDemoUser } from "./people";

const HISTORY_DAYS = 14;

const FAMILIES = [
  ["Oliver Reed", "Anna Reed"],
  ["Zara Malik", "Imran Malik"],
  ["Finn Gallagher", "Orla Gallagher"],
  ["Lily Chen", "Wen Chen"],
  ["Noah Baptiste", "Marie Baptiste"]
] as const;

// `dayOffset` counts from today's weekday.
const CLASSES = [
  {
    name: "Junior choir",
    dayOffset: 2,
    startTime: "17:00",
    endTime: "18:00",
    rate: "8",
    capacity: "20",
    pupilCount: 5
  },
  {
    name: "Guitar, grade 2",
    dayOffset: 0,
    startTime: "17:15",
    endTime: "18:00",
    rate: "16",
    capacity: "3",
    pupilCount: 3
  },
  {
    name: "Piano beginners",
    dayOffset: 0,
    startTime: "16:00",
    endTime: "17:00",
    rate: "18",
    capacity: "6",
    pupilCount: 4
  }
];

const CLIENTS = [
  {
    name: "Edith Marsh",
    address: "4 Greville Road, Bristol BS3 1LL",
    startTime: "08:00",
    endTime: "09:00",
    note: "Helped with washing and breakfast. Morning tablets taken. In good spirits, and looking forward to her daughter's visit."
  },
  {
    name: "Harold Finch",
    address: "27 Raleigh Road, Bristol BS3 1QR",
    startTime: "12:00",
    endTime: "12:45",
    note: "Made lunch and walked to the end of the garden with him. Steady on his frame."
  },
  {
    name: "Beryl Okoro",
    address: "9 Upton Road, Bristol BS3 1LW",
    startTime: "18:00",
    endTime: "19:30",
    note: "Supper eaten and evening tablets taken. Doors locked."
  }
];

async function addStaffMember(
  context: ServerContext,
  { owner }: DemoBusiness,
  person: { name: string; email: string; headline: string }
): Promise<Member> {
  const { userId } = await createDemoUser(context, person, 1);
  const membership = {
    businessId: owner.business.id,
    userId,
    locationIds: null,
    joinedAt: context.clock.getNow()
  };
  await runInTransaction(context.pool, transaction =>
    addActiveMember(transaction, { ...membership, roleKind: "staff" })
  );
  return getActiveMember(context.pool, owner.business.id, userId);
}

async function listEndedSessions(
  context: ServerContext,
  { owner, locationId }: DemoBusiness
): Promise<SessionSummary[]> {
  return (await listSessions(context, owner, { locationId, limit: 100 })).items;
}

async function createSchool(context: ServerContext): Promise<void> {
  const school = await createIndustryBusiness(context, "education");
  const { owner, locationId } = school;
  const teacher = await addStaffMember(context, school, {
    name: "Ivo Petrov",
    email: "ivo@brightnotes.test",
    headline: "Guitar teacher"
  });
  const termContext = createPastContext(context, HISTORY_DAYS);
  const startDate = toBusinessDate(owner.business, termContext.clock.getNow());
  const families = [];
  for (const [pupil, parent] of FAMILIES) {
    families.push({
      contactId: await addDemoCustomer(context, owner, { name: pupil }),
      payerContactId: await addDemoCustomer(context, owner, { name: parent })
    });
  }
  for (const { dayOffset, pupilCount, ...details } of CLASSES) {
    const classId = randomUUID();
    await saveClass(termContext, owner, classId, {
      ...details,
      locationId,
      startDate,
      endDate: addCalendarDays(startDate, 83),
      membershipId: (details.name.startsWith("Guitar") ? teacher : owner).membershipId,
      weekdays: [getIsoWeekday(addCalendarDays(startDate, dayOffset))],
      taxRate: "0",
      chargesAbsences: false
    });
    for (const family of families.slice(0, pupilCount))
      await enrolPupil(termContext, owner, classId, { ...family, id: randomUUID() });
  }
  const today = addCalendarDays(startDate, HISTORY_DAYS);
  const lessons = (await listEndedSessions(context, school)).filter(({ date }) => date < today);
  for (const [lessonIndex, { id }] of lessons.entries()) {
    const marks = (await getSession(context, owner, id)).attendees.map(({ contactId }, index) => ({
      contactId,
      mark: index === lessonIndex ? ("absent" as const) : ("present" as const)
    }));
    await markRegister(context, owner, id, { marks });
  }
}

async function createCareAgency(context: ServerContext): Promise<void> {
  const agency = await createIndustryBusiness(context, "care");
  const { owner, locationId } = agency;
  const carer = await addStaffMember(context, agency, {
    name: "Joy Mwangi",
    email: "joy@willowcare.test",
    headline: "Carer"
  });
  const today = toBusinessDate(owner.business, context.clock.getNow());
  for (const { name, address, startTime, endTime } of CLIENTS) {
    await scheduleVisits(context, owner, {
      id: randomUUID(),
      locationId,
      membershipId: carer.membershipId,
      contactId: await addDemoCustomer(context, owner, { name, address }),
      payerContactId: null,
      date: addCalendarDays(today, -3),
      startTime,
      endTime,
      endsNextDay: false,
      rate: "28",
      taxRate: "0",
      repeatUntil: addCalendarDays(today, 28),
      weekdays: [1, 2, 3, 4, 5, 6, 7]
    });
  }
  const createContextAt = (time: string, minutes: number): ServerContext => ({
    ...context,
    clock: { getNow: () => addMinutes(time, minutes) }
  });
  for (const { id, title, date, startsAt, endsAt } of await listEndedSessions(context, agency)) {
    const client = CLIENTS.find(({ name }) => name === title);
    // Today's last visit is left to check in to.
    if (!client || (date === today && client === CLIENTS.at(-1))) continue;
    await checkInVisit(createContextAt(startsAt, 2), carer, id);
    await checkOutVisit(createContextAt(endsAt, -1), carer, id, client);
  }
}

export async function createDemoAttendanceRegisters(context: ServerContext): Promise<void> {
  await createSchool(context);
  await createCareAgency(context);
}
