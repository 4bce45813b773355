import { randomUUID } from "node:crypto";
import type { VacancyInput } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import type { Member } from "../../src/modules/businesses/business_schemas";
import { applyToVacancy } from "../../src/modules/jobs/application_service";
import { saveCandidateProfile } from "../../src/modules/jobs/candidate_service";
import { addPrivateNote, changeStage } from "../../src/modules/jobs/recruitment_service";
import {
  saveVacancy,
  setVacancySaved,
  setVacancyStatus
} from "../../src/modules/jobs/vacancy_service";
import { setModuleActive } from "../../src/modules/team/business_settings_service";
import { uploadCv, type DemoProfile } from "./cv";
import type { DemoData } from "./demo_data";
import { createPastContext } from "./past_context";
import { createDemoUser } from "./people";

const JOB = {
  type: "job",
  location: "Bristol",
  isRemote: false,
  maxPay: null,
  payPeriod: "hour"
} as const;
const VACANCIES = {
  assistant: {
    ...JOB,
    title: "Weekend shop assistant",
    minPay: "12.60",
    maxPay: "13.40",
    description:
      "Join our small team on Saturdays and Sundays, 8:00 to 16:00. You'll serve at the till, keep the shelves full and help regulars choose their cheese.\n\nWe train you, and staff get 20% off."
  },
  manager: {
    ...JOB,
    title: "Assistant manager",
    minPay: "28000",
    maxPay: "31000",
    payPeriod: "year",
    description: "Run the shop floor five days a week: ordering, the rota and cashing up."
  },
  designer: {
    ...JOB,
    title: "Label designer",
    type: "freelance",
    location: "Somerset",
    isRemote: true,
    minPay: "650",
    payPeriod: "project",
    description: "Design labels for six farmhouse cheeses, ready for print by the spring."
  },
  driver: {
    ...JOB,
    title: "Early morning delivery driver",
    location: "Wells",
    minPay: "13.80",
    description: "Deliver milk and cheese to shops and cafés from 5:00. You need a clean licence."
  },
  seasonal: {
    ...JOB,
    title: "Christmas hamper packer",
    minPay: "12.30",
    description: "Three weeks of packing hampers in December."
  }
} satisfies Record<string, VacancyInput>;

const PRIYA_PROFILE: DemoProfile = {
  summary: "Four years in food retail. I enjoy a busy counter and can start straight away.",
  location: "Bristol",
  skills: ["Customer service", "Cash handling", "Food hygiene", "Stock control"],
  experience: [
    { title: "Deli counter assistant", employer: "Clifton Larder", period: "2 years" },
    { title: "Barista", employer: "Harbour Café", period: "2 years" }
  ]
};
const OTHER_CANDIDATES = [
  {
    email: "callum@reid.test",
    name: "Callum Reid",
    headline: "Retail supervisor",
    location: "Bath",
    skills: ["Team leading", "Merchandising"],
    employer: "Avon Wholefoods"
  },
  {
    email: "yasmin@haddad.test",
    name: "Yasmin Haddad",
    headline: "Market stall assistant",
    location: "Bristol",
    skills: ["Cash handling", "Arabic"],
    employer: "St Nicholas Market"
  }
];

async function postVacancy(
  context: ServerContext,
  owner: Member,
  ageDays: number,
  input: VacancyInput
): Promise<string> {
  return (await saveVacancy(createPastContext(context, ageDays), owner, randomUUID(), input)).id;
}

/** Saves an open-to-work profile with a CV, and applies with it. Returns the application's id. */
async function applyWithProfile(
  context: ServerContext,
  { userId, name }: { userId: string; name: string },
  profile: DemoProfile,
  vacancyId: string
): Promise<string> {
  const cvMediaId = await uploadCv(context, userId, name, profile);
  await saveCandidateProfile(context, userId, { ...profile, isOpenToWork: true, cvMediaId });
  const note =
    "I shop with you most weeks and would love to join the team. I'm free every weekend.";
  return (await applyToVacancy(context, userId, vacancyId, { id: randomUUID(), cvMediaId, note }))
    .id;
}

/** Adds vacancies of both businesses, and three applicants for one of them. */
export async function createDemoJobs(
  context: ServerContext,
  { people, grocery, dairy }: DemoData
): Promise<void> {
  const { owner } = grocery;
  await setModuleActive(context, owner, "recruitment", true);
  await setModuleActive(context, dairy.owner, "recruitment", true);
  const assistantId = await postVacancy(context, owner, 6, VACANCIES.assistant);
  const managerId = await postVacancy(context, owner, 9, VACANCIES.manager);
  const driverId = await postVacancy(context, dairy.owner, 2, VACANCIES.driver);
  await postVacancy(context, dairy.owner, 4, VACANCIES.designer);
  await setVacancyStatus(
    context,
    owner,
    await postVacancy(context, owner, 50, VACANCIES.seasonal),
    "closed"
  );

  const priya = { userId: people.jobSeeker.userId, name: "Priya Raman" };
  const applicationId = await applyWithProfile(
    createPastContext(context, 5),
    priya,
    PRIYA_PROFILE,
    assistantId
  );
  const yesterday = createPastContext(context, 1);
  await changeStage(yesterday, owner, applicationId, "interview");
  await addPrivateNote(yesterday, owner, applicationId, {
    id: randomUUID(),
    text: "Knows her cheeses. Ask about Sunday mornings."
  });
  for (const vacancyId of [managerId, driverId])
    await setVacancySaved(context, priya.userId, vacancyId, true);

  for (const [index, { location, skills, employer, ...person }] of OTHER_CANDIDATES.entries()) {
    const { userId } = await createDemoUser(context, person, index + 1);
    const experience = [{ title: person.headline, employer, period: "3 years" }];
    const profile = {
      summary: "Looking for weekend work close to home.",
      location,
      skills,
      experience
    };
    await applyWithProfile(
      createPastContext(context, index + 1),
      { userId, name: person.name },
      profile,
      assistantId
    );
  }
}
