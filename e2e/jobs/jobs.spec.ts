import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestUser, expectCleanLedger } from "../support/api";
import { pickDate } from "../support/dates";
import { findButton, findField, findText, openAppAs, openSecondDevice } from "../support/device";

const CV_FILE = {
  name: "cv.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.4\n%%EOF\n")
};

async function createEmployer() {
  const business = await createTestBusiness();
  for (const module of ["recruitment", "payroll"])
    await business.owner.request("PUT", `${business.path}/modules/${module}`, { isActive: true });
  return business;
}

function createVacancy(business, overrides = {}) {
  return business.owner.request("PUT", `${business.path}/vacancies/${randomUUID()}`, {
    title: "Baker",
    description: "Early starts",
    type: "job",
    location: "Bristol",
    isRemote: false,
    minPay: "15",
    maxPay: null,
    payPeriod: "hour",
    ...overrides
  });
}

async function applyThroughScreens(page) {
  page.on("filechooser", chooser => chooser.setFiles(CV_FILE));
  await findButton(page, "Attach CV").click();
  await expect(findText(page, "cv.pdf")).toBeVisible();
  await findButton(page, "Send application").click();
}

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent("download");
  await findButton(page, buttonName).click();
  return readFile(await (await download).path(), "latin1");
}

async function finalisePayrollForOneDay({ owner, path, locationId }, membershipId) {
  await owner.request("PUT", `${path}/attendance/${randomUUID()}`, {
    membershipId,
    locationId,
    date: "2025-05-05",
    startTime: "09:00",
    endTime: "17:00",
    endsNextDay: false,
    breakMinutes: "0",
    reason: "First day"
  });
  const run = await owner.request("POST", `${path}/payroll-runs`, {
    id: randomUUID(),
    startDate: "2025-05-01",
    endDate: "2025-05-31"
  });
  await owner.request("POST", `${path}/payroll-runs/${run.id}/finalisation`, {
    expectedTotal: run.total
  });
}

test("a person goes from application to payslip", async ({ page, browser }) => {
  const business = await createEmployer();
  const vacancy = await createVacancy(business);
  const applicant = await createTestUser("Nia Cole");
  await openAppAs(page, applicant, `/jobs/${vacancy.id}`);
  await findButton(page, "Apply").click();
  await applyThroughScreens(page);
  await expect(findText(page, /^Corner Shop has your application/)).toBeVisible();

  const ownerPage = await openSecondDevice(browser);
  await openAppAs(ownerPage, business.owner, "/workspace");
  await findButton(ownerPage, /^1 new application/).click();
  await findButton(ownerPage, /Nia Cole/).click();
  expect(await downloadFile(ownerPage, /cv\.pdf/)).toMatch(/^%PDF/);
  await findField(ownerPage, "Add a note").fill("Bakes well");
  await findButton(ownerPage, "Save note").click();
  await expect(findButton(ownerPage, "Delete note")).toBeVisible();
  for (const action of ["Shortlist", "Interview", "Make an offer", "Hire"])
    await findButton(ownerPage, action).click();
  await findField(ownerPage, "Pay for one hour").fill("15");
  await pickDate(ownerPage, "Rate applies from", "2025-05-01");
  await ownerPage.getByRole("radio", { name: /^Staff/ }).click();
  await findButton(ownerPage, "Hire and invite").click();
  await expect(findText(ownerPage, /^Invited to the team/)).toBeVisible();

  await page.goto("/notifications");
  await findText(page, "Corner Shop hired you for Baker").click();
  await findButton(page, "View invitation").click();
  await findButton(page, /^(Accept|Join)/).click();
  await expect(findButton(page, "My payslips")).toBeVisible();

  const [{ membershipId }] = await applicant.request("GET", "/me/memberships");
  await finalisePayrollForOneDay(business, membershipId);
  await findButton(page, "My payslips").click();
  expect(await downloadFile(page, /£120.00/)).toMatch(/^%PDF/);
  await expectCleanLedger(business);
});

test("a second application to one vacancy is refused with the reason", async ({ page }) => {
  const vacancy = await createVacancy(await createEmployer());
  await openAppAs(page, await createTestUser(), `/jobs/${vacancy.id}/apply`);
  await applyThroughScreens(page);
  await findButton(page, "Withdraw application").click();
  await findButton(page, "Withdraw").click();
  await expect(findText(page, "You withdrew this application.")).toBeVisible();

  page.removeAllListeners("filechooser");
  await page.goto(`/jobs/${vacancy.id}/apply`);
  await applyThroughScreens(page);
  await expect(findText(page, "You've already applied for this vacancy.")).toBeVisible();
});

test("a job seeker filters jobs by location and pay, and saves one", async ({ page }) => {
  const business = await createEmployer();
  const location = randomUUID();
  await createVacancy(business, { title: "Head baker", location, minPay: "20" });
  await createVacancy(business, { title: "Trainee baker", location, minPay: "10" });
  await openAppAs(page, await createTestUser(), "/saved-jobs");
  await findButton(page, "Browse jobs").click();
  await findButton(page, "Filter jobs").click();
  await findField(page, "Location").fill(location);
  await findField(page, "Pays at least").fill("15");
  await findButton(page, "Show jobs").click();
  await expect(findButton(page, /^Save /)).toHaveCount(1);
  await findButton(page, "Save Head baker").click();
  await expect(findButton(page, "Remove Head baker from saved jobs")).toBeVisible();
});

test("an owner posts a vacancy and closes it", async ({ page }) => {
  await openAppAs(page, (await createEmployer()).owner, "/recruitment");
  await findButton(page, "New vacancy").first().click();
  await findField(page, "Job title").fill("Florist");
  await findField(page, "Description").fill("Saturdays");
  await findField(page, "Location").fill("Bath");
  await findButton(page, "Post vacancy").click();
  await findButton(page, /Florist/).click();
  await findButton(page, "Close vacancy").click();
  await findButton(page, "Close it").click();
  await expect(findButton(page, "Reopen")).toBeVisible();
});

test("a recruiter finds a person who is open to work and opens a chat", async ({
  page,
  browser
}) => {
  const skill = randomUUID();
  await openAppAs(page, await createTestUser("Nia Cole"), "/candidate-profile");
  await page.getByRole("switch", { name: /Open to work/ }).check();
  await findField(page, "Add a skill").fill(skill);
  await findField(page, "Add a skill").press("Enter");
  await findButton(page, "Save profile").click();
  await expect(findButton(page, "Save profile")).toBeHidden();

  const ownerPage = await openSecondDevice(browser);
  await openAppAs(ownerPage, (await createEmployer()).owner, "/recruitment/candidates");
  await ownerPage.getByPlaceholder("Skill, job title or town").fill(skill);
  await findButton(ownerPage, new RegExp(skill)).click();
  await findButton(ownerPage, "Message").click();
  await expect(ownerPage).toHaveURL(/\/chats\//);
});
