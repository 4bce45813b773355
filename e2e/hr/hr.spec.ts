import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { createTestBusiness, expectCleanLedger } from "../support/api";
import { pickDate, pickTime } from "../support/dates";
import { findButton, findField, findText, openAppAs, openSecondDevice } from "../support/device";
import { addTestMember } from "../support/team";

const TODAY = new Intl.DateTimeFormat("en-CA", { timeZone: "Europe/London" }).format(new Date());

async function createBusinessWithShift(date = TODAY) {
  const business = await createTestBusiness();
  const employee = await addTestMember(business, "staff");
  await business.owner.request("PUT", `${business.path}/rota/shifts/${randomUUID()}`, {
    membershipId: employee.membershipId,
    locationId: business.locationId,
    date,
    startTime: "09:00",
    endTime: "17:00",
    endsNextDay: false,
    note: ""
  });
  return { business, employee };
}

test("a rota shift that overlaps another shows a validation error @acceptance", async ({
  page
}) => {
  const { business } = await createBusinessWithShift();
  await openAppAs(page, business.owner, "/rota");
  await findButton(page, "Add shift").click();
  await findButton(page, /^Team member/).click();
  await page.getByRole("radio", { name: /Grace Hopper/ }).click();
  await pickTime(page, "Start", "16:00");
  await pickTime(page, "End", "20:00");
  await findButton(page, "Save shift").click();

  await expect(findText(page, /^This overlaps another of their shifts/)).toBeVisible();
});

test("a published shift appears in the member's own shifts", async ({ page, browser }) => {
  const { business, employee } = await createBusinessWithShift();
  await openAppAs(page, business.owner, "/rota");
  await findButton(page, "Publish 1 shift").click();
  await findButton(page, "Publish and notify").click();
  await expect(findButton(page, /09:00 to 17:00$/)).toBeVisible();

  const employeePage = await openSecondDevice(browser);
  await openAppAs(employeePage, employee, "/notifications");
  await findText(employeePage, "Ada Lovelace published new shifts for you").click();
  await expect(findText(employeePage, /^0?9:00 – 17:00$/)).toBeVisible();
});

test("approving leave warns of the rota shift that it overlaps", async ({ page, browser }) => {
  const { business, employee } = await createBusinessWithShift("2040-03-05");
  await openAppAs(page, employee, "/leave");
  await findButton(page, "Request leave").first().click();
  await pickDate(page, "First day", "2040-03-05");
  await pickDate(page, "Last day", "2040-03-06");
  await findButton(page, "Send request").click();
  await expect(findText(page, "Waiting")).toBeVisible();

  const ownerPage = await openSecondDevice(browser);
  await openAppAs(ownerPage, business.owner, "/workspace");
  await findButton(ownerPage, /^1 leave request/).click();
  await findButton(ownerPage, /Grace Hopper/).click();
  await findButton(ownerPage, "Approve").click();
  await expect(findText(ownerPage, "Grace Hopper is on the rota then")).toBeVisible();
  await findButton(ownerPage, "Approve anyway").click();
  await expect(findText(ownerPage, "Approved")).toBeVisible();
});

test("a clock-in saves the position that the member shares", async ({ page, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 51.4545, longitude: -2.5929 });
  await openAppAs(page, (await createTestBusiness()).owner, "/time-clock");
  await findButton(page, "Clock in").click();
  await findButton(page, /From \d/).click();

  await expect(findText(page, "51.4545, -2.5929")).toBeVisible();
});

test("a member's hours go from clock-in to payslip", async ({ page, browser }) => {
  const business = await createTestBusiness();
  await business.owner.request("PUT", `${business.path}/modules/payroll`, { isActive: true });
  await openAppAs(page, await addTestMember(business, "staff"), "/time-clock");
  for (const action of ["Clock in", "Start break", "End break", "Clock out"])
    await findButton(page, action).click();
  await expect(findButton(page, "Clock in")).toBeVisible();

  const ownerPage = await openSecondDevice(browser);
  await openAppAs(ownerPage, business.owner, "/timesheets");
  await findButton(ownerPage, /Grace Hopper/).click();
  await findButton(ownerPage, /High Street/).click();
  await findButton(ownerPage, "Correct times").click();
  await pickDate(ownerPage, "Date", "2025-05-05");
  await pickTime(ownerPage, "Start", "18:30");
  await pickTime(ownerPage, "End", "07:10");
  await ownerPage.getByRole("switch", { name: "Ends the next day" }).check();
  await findField(ownerPage, "Unpaid break").fill("0");
  await findField(ownerPage, "Reason").fill("Night shift");
  await findButton(ownerPage, "Save hours").click();
  await expect(findText(ownerPage, "12 h 40 min")).toBeVisible();

  await ownerPage.goto("/payroll");
  await findButton(ownerPage, "New payroll run").first().click();
  await pickDate(ownerPage, "First day", "2025-05-01");
  await pickDate(ownerPage, "Last day", "2025-05-31");
  await findButton(ownerPage, "Create draft").click();
  await expect(findButton(ownerPage, "Finalise payroll")).toBeDisabled();
  await findButton(ownerPage, /No rate$/).click();
  await findField(ownerPage, "Pay for one hour").fill("15");
  await findButton(ownerPage, "Save rate").click();
  await expect(findText(ownerPage, "12 h 40 min × £15.00")).toBeVisible();
  await findButton(ownerPage, "Finalise payroll").click();
  await findButton(ownerPage, "Finalise").click();
  await findButton(ownerPage, "Mark as paid").click();
  await findButton(ownerPage, "Record payment").click();
  await expect(findText(ownerPage, "Paid")).toBeVisible();

  await page.goto("/payslips");
  const download = page.waitForEvent("download");
  await findButton(page, /£190.00 Paid$/).click();
  expect(await readFile(await (await download).path(), "latin1")).toMatch(/^%PDF/);
  await expectCleanLedger(business);
});
