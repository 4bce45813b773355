import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { sendDueTaskReminders } from "../../src/modules/projects/task_notifications";
import { setActiveModules } from "../support/businesses";
import { uploadFile } from "../support/media";
import {
  addStaffMember,
  createProjectFixture,
  postTime,
  putProject,
  putTask
} from "../support/projects";
import { context } from "../support/test_server";

const DUE_IN_JULY = { taskOverrides: { dueDate: "2026-07-01" } };

async function countNotifications(user, kind) {
  const { body } = await user.client.get("/me/notifications");
  return body.items.filter(notification => notification.kind === kind).length;
}

function sendRemindersAt(time) {
  return sendDueTaskReminders({ ...context, clock: { getNow: () => new Date(time) } });
}

async function uploadDocument(user) {
  return (await uploadFile(user, Buffer.from("%PDF-1.4\n%%EOF\n"), "policy-2026.pdf").expect(200))
    .body;
}

describe("access", () => {
  it("hides a project and its tasks from a member who is not on it", async () => {
    const { business, projectPath, taskPath } = await createProjectFixture();
    const { client } = await addStaffMember(business);
    await client.get(projectPath).expect(404);
    await client.get(taskPath).expect(404);
    expect((await client.get(`${business.path}/projects`)).body.items).toEqual([]);
  });

  it("hides a task from another business's owner", async () => {
    const { task } = await createProjectFixture();
    const { owner, business } = await createProjectFixture();
    expect((await owner.client.get(`${business.path}/tasks/${task.id}`)).status).toBe(404);
  });

  it("refuses staff who move a task that is not theirs", async () => {
    const fixture = await createProjectFixture();
    const other = (await putTask(fixture)).body;
    const { body } = await fixture.staff.client
      .put(`${fixture.business.path}/tasks/${other.id}/status`)
      .send({ status: "done" });
    expect(body.code).toBe("PERMISSION_DENIED");
  });

  it("returns MODULE_INACTIVE while projects are switched off", async () => {
    const { business, staff, taskPath } = await createProjectFixture();
    await setActiveModules(business, []);
    expect((await staff.client.get(taskPath)).body.code).toBe("MODULE_INACTIVE");
  });

  it("refuses an assignee of another business", async () => {
    const { staff } = await createProjectFixture();
    const { body } = await putTask(await createProjectFixture(), {
      assigneeMembershipId: staff.membershipId
    });
    expect(body.code).toBe("PROJECT_MEMBER_UNKNOWN");
  });
});

describe("tasks", () => {
  it("pages a member's own tasks by due date, undated last", async () => {
    const fixture = await createProjectFixture();
    const { staff, business } = fixture;
    await putTask(fixture, {
      title: "Quote",
      dueDate: "2026-07-01",
      assigneeMembershipId: staff.membershipId
    });
    await putTask(fixture, { title: "Unassigned" });
    const getPage = async cursor =>
      (await staff.client.get(`${business.path}/tasks`).query({ limit: 1, cursor })).body;
    const firstPage = await getPage(undefined);
    const lastPage = await getPage(firstPage.nextCursor);
    expect([firstPage.items[0].title, lastPage.items[0].title, lastPage.nextCursor]).toEqual([
      "Quote",
      "Survey",
      null
    ]);
  });

  it("unassigns the open tasks of a member who leaves the project", async () => {
    const { business, project, owner, taskPath } = await createProjectFixture();
    await putProject(business, { membershipIds: [] }, project.id).expect(200);
    expect((await owner.client.get(taskPath)).body.assigneeMembershipId).toBeNull();
  });

  it("refuses to delete a task with logged time", async () => {
    const fixture = await createProjectFixture();
    await postTime(fixture, "1").expect(204);
    expect((await fixture.owner.client.delete(fixture.taskPath)).body.code).toBe("TASK_HAS_TIME");
  });

  it("shows a due task on its assignee's calendar", async () => {
    const { business, staff, task } = await createProjectFixture(DUE_IN_JULY);
    const { body } = await staff.client
      .get(`${business.path}/calendar`)
      .query({ startDate: "2026-07-01", endDate: "2026-07-31" });
    expect(body).toMatchObject([{ kind: "task", subjectId: task.id, startDate: "2026-07-01" }]);
  });
});

describe("notifications", () => {
  it("notifies the assignee once, however often the task is saved", async () => {
    const fixture = await createProjectFixture();
    await putTask(
      fixture,
      { assigneeMembershipId: fixture.staff.membershipId },
      fixture.task.id
    ).expect(200);
    expect(await countNotifications(fixture.staff, "taskAssigned")).toBe(1);
  });

  it("notifies the assignee of a comment", async () => {
    const { owner, staff, taskPath } = await createProjectFixture();
    await owner.client
      .post(`${taskPath}/comments`)
      .send({ id: randomUUID(), text: "Ready?" })
      .expect(204);
    expect(await countNotifications(staff, "taskCommented")).toBe(1);
  });

  it("reminds once, at 09:00 business time on the due date", async () => {
    const { staff } = await createProjectFixture(DUE_IN_JULY);
    const counts = [];
    for (const time of ["07:59", "08:00", "08:05"]) {
      await sendRemindersAt(`2026-07-01T${time}:00Z`);
      counts.push(await countNotifications(staff, "taskDue"));
    }
    expect(counts).toEqual([0, 1, 1]);
  });

  it("sends no reminder for a finished task", async () => {
    const { staff, taskPath } = await createProjectFixture(DUE_IN_JULY);
    await staff.client.put(`${taskPath}/status`).send({ status: "done" }).expect(204);
    await sendRemindersAt("2026-07-01T08:00:00Z");
    expect(await countNotifications(staff, "taskDue")).toBe(0);
  });
});

describe("files", () => {
  async function createLibraryFile({ owner, business }) {
    const media = await uploadDocument(owner);
    await owner.client
      .put(`${business.path}/library/${randomUUID()}`)
      .send({
        title: "Liability insurance",
        notes: "Renews in March",
        projectId: null,
        mediaId: media.id
      })
      .expect(204);
    return media;
  }

  it("lets only the project's members read a task's attachment", async () => {
    const { business, owner, staff, taskPath } = await createProjectFixture();
    const media = await uploadDocument(owner);
    await owner.client.put(`${taskPath}/files/${media.id}`).expect(204);
    const outsider = await addStaffMember(business);
    expect((await staff.client.get(media.url)).status).toBe(200);
    expect((await outsider.client.get(media.url)).status).toBe(404);
  });

  it("hides a library file from staff", async () => {
    const fixture = await createProjectFixture();
    const media = await createLibraryFile(fixture);
    expect((await fixture.staff.client.get(media.url)).status).toBe(404);
  });

  it.each([
    ["march LIABILITY", 1],
    ["policy-2026", 1],
    ["%", 0]
  ])("searches the library for %s", async (search, expectedCount) => {
    const fixture = await createProjectFixture();
    await createLibraryFile(fixture);
    const { body } = await fixture.owner.client
      .get(`${fixture.business.path}/library`)
      .query({ search });
    expect(body.items).toHaveLength(expectedCount);
  });
});
