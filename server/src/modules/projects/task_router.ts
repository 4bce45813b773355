import {
  TASK_STATUSES,
  taskCommentInputSchema,
  taskInputSchema,
  timeEntryInputSchema
} from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { addTaskComment, removeTaskComment } from "./comment_service";
import {
  taskListQuerySchema,
  taskSchema,
  taskSummarySchema,
  timeEntrySchema
} from "./task_schemas";
import {
  attachTaskFile,
  countDueTasks,
  detachTaskFile,
  getTask,
  listTasks,
  removeTask,
  saveTask,
  setTaskStatus
} from "./task_service";
import { listTimeEntries, logTime, removeTimeEntry } from "./time_service";

export const taskRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/tasks",
    operationId: "listTasks",
    summary: "List tasks by due date",
    access: "member",
    query: taskListQuerySchema,
    response: createPageSchema(taskSummarySchema),
    handle: ({ context, member, query }) => listTasks(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/due-task-count",
    operationId: "countDueTasks",
    summary: "Count the member's tasks that are due today or overdue",
    access: "member",
    response: z.object({ count: z.int() }),
    handle: ({ context, member }) => countDueTasks(context, member)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/tasks/{taskId}",
    operationId: "getTask",
    summary: "Get a task with its files and comments",
    access: "member",
    response: taskSchema,
    handle: ({ context, member, params }) => getTask(context, member, params.taskId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/tasks/{taskId}",
    operationId: "saveTask",
    summary: "Create or edit a task",
    access: "projects.manage",
    body: taskInputSchema,
    response: taskSchema,
    handle: ({ context, member, params, body }) => saveTask(context, member, params.taskId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/tasks/{taskId}",
    operationId: "removeTask",
    summary: "Delete a task that has no logged time",
    access: "projects.manage",
    handle: ({ context, member, params }) => removeTask(context, member, params.taskId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/tasks/{taskId}/status",
    operationId: "setTaskStatus",
    summary: "Move a task on the board",
    access: "member",
    body: z.object({ status: z.enum(TASK_STATUSES) }),
    handle: ({ context, member, params, body }) =>
      setTaskStatus(context, member, params.taskId, body.status)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/tasks/{taskId}/files/{mediaId}",
    operationId: "attachTaskFile",
    summary: "Attach an upload to a task",
    access: "member",
    handle: ({ context, member, params }) =>
      attachTaskFile(context, member, params.taskId, params.mediaId)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/tasks/{taskId}/files/{mediaId}",
    operationId: "detachTaskFile",
    summary: "Remove a file from a task",
    access: "member",
    handle: ({ context, member, params }) =>
      detachTaskFile(context, member, params.taskId, params.mediaId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/tasks/{taskId}/comments",
    operationId: "addTaskComment",
    summary: "Comment on a task",
    access: "member",
    body: taskCommentInputSchema,
    handle: ({ context, member, params, body }) =>
      addTaskComment(context, member, params.taskId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/tasks/{taskId}/comments/{commentId}",
    operationId: "removeTaskComment",
    summary: "Delete a task's comment",
    access: "member",
    handle: ({ context, member, params }) =>
      removeTaskComment(context, member, params.taskId, params.commentId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/tasks/{taskId}/time-entries",
    operationId: "logTime",
    summary: "Log the member's time on a task",
    access: "member",
    body: timeEntryInputSchema,
    handle: ({ context, member, params, body }) => logTime(context, member, params.taskId, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/projects/{projectId}/time-entries",
    operationId: "listTimeEntries",
    summary: "List a project's time, last logged first",
    access: "member",
    query: pageQuerySchema,
    response: createPageSchema(timeEntrySchema),
    handle: ({ context, member, params, query }) =>
      listTimeEntries(context, member, params.projectId, query)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/time-entries/{entryId}",
    operationId: "removeTimeEntry",
    summary: "Delete time that is not billed",
    access: "member",
    handle: ({ context, member, params }) => removeTimeEntry(context, member, params.entryId)
  })
];
