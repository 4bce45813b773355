import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import type { Operation } from "../documents/document_access";
import { notifyUsers } from "../notifications/notification_service";
import { selectPeople } from "./project_repository";
import { claimDueReminders } from "./task_repository";

/** Notifies the active members among `membershipIds`, except the one who acted. */
export async function notifyTaskMembers(
  { transaction, member, now }: Operation,
  kind: "taskAssigned" | "taskCommented",
  task: { id: string; title: string },
  membershipIds: string[]
): Promise<void> {
  const people = await selectPeople(transaction, member.business.id, membershipIds);
  const userIds = people.map(person => person.userId).filter(userId => userId !== member.userId);
  await notifyUsers(transaction, userIds, {
    kind,
    businessId: member.business.id,
    subjectId: task.id,
    actorUserId: member.userId,
    parameters: { title: task.title },
    createdAt: now
  });
}

export function sendDueTaskReminders(context: ServerContext): Promise<void> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    for (const { id, businessId, title, userId } of await claimDueReminders(transaction, now)) {
      await notifyUsers(transaction, [userId], {
        kind: "taskDue",
        businessId,
        subjectId: id,
        parameters: { title },
        createdAt: now
      });
    }
  });
}
