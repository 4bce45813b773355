import { pressButtons } from "../../support/buttons";
import { findButton } from "../../support/device";

const inProjects = { login: "Owner", path: "/projects" };
const inCashierTasks = { login: "Cashier", path: "/tasks" };
const inLibrary = { login: "Owner", path: "/library" };
const PROJECT = /^Studio opening buffet/;
const TASK = /^Build the cheese table/;

function openProjectTab(name) {
  return async page => {
    await findButton(page, PROJECT).click();
    await page.getByRole("radio", { name, exact: true }).click();
  };
}

export const captures = [
  { name: "projects-list", route: "Projects", ...inProjects },
  { name: "projects-new", route: "NewProject", login: "Owner", path: "/projects/new" },
  ...["Overview", "Tasks", "Board", "Time"].map(tab => ({
    name: `projects-${tab.toLowerCase()}`,
    route: "Project",
    ...inProjects,
    prepare: openProjectTab(tab)
  })),
  {
    name: "projects-add-expense",
    route: "Project",
    ...inProjects,
    prepare: pressButtons(PROJECT, "Add an expense")
  },
  {
    name: "projects-edit",
    route: "EditProject",
    ...inProjects,
    prepare: pressButtons(PROJECT, "Edit project")
  },
  {
    name: "projects-task-new",
    route: "NewTask",
    ...inProjects,
    prepare: pressButtons(PROJECT, "New task")
  },
  { name: "projects-my-tasks", route: "MyTasks", login: "Owner", path: "/tasks" },
  { name: "projects-task", route: "Task", ...inCashierTasks, prepare: pressButtons(TASK) },
  {
    name: "projects-task-edit",
    route: "EditTask",
    login: "Owner",
    path: "/tasks",
    prepare: pressButtons(/^Print the menu/, "Edit task")
  },
  {
    name: "projects-log-time",
    route: "LogTime",
    ...inCashierTasks,
    prepare: pressButtons(TASK, "Log time")
  },
  { name: "projects-library", route: "Library", ...inLibrary },
  { name: "projects-library-new", route: "NewLibraryFile", login: "Owner", path: "/library/new" },
  {
    name: "projects-library-file",
    route: "LibraryFile",
    ...inLibrary,
    prepare: pressButtons(/^Buffet menu/)
  }
];
