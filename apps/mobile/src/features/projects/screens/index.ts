export { LibraryFileScreen, NewLibraryFileScreen } from "./LibraryFileScreens";
export { LibraryScreen } from "./LibraryScreen";
export { LogTimeScreen } from "./LogTimeScreen";
export { MyTasksScreen } from "./MyTasksScreen";
export { EditProjectScreen, NewProjectScreen } from "./ProjectFormScreens";
export { ProjectScreen } from "./ProjectScreen";
export { ProjectsScreen } from "./ProjectsScreen";
export { EditTaskScreen, NewTaskScreen } from "./TaskFormScreens";
export { TaskScreen } from "./TaskScreen";
