import { pressButtons } from "../../support/buttons";
import { findButton } from "../../support/device";

const classes = { login: "School", path: "/classes" };
const timetable = { login: "School", path: "/schedule" };
const visits = { login: "Care agency", path: "/schedule" };
const CLASS = /^Piano beginners/;

async function markPupils(page) {
  await findButton(page, CLASS).click();
  await page.getByRole("radio", { name: "Lily Chen: Late" }).click();
  await findButton(page, "Mark the rest present").click();
}

export const captures = [
  { name: "registers-school-home", route: "Workspace", login: "School", path: "/workspace" },
  { name: "registers-care-home", route: "Workspace", login: "Care agency", path: "/workspace" },
  { name: "registers-timetable", route: "Schedule", ...timetable },
  { name: "registers-visits", route: "Schedule", ...visits },
  {
    name: "registers-overdue",
    route: "OverdueSessions",
    login: "School",
    path: "/schedule/overdue"
  },
  { name: "registers-lesson", route: "Session", ...timetable, prepare: markPupils },
  { name: "registers-visit", route: "Session", ...visits, prepare: pressButtons(/^Beryl Okoro/) },
  {
    name: "registers-visit-note",
    route: "Session",
    ...visits,
    prepare: pressButtons(/^Edith Marsh/)
  },
  { name: "registers-new-visit", route: "NewVisit", login: "Care agency", path: "/visits/new" },
  {
    name: "registers-move-visit",
    route: "MoveVisit",
    ...visits,
    prepare: pressButtons(/^Beryl Okoro/, "More", "Change time or carer")
  },
  { name: "registers-classes", route: "ClassList", ...classes },
  { name: "registers-new-class", route: "NewClass", login: "School", path: "/classes/new" },
  { name: "registers-class", route: "Class", ...classes, prepare: pressButtons(CLASS) },
  {
    name: "registers-edit-class",
    route: "EditClass",
    ...classes,
    prepare: pressButtons(CLASS, "Edit class")
  },
  {
    name: "registers-enrol",
    route: "EnrolPupil",
    ...classes,
    prepare: pressButtons(CLASS, "Enrol a pupil")
  },
  { name: "registers-fees", route: "Fees", login: "School", path: "/fees" },
  {
    name: "registers-invoice",
    route: "Fees",
    login: "Care agency",
    path: "/fees",
    prepare: pressButtons(/Edith Marsh/)
  }
];
