import { findField } from "../../support/device";
import { pressButtons } from "../../support/buttons";

const schedules = { login: "Builder", path: "/stage-billing" };
const JOB = /^Surgery extension/;

export const captures = [
  { name: "stages-today", route: "Workspace", login: "Builder", path: "/workspace" },
  { name: "stages-list", route: "BillingSchedules", ...schedules },
  { name: "stages-schedule", route: "BillingSchedule", ...schedules, prepare: pressButtons(JOB) },
  {
    name: "stages-edit",
    route: "EditBillingSchedule",
    ...schedules,
    prepare: pressButtons(JOB, "Edit stages")
  },
  {
    name: "stages-bill",
    route: "BillProgress",
    ...schedules,
    async prepare(page) {
      await pressButtons(JOB, "Bill progress")(page);
      await findField(page, "Walls and roof").fill("85");
    }
  },
  {
    name: "stages-release",
    route: "ReleaseRetention",
    ...schedules,
    prepare: pressButtons(JOB, "Release retention")
  },
  { name: "stages-invoice", route: "Document", ...schedules, prepare: pressButtons(JOB, /^INV-/) },
  {
    name: "stages-costs",
    route: "Project",
    ...schedules,
    prepare: pressButtons(JOB, /^Cost against budget/)
  }
];
