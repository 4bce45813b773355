import type { RouteTable } from "../../navigation/types";
import { LibraryFileScreen, NewLibraryFileScreen } from "./screens/LibraryFileScreens";
import { LibraryScreen } from "./screens/LibraryScreen";
import { LogTimeScreen } from "./screens/LogTimeScreen";
import { MyTasksScreen } from "./screens/MyTasksScreen";
import { EditProjectScreen, NewProjectScreen } from "./screens/ProjectFormScreens";
import { ProjectScreen } from "./screens/ProjectScreen";
import { ProjectsScreen } from "./screens/ProjectsScreen";
import { EditTaskScreen, NewTaskScreen } from "./screens/TaskFormScreens";
import { TaskScreen } from "./screens/TaskScreen";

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

export const projectsRoutes = {
  Projects: { path: "projects", component: ProjectsScreen, access: "member" },
  NewProject: { path: "projects/new", component: NewProjectScreen, access: "projects.manage" },
  Project: { path: "projects/:projectId", component: ProjectScreen, access: "member" },
  EditProject: {
    path: "projects/:projectId/edit",
    component: EditProjectScreen,
    access: "projects.manage"
  },
  MyTasks: { path: "tasks", component: MyTasksScreen, access: "member" },
  NewTask: {
    path: "projects/:projectId/tasks/new",
    component: NewTaskScreen,
    access: "projects.manage"
  },
  Task: { path: "tasks/:taskId", component: TaskScreen, access: "member" },
  EditTask: { path: "tasks/:taskId/edit", component: EditTaskScreen, access: "projects.manage" },
  LogTime: { path: "tasks/:taskId/time", component: LogTimeScreen, access: "member" },
  Library: { path: "library", component: LibraryScreen, access: "projects.manage" },
  NewLibraryFile: {
    path: "library/new",
    component: NewLibraryFileScreen,
    access: "projects.manage"
  },
  LibraryFile: { path: "library/:fileId", component: LibraryFileScreen, access: "projects.manage" }
} satisfies RouteTable;
