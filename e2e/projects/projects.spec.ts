import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { createTestBusiness, expectCleanLedger } from "../support/api";
import { findColumn } from "../support/crm";
import { findButton, findField, findText, openAppAs } from "../support/device";

const openProjectTab = (page, name) => page.getByRole("radio", { name, exact: true }).click();

test("a task of a new project moves through the board", async ({ page }) => {
  const { owner } = await createTestBusiness({ industry: "construction" });
  await openAppAs(page, owner, "/projects/new");
  await findField(page, "Name").fill("Loft conversion");
  await findButton(page, "Save").click();
  await findButton(page, "New task").click();
  await findField(page, "Title").fill("Order timber");
  await findButton(page, "Save").click();
  await openProjectTab(page, "Board");

  for (const [column, nextColumn] of [
    ["To do", "Doing"],
    ["Doing", "Done"]
  ]) {
    await findColumn(page, column).getByRole("button", { name: "Move Order timber" }).click();
    await findButton(page, `Move to ${nextColumn}`).click();
    await expect(findColumn(page, nextColumn)).toContainText("Order timber");
  }

  await openProjectTab(page, "Overview");
  await expect(findText(page, "1 of 1 task done")).toBeVisible();
});

test("logged time becomes an invoice that counts in the margin", async ({ page }) => {
  const business = await createTestBusiness({ industry: "construction" });
  const { owner, path } = business;
  const [contactId, projectId, taskId] = [randomUUID(), randomUUID(), randomUUID()];
  await owner.request("POST", `${path}/contacts`, {
    id: contactId,
    name: "Quay Diner",
    kind: "customer"
  });
  await owner.request("PUT", `${path}/projects/${projectId}`, {
    name: "Kitchen refit",
    description: "",
    contactId,
    budget: null,
    billingRate: "60",
    costRate: "20",
    membershipIds: []
  });
  await owner.request("PUT", `${path}/tasks/${taskId}`, {
    projectId,
    title: "Survey",
    description: "",
    assigneeMembershipId: null,
    dueDate: null
  });

  await openAppAs(page, owner, `/tasks/${taskId}`);
  await findButton(page, "Log time").click();
  await findField(page, "Hours").fill("2.5");
  await findButton(page, "Save").click();
  await findButton(page, /^Kitchen refit/).click();
  await findButton(page, "Invoice this time").click();
  await findButton(page, /^Issue invoice/).click();
  await expect(findText(page, /^INV-/).first()).toBeVisible();
  await findButton(page, "Back").click();

  await expect(page.getByRole("group", { name: "Margin" })).toContainText("£100.00");
  await expect(findButton(page, "Invoice this time")).toBeHidden();
  await expectCleanLedger(business);
});
