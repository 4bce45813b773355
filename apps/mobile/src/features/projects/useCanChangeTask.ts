import { useWorkspace } from "../business/workspace";
import type { TaskSummary } from "./taskQueries";

export function useCanChangeTask(task: TaskSummary): boolean {
  const { member, hasPermission } = useWorkspace();
  return task.assigneeMembershipId === member.membershipId || hasPermission("projects.manage");
}
