import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import {
  createTestBusiness,
  createTestProduct,
  createTestUser,
  expectCleanLedger,
  listTestSales
} from "../support/api";
import {
  findButton,
  findField,
  findText,
  openAppAs,
  openSecondDevice,
  waitUntilCached
} from "../support/device";
import { addToCart, openShift, payExactCash } from "../support/register";
import { addTestMember, inviteTestUser } from "../support/team";

test(
  "a second location on the free plan shows the upgrade prompt",
  { tag: "@acceptance" },
  async ({ page }) => {
    const business = await createTestBusiness();
    await openAppAs(page, business.owner, "/locations");
    await findButton(page, "Add location").click();

    await expect(findText(page, "Upgrade to Pro")).toBeVisible();
    await expect(findText(page, /To get Pro, ask/)).toBeVisible();
    const [member] = await business.owner.request("GET", "/me/memberships");
    expect(member.locations).toHaveLength(1);
  }
);

test("an invited cashier goes from the user search to a first sale", async ({ page, browser }) => {
  const business = await createTestBusiness();
  await createTestProduct(business);
  const cashier = await createTestUser("Grace Hopper");
  await openAppAs(page, business.owner, "/team");
  await findButton(page, "Invite someone").click();
  await page.getByPlaceholder("Name or email address").fill(cashier.email);
  await findButton(page, "Grace Hopper").click();
  await page.getByRole("radio", { name: /^Cashier/ }).click();
  await findButton(page, "Send invitation").click();
  await expect(findText(page, "Invited · 1")).toBeVisible();

  const cashierPage = await openSecondDevice(browser);
  await openAppAs(cashierPage, cashier, "/workspace");
  await findButton(cashierPage, "Notifications, 1 unread").click();
  await findButton(cashierPage, /invited you to join/).click();
  await findButton(cashierPage, "Accept").click();
  await findButton(cashierPage, "New sale").click();
  await openShift(cashierPage);
  await addToCart(cashierPage, "Oat milk");
  await payExactCash(cashierPage);

  await expect.poll(() => listTestSales(business)).toHaveLength(1);
  await expectCleanLedger(business);
});

test("a removed member loses access and the cached data at once", async ({ page, browser }) => {
  const business = await createTestBusiness();
  await createTestProduct(business);
  const cashier = await addTestMember(business, "cashier");
  const cashierPage = await openSecondDevice(browser);
  await openAppAs(cashierPage, cashier, "/workspace");
  await waitUntilCached(cashierPage, business.name);

  await openAppAs(page, business.owner, `/team/members/${cashier.membershipId}`);
  await findButton(page, "Remove from team").click();
  await findButton(page, "Remove").click();
  await expect.poll(() => cashier.request("GET", "/me/memberships")).toEqual([]);
  await findButton(cashierPage, "Products").click();

  await expect(cashierPage.getByRole("alertdialog", { name: "Access denied" })).toBeVisible();
  await expect
    .poll(() => cashierPage.evaluate(() => Object.values(localStorage).join()))
    .not.toMatch(/Corner Shop|Oat milk/);
});

test("a link to a withdrawn invitation shows Not found", async ({ page }) => {
  const business = await createTestBusiness();
  const user = await createTestUser();
  const invitationId = await inviteTestUser(business, user, "staff");
  await business.owner.request("DELETE", `${business.path}/members/${invitationId}`);
  await openAppAs(page, user, `/invitations/${invitationId}`);
  await expect(findText(page, "Not found")).toBeVisible();
});

test("the last owner is refused when leaving", async ({ page }) => {
  const business = await createTestBusiness();
  await openAppAs(page, business.owner, "/business");
  await findButton(page, "Leave business").click();
  await findButton(page, "Leave").click();
  await expect(findText(page, /^A business needs an owner/)).toBeVisible();
});

test("turning a module off removes its tile", async ({ page }) => {
  const business = await createTestBusiness();
  await openAppAs(page, business.owner, "/workspace");
  await expect(findButton(page, "POS")).toBeVisible();
  await findButton(page, "Settings").click();
  await findButton(page, /^Modules/).click();
  await page.getByRole("switch", { name: "Point of sale" }).click();
  await findButton(page, "Back").click();
  await findButton(page, "Back").click();
  await expect(findButton(page, "Products")).toBeVisible();
  await expect(findButton(page, "POS")).toHaveCount(0);
});

test("saved business details show on the workspace", async ({ page }) => {
  const business = await createTestBusiness();
  const name = `Shop ${randomUUID().slice(0, 4)}`;
  await openAppAs(page, business.owner, "/workspace");
  await findButton(page, "Add your address or logo").click();
  await findField(page, "Business name").fill(name);
  await findField(page, "Address").fill("1 Mill Lane");
  await findButton(page, "Save").click();
  await expect(findText(page, name)).toBeVisible();
  await expect(findText(page, "Get set up · 1 of 4")).toBeVisible();
});
