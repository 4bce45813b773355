import { randomUUID } from "node:crypto";
import { contactInputSchema, newDocumentInputSchema, paymentInputSchema } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { addContact } from "../../src/modules/contacts/contact_service";
import { getDocumentDetail } from "../../src/modules/documents/document_query_service";
import { addDocument } from "../../src/modules/documents/draft_service";
import { recordPayment } from "../../src/modules/documents/payment_service";
import {
  billProgress,
  releaseRetention
} from "../../src/modules/progress_billing/progress_invoice_service";
import { saveSchedule } from "../../src/modules/progress_billing/schedule_service";
import { linkRecord } from "../../src/modules/projects/link_service";
import { saveProject } from "../../src/modules/projects/project_service";
import type { DemoBusiness } from "./businesses";
import { createIndustryBusiness } from "./industries";
import { createPastContext } from "./past_context";

/** An invoice older than this is paid. */
const PAYMENT_DELAY_DAYS = 12;

interface DemoJob {
  name: string;
  description: string;
  clientName: string;
  budget: string;
  stages: [name: string, price: string][];
  /** Each lists the percent complete of the first stages. */
  valuations: [ageDays: number, completePcts: string[]][];
  bills: [ageDays: number, supplierName: string, description: string, amount: string][];
  releasedAmount?: string;
}

const JOBS: DemoJob[] = [
  {
    name: "Loft conversion, Elm Lane",
    description: "A dormer bedroom and shower room.",
    clientName: "Priya and Tom Hale",
    budget: "24000",
    stages: [
      ["Structure and dormer", "19500"],
      ["Stairs and fit-out", "13200"]
    ],
    valuations: [
      [70, ["100", "30"]],
      [40, ["100", "100"]]
    ],
    bills: [[72, "Severn Timber", "Joists, stairs and cladding", "21380"]],
    releasedAmount: "817.50"
  },
  {
    name: "Surgery extension",
    description: "Two consulting rooms and a step-free entrance.",
    clientName: "Fishponds Veterinary Group",
    budget: "68000",
    stages: [
      ["Groundworks", "18400"],
      ["Walls and roof", "41250"],
      ["Plumbing and electrics", "16900"],
      ["Finishes", "12450"]
    ],
    valuations: [
      [35, ["100", "15"]],
      [6, ["100", "60", "10"]]
    ],
    bills: [
      [38, "Avon Ready Mix", "Concrete and drainage", "11240"],
      [14, "Kingswood Builders’ Merchants", "Blocks, lintels and trusses", "19675.40"]
    ]
  }
];

async function createContact(
  context: ServerContext,
  { owner }: DemoBusiness,
  name: string,
  kind: "customer" | "supplier"
): Promise<string> {
  const input = { ...contactInputSchema.parse({ name, kind }), id: randomUUID() };
  return (await addContact(context, owner, input)).id;
}

async function payInvoice(
  context: ServerContext,
  { owner }: DemoBusiness,
  id: string
): Promise<void> {
  const {
    locationId,
    contactId,
    total: amount
  } = await getDocumentDetail(context, owner, { side: "sales", id });
  const allocations = [{ itemId: id, amount }];
  const payment = {
    id: randomUUID(),
    locationId,
    contactId,
    accountKey: "bank",
    amount,
    allocations
  };
  await recordPayment(context, owner, "sales", paymentInputSchema.parse(payment));
}

async function createJob(
  context: ServerContext,
  builder: DemoBusiness,
  job: DemoJob
): Promise<void> {
  const { owner, locationId } = builder;
  const projectId = randomUUID();
  await saveProject(context, owner, projectId, {
    ...job,
    contactId: await createContact(context, builder, job.clientName, "customer"),
    billingRate: null,
    costRate: "28",
    membershipIds: [owner.membershipId]
  });
  const stages = job.stages.map(([name, price]) => ({ id: randomUUID(), name, price }));
  await saveSchedule(context, owner, projectId, {
    locationId,
    retentionPct: "5",
    taxRate: "0.2",
    stages
  });

  for (const [ageDays, completePcts] of job.valuations) {
    const id = randomUUID();
    await billProgress(createPastContext(context, ageDays), owner, projectId, {
      id,
      stages: stages.map((stage, index) => ({ ...stage, completePct: completePcts[index] ?? "0" }))
    });
    if (ageDays > PAYMENT_DELAY_DAYS)
      await payInvoice(createPastContext(context, ageDays - PAYMENT_DELAY_DAYS), builder, id);
  }
  if (job.releasedAmount)
    await releaseRetention(context, owner, projectId, {
      id: randomUUID(),
      amount: job.releasedAmount
    });

  for (const [ageDays, supplierName, description, unitPrice] of job.bills) {
    const bill = newDocumentInputSchema.parse({
      id: randomUUID(),
      kind: "bill",
      locationId,
      contactId: await createContact(context, builder, supplierName, "supplier"),
      lines: [{ description, qty: "1", unitPrice, taxRate: "0.2" }],
      shouldIssue: true
    });
    await addDocument(createPastContext(context, ageDays), owner, "purchases", bill);
    await linkRecord(context, owner, projectId, { kind: "bill", recordId: bill.id });
  }
}

export async function createDemoProgressBilling(context: ServerContext): Promise<void> {
  const builder = await createIndustryBusiness(context, "construction");
  for (const job of JOBS) await createJob(context, builder, job);
}
