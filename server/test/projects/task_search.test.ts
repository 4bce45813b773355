import { expect, it } from "vitest";
import { addStaffMember, createProjectFixture } from "../support/projects";

async function searchTitles(business, user) {
  const { body } = await user.client
    .get(`${business.path}/tasks?scope=visible&search=surv`)
    .expect(200);
  return body.items.map(task => task.title);
}

it("finds another member's task for a manager", async () => {
  const { business, owner } = await createProjectFixture();
  expect(await searchTitles(business, owner)).toEqual(["Survey"]);
});

it("finds a task for a member of its project", async () => {
  const { business, staff } = await createProjectFixture();
  expect(await searchTitles(business, staff)).toEqual(["Survey"]);
});

it("hides a task from a member who is not on its project", async () => {
  const { business } = await createProjectFixture();
  expect(await searchTitles(business, await addStaffMember(business))).toEqual([]);
});
