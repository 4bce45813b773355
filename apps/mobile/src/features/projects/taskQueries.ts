import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import {
  isModuleActive,
  type TaskCommentInput,
  type TaskInput,
  type TaskStatus,
  type TimeEntryInput
} from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Task = Schemas["Task"];
export type TaskSummary = Schemas["TaskSummary"];
export type TimeEntry = Schemas["TimeEntry"];

export interface TaskFilter {
  /** Without it, the member's own tasks. */
  projectId?: string;
  status?: TaskStatus | "open";
}

export function useTasksQuery(filter: TaskFilter, search = ""): PagedQuery<TaskSummary> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "tasks", filter],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/tasks", {
        path: { businessId },
        query: { ...filter, search, cursor },
        signal
      })
  });
}

export function useDueTaskCountQuery(): UseQueryResult<{ count: number }> {
  const api = useApi();
  const { businessId, business } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "dueTaskCount"],
    queryFn: () => api.get("/businesses/{businessId}/due-task-count", { path: { businessId } }),
    enabled: isModuleActive(business.activeModules, "projects")
  });
}

export function useTaskQuery(taskId: string): UseQueryResult<Task> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "task", taskId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/tasks/{taskId}", { path: { businessId, taskId }, signal })
  });
}

export function useSaveTask(taskId: string): UseMutationResult<Task, Error, TaskInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/tasks/{taskId}", { path: { businessId, taskId }, body })
  );
}

export function useRemoveTask(taskId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete("/businesses/{businessId}/tasks/{taskId}", { path: { businessId, taskId } })
  );
}

export function useSetTaskStatus(): UseMutationResult<
  void,
  Error,
  { taskId: string; status: TaskStatus }
> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(({ taskId, status }) =>
    api.put("/businesses/{businessId}/tasks/{taskId}/status", {
      path: { businessId, taskId },
      body: { status }
    })
  );
}

export function useAttachTaskFile(taskId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(mediaId =>
    api.put("/businesses/{businessId}/tasks/{taskId}/files/{mediaId}", {
      path: { businessId, taskId, mediaId }
    })
  );
}

export function useDetachTaskFile(taskId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(mediaId =>
    api.delete("/businesses/{businessId}/tasks/{taskId}/files/{mediaId}", {
      path: { businessId, taskId, mediaId }
    })
  );
}

export function useAddComment(taskId: string): UseMutationResult<void, Error, TaskCommentInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/tasks/{taskId}/comments", {
      path: { businessId, taskId },
      body
    })
  );
}

export function useRemoveComment(taskId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(commentId =>
    api.delete("/businesses/{businessId}/tasks/{taskId}/comments/{commentId}", {
      path: { businessId, taskId, commentId }
    })
  );
}

export function useTimeEntriesQuery(projectId: string): PagedQuery<TimeEntry> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "timeEntries", projectId],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/projects/{projectId}/time-entries", {
        path: { businessId, projectId },
        query: { cursor },
        signal
      })
  });
}

export function useLogTime(taskId: string): UseMutationResult<void, Error, TimeEntryInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/tasks/{taskId}/time-entries", {
      path: { businessId, taskId },
      body
    })
  );
}

export function useRemoveTimeEntry(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(entryId =>
    api.delete("/businesses/{businessId}/time-entries/{entryId}", { path: { businessId, entryId } })
  );
}
