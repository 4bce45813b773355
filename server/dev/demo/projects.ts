import { randomUUID } from "node:crypto";
import {
  addCalendarDays,
  contactInputSchema,
  type ProjectInput,
  type TaskStatus
} from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { getActiveMember } from "../../src/modules/businesses/access_service";
import type { Member } from "../../src/modules/businesses/business_schemas";
import { toBusinessDate } from "../../src/modules/businesses/business_time";
import { addContact } from "../../src/modules/contacts/contact_service";
import { issueDraft } from "../../src/modules/documents/draft_service";
import { recordExpense } from "../../src/modules/expenses/expense_service";
import { addTaskComment } from "../../src/modules/projects/comment_service";
import { invoiceUnbilledTime } from "../../src/modules/projects/finance_service";
import { saveLibraryFile } from "../../src/modules/projects/library_service";
import { linkRecord } from "../../src/modules/projects/link_service";
import { saveProject } from "../../src/modules/projects/project_service";
import { attachTaskFile, saveTask, setTaskStatus } from "../../src/modules/projects/task_service";
import { logTime } from "../../src/modules/projects/time_service";
import { setModuleActive } from "../../src/modules/team/business_settings_service";
import type { DemoData } from "./demo_data";
import { uploadPdf } from "./files";

interface DemoTeam {
  context: ServerContext;
  owner: Member;
  cashier: Member;
  today: string;
}

type DemoTask = [
  title: string,
  assignee: "owner" | "cashier",
  status: TaskStatus,
  dayOffset: number,
  hours?: string
];

const BILLED_TASKS: DemoTask[] = [
  ["Plan the menu", "owner", "done", -9, "6.5"],
  ["Run the tasting", "cashier", "done", -5, "8"]
];
const OPEN_TASKS: DemoTask[] = [
  ["Confirm numbers and allergies", "owner", "todo", -1],
  ["Book the delivery van", "cashier", "todo", 4],
  ["Print the menu cards", "owner", "todo", 8],
  ["Build the cheese table", "cashier", "doing", 2, "2.25"]
];
const REFIT_TASKS: DemoTask[] = [
  ["Measure the back wall", "cashier", "done", -3, "1"],
  ["Get three quotes for the counter", "owner", "doing", 0, "1.5"]
];

async function createProject(
  { context, owner }: DemoTeam,
  input: Omit<ProjectInput, "membershipIds">
): Promise<string> {
  return (
    await saveProject(context, owner, randomUUID(), {
      ...input,
      membershipIds: [owner.membershipId]
    })
  ).id;
}

async function createTask(
  team: DemoTeam,
  projectId: string,
  [title, assignee, status, dayOffset, hours]: DemoTask
): Promise<string> {
  const { context, owner, today } = team;
  const taskId = randomUUID();
  const dueDate = addCalendarDays(today, dayOffset);
  await saveTask(context, owner, taskId, {
    projectId,
    title,
    description: "",
    assigneeMembershipId: team[assignee].membershipId,
    dueDate
  });
  await setTaskStatus(context, owner, taskId, status);
  if (hours) {
    const date = addCalendarDays(today, Math.min(dayOffset, 0));
    await logTime(context, team[assignee], taskId, {
      id: randomUUID(),
      date,
      hours,
      note: "",
      isBillable: true
    });
  }
  return taskId;
}

async function createCateringProject(team: DemoTeam, locationId: string): Promise<string> {
  const { context, owner, cashier, today } = team;
  const client = await addContact(context, owner, {
    ...contactInputSchema.parse({ name: "Redcliffe Architects", kind: "customer" }),
    id: randomUUID()
  });
  const projectId = await createProject(team, {
    name: "Studio opening buffet",
    description: "A cold buffet and cheese table for eighty guests.",
    contactId: client.id,
    budget: "600",
    billingRate: "45",
    costRate: "16"
  });
  for (const task of BILLED_TASKS) await createTask(team, projectId, task);
  const invoiceId = randomUUID();
  await invoiceUnbilledTime(context, owner, projectId, { id: invoiceId, locationId });
  await issueDraft(context, owner, { side: "sales", id: invoiceId }, 1);
  const expense = await recordExpense(context, owner, {
    id: randomUUID(),
    locationId,
    accountKey: "bank",
    category: "supplies",
    description: "Platter hire",
    date: today,
    amount: "72",
    tax: "12",
    receiptMediaId: null
  });
  await linkRecord(context, owner, projectId, { kind: "expense", recordId: expense.id });

  let taskId = "";
  for (const task of OPEN_TASKS) taskId = await createTask(team, projectId, task);
  const plan = await uploadPdf(context, owner.userId, "Table plan.pdf", [
    "Table plan",
    "Hard cheeses on the left, soft on the right, crackers at both ends."
  ]);
  await attachTaskFile(context, owner, taskId, plan.id);
  await addTaskComment(context, owner, taskId, {
    id: randomUUID(),
    text: "They asked for two vegetarian cheeses."
  });
  await addTaskComment(context, cashier, taskId, {
    id: randomUUID(),
    text: "Valley Dairy can do both by Thursday."
  });
  return projectId;
}

export async function createDemoProjects(
  context: ServerContext,
  { grocery, people }: DemoData
): Promise<void> {
  const { business } = grocery.owner;
  await setModuleActive(context, grocery.owner, "projects", true);
  const owner = await getActiveMember(context.pool, business.id, people.owner.userId);
  const cashier = await getActiveMember(context.pool, business.id, people.cashier.userId);
  const team = { context, owner, cashier, today: toBusinessDate(business, context.clock.getNow()) };

  const refitId = await createProject(team, {
    name: "Deli counter refit",
    description: "",
    contactId: null,
    budget: "4500",
    billingRate: null,
    costRate: "16"
  });
  for (const task of REFIT_TASKS) await createTask(team, refitId, task);
  const cateringId = await createCateringProject(team, grocery.locationId);

  for (const [title, notes, projectId] of [
    ["Public liability insurance", "Renews every March.", null],
    ["Food hygiene certificate", "Rated 5 at the last inspection.", null],
    ["Buffet menu", "Agreed after the tasting.", cateringId]
  ] as const) {
    const media = await uploadPdf(context, owner.userId, `${title}.pdf`, [title, notes]);
    await saveLibraryFile(context, owner, randomUUID(), {
      title,
      notes,
      projectId,
      mediaId: media.id
    });
  }
}
