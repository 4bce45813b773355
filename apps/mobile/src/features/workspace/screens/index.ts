export { WorkspaceSearchScreen } from "./WorkspaceSearchScreen";
