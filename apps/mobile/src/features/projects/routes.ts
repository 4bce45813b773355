import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Projects: undefined;
    NewProject: undefined;
    Project: { projectId: string };
    EditProject: { projectId: string };
    MyTasks: undefined;
    NewTask: { projectId: string };
    Task: { taskId: string };
    EditTask: { taskId: string };
    LogTime: { taskId: string };
    Library: { projectId?: string } | undefined;
    NewLibraryFile: { projectId?: string } | undefined;
    LibraryFile: { fileId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const projectsRoutes = {
  Projects: {
    path: "projects",
    getComponent: () => loadScreens().ProjectsScreen,
    access: "member"
  },
  NewProject: {
    path: "projects/new",
    getComponent: () => loadScreens().NewProjectScreen,
    access: "projects.manage"
  },
  Project: {
    path: "projects/:projectId",
    getComponent: () => loadScreens().ProjectScreen,
    access: "member"
  },
  EditProject: {
    path: "projects/:projectId/edit",
    getComponent: () => loadScreens().EditProjectScreen,
    access: "projects.manage"
  },
  MyTasks: { path: "tasks", getComponent: () => loadScreens().MyTasksScreen, access: "member" },
  NewTask: {
    path: "projects/:projectId/tasks/new",
    getComponent: () => loadScreens().NewTaskScreen,
    access: "projects.manage"
  },
  Task: { path: "tasks/:taskId", getComponent: () => loadScreens().TaskScreen, access: "member" },
  EditTask: {
    path: "tasks/:taskId/edit",
    getComponent: () => loadScreens().EditTaskScreen,
    access: "projects.manage"
  },
  LogTime: {
    path: "tasks/:taskId/time",
    getComponent: () => loadScreens().LogTimeScreen,
    access: "member"
  },
  Library: {
    path: "library",
    getComponent: () => loadScreens().LibraryScreen,
    access: "projects.manage"
  },
  NewLibraryFile: {
    path: "library/new",
    getComponent: () => loadScreens().NewLibraryFileScreen,
    access: "projects.manage"
  },
  LibraryFile: {
    path: "library/:fileId",
    getComponent: () => loadScreens().LibraryFileScreen,
    access: "projects.manage"
  }
} satisfies RouteTable;
