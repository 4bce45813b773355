import { randomUUID } from "node:crypto";
import { addTestMember, createTestBusiness } from "./businesses";
import { createTestContact } from "./contacts";

export function putProject(business, overrides = {}, projectId = randomUUID()) {
  return business.owner.client.put(`${business.path}/projects/${projectId}`).send({
    name: "Shop fit-out",
    description: "",
    contactId: null,
    budget: "1000",
    billingRate: "60",
    costRate: "20",
    membershipIds: [],
    ...overrides
  });
}

export function putTask({ business, project }, overrides = {}, taskId = randomUUID()) {
  return business.owner.client.put(`${business.path}/tasks/${taskId}`).send({
    projectId: project.id,
    title: "Survey",
    description: "",
    assigneeMembershipId: null,
    dueDate: null,
    ...overrides
  });
}

export async function addStaffMember(business) {
  const user = await addTestMember(business, "staff");
  const [{ membershipId }] = (await user.client.get("/me/memberships")).body;
  return { ...user, membershipId };
}

/** Creates a business with a client's project, and one task that is assigned to a staff member. */
export async function createProjectFixture({ projectOverrides = {}, taskOverrides = {} } = {}) {
  const business = await createTestBusiness({ industry: "construction" });
  const contact = await createTestContact(business);
  const staff = await addStaffMember(business);
  const project = (
    await putProject(business, { contactId: contact.id, ...projectOverrides }).expect(200)
  ).body;
  const task = (
    await putTask(
      { business, project },
      { assigneeMembershipId: staff.membershipId, ...taskOverrides }
    ).expect(200)
  ).body;
  return {
    business,
    contact,
    staff,
    project,
    task,
    owner: business.owner,
    projectPath: `${business.path}/projects/${project.id}`,
    taskPath: `${business.path}/tasks/${task.id}`
  };
}

export function postTime({ staff, taskPath }, hours, overrides = {}) {
  return staff.client.post(`${taskPath}/time-entries`).send({
    id: randomUUID(),
    date: "2026-06-01",
    hours,
    note: "",
    isBillable: true,
    ...overrides
  });
}
