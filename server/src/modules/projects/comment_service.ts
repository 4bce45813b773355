import { MAX_TASK_COMMENT_COUNT, type TaskCommentInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { runOperation } from "../documents/document_access";
import { lockTask } from "./task_access";
import { notifyTaskMembers } from "./task_notifications";
import { deleteComment, insertComment, selectComments } from "./task_repository";

/** Adds the comment once for each `input.id`, and notifies the assignee and earlier commenters on the project. */
export function addTaskComment(
  context: ServerContext,
  member: Member,
  taskId: string,
  input: TaskCommentInput
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const { task, project } = await lockTask(transaction, member, taskId);
    const comments = await selectComments(transaction, taskId);
    if (comments.some(comment => comment.id === input.id)) return;
    if (comments.length >= MAX_TASK_COMMENT_COUNT) {
      throw new ApiError(
        "TASK_COMMENT_LIMIT",
        `taskId ${taskId} has the maximum of ${MAX_TASK_COMMENT_COUNT} comments`,
        {
          parameters: { maxCount: String(MAX_TASK_COMMENT_COUNT) }
        }
      );
    }
    if (!(await insertComment(transaction, member, { ...input, taskId }, now)))
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another task's comment`);
    const participantIds = [
      task.assigneeMembershipId,
      ...comments.map(comment => comment.membershipId)
    ];
    const recipientIds = project.membershipIds.filter(id => participantIds.includes(id));
    await notifyTaskMembers(operation, "taskCommented", task, recipientIds);
  });
}

export function removeTaskComment(
  context: ServerContext,
  member: Member,
  taskId: string,
  commentId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await lockTask(transaction, member, taskId);
    const comment = (await selectComments(transaction, taskId)).find(({ id }) => id === commentId);
    if (!comment) return;
    if (comment.membershipId !== member.membershipId) assertPermission(member, "projects.manage");
    await deleteComment(transaction, commentId);
  });
}
