import { idSchema, PROJECT_STATUSES, TASK_STATUSES } from "@tradehall/shared";
import { z } from "zod";
import { keyDateSchema, keyTimeSchema, pageQuerySchema, searchSchema } from "../../http/pagination";
import { mediaSchema } from "../uploads/media_schemas";

export const taskSummarySchema = z
  .object({
    id: z.uuid(),
    projectId: z.uuid(),
    projectName: z.string(),
    projectStatus: z.enum(PROJECT_STATUSES),
    title: z.string(),
    status: z.enum(TASK_STATUSES),
    assigneeMembershipId: z.uuid().nullable(),
    assigneeName: z.string().nullable(),
    dueDate: z.iso.date().nullable(),
    commentCount: z.int(),
    fileCount: z.int(),
    loggedHours: z.string()
  })
  .meta({ id: "TaskSummary" });

export interface TaskRecord extends z.infer<typeof taskSummarySchema> {
  businessId: string;
  description: string;
  mediaIds: string[];
  /** The due date, or a date after every other. */
  sortDate: string;
  createdAt: string;
}

const taskCommentSchema = z
  .object({
    id: z.uuid(),
    membershipId: z.uuid(),
    authorName: z.string(),
    text: z.string(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "TaskComment" });
export type TaskComment = z.infer<typeof taskCommentSchema>;

export const taskSchema = z
  .object({
    ...taskSummarySchema.shape,
    description: z.string(),
    files: z.array(mediaSchema),
    comments: z.array(taskCommentSchema)
  })
  .meta({ id: "Task" });
export type Task = z.infer<typeof taskSchema>;

export const taskListQuerySchema = pageQuerySchema.extend({
  projectId: idSchema.optional(),
  scope: z
    .enum(["own", "visible"])
    .default("own")
    .describe(
      "Without `projectId`: the member's own tasks in active projects, or all that they may see."
    ),
  status: z.enum([...TASK_STATUSES, "open"]).optional(),
  search: searchSchema
});
export type TaskListQuery = z.infer<typeof taskListQuerySchema>;

export const taskKeySchema = z.tuple([keyDateSchema, keyTimeSchema, idSchema]);
export type TaskKey = z.infer<typeof taskKeySchema>;

export const timeEntrySchema = z
  .object({
    id: z.uuid(),
    taskId: z.uuid(),
    taskTitle: z.string(),
    memberName: z.string(),
    date: z.iso.date(),
    hours: z.string(),
    note: z.string(),
    isBillable: z.boolean(),
    isBilled: z.boolean()
  })
  .meta({ id: "TimeEntry" });

export interface TimeEntryRecord extends z.infer<typeof timeEntrySchema> {
  projectId: string;
  membershipId: string;
  createdAt: string;
}
