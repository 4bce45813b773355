import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestProduct, createTestUser } from "../support/api";
import { writeMessage } from "../support/chat";
import { findColumn } from "../support/crm";
import { findButton, findField, findText, openAppAs, openSecondDevice } from "../support/device";

const MESSAGE = "Half price on Friday";

async function createBusinessWithFollowers(...names) {
  const business = await createTestBusiness();
  const followers = [];
  for (const name of names) {
    const user = await createTestUser(name);
    await user.request("PUT", `/me/follows/${business.id}`);
    followers.push(user);
  }
  return { business, followers };
}

function getCampaign({ owner, path }, id) {
  return owner.request("GET", `${path}/campaigns/${id}`);
}

async function deliverCampaign(business, channel) {
  const id = randomUUID();
  const { owner, path } = business;
  await owner.request("POST", `${path}/campaigns`, {
    id,
    tag: "Follower",
    channel,
    message: MESSAGE
  });
  await owner.request("POST", `${path}/campaigns/${id}/send`);
  await expect.poll(async () => (await getCampaign(business, id)).status).toBe("sent");
  return id;
}

const findFigure = (page, name) => page.getByRole("group", { name, exact: true });

test("a campaign with a listing shows its counts, and a reply becomes a lead", async ({
  page,
  browser
}) => {
  const { business, followers } = await createBusinessWithFollowers("Ben Carter", "Cleo Park");
  const product = await createTestProduct(business);
  await business.owner.request("PUT", `${business.path}/products/${product.id}/listing`, {
    title: "Oat milk by the case",
    description: "",
    category: "food",
    price: "9.50",
    minQty: "1",
    visibility: "public",
    allowsReselling: false
  });
  await openAppAs(page, business.owner, "/campaigns/new");
  await findButton(page, /^Audience tag/).click();
  await page.getByRole("radio", { name: "Follower" }).click();
  await expect(findText(page, "Ben Carter, Cleo Park")).toBeVisible();
  await findField(page, "Message").fill(MESSAGE);
  await findButton(page, /^Listing/).click();
  await findButton(page, /Oat milk by the case/).click();
  await findButton(page, "Save and review").click();
  await findButton(page, "Send campaign").click();
  await findButton(page, "Send now").click();
  await expect(findFigure(page, "Sent: 2")).toBeVisible();
  await expect(findFigure(page, "Opened: 0")).toBeVisible();

  const benPage = await openSecondDevice(browser);
  await openAppAs(benPage, followers[0], "/chats");
  await findButton(benPage, /Corner Shop/).click();
  await expect(findButton(benPage, /Oat milk by the case.*£9\.50/)).toBeVisible();
  await writeMessage(benPage, "Two cases, please");
  await expect
    .poll(async () => (await business.owner.request("GET", `${business.path}/leads`)).items)
    .toHaveLength(1);

  await page.reload();
  await expect(findFigure(page, "Opened: 1")).toBeVisible();
  await expect(findFigure(page, "Replied: 1")).toBeVisible();
  await findButton(page, /^Leads/).click();
  await expect(
    findColumn(page, "New").getByRole("button", { name: /Ben Carter.*Campaign/ })
  ).toBeVisible();
});

test("a recipient opts out on the message, and back in", async ({ page }) => {
  const { business, followers } = await createBusinessWithFollowers("Ben Carter");
  const getAudience = () =>
    business.owner.request("GET", `${business.path}/campaign-audience?tag=Follower&channel=inApp`);
  await deliverCampaign(business, "inApp");
  await openAppAs(page, followers[0], "/chats");
  await findButton(page, /Corner Shop/).click();
  await findButton(page, "Stop offers").click();
  await expect.poll(getAudience).toMatchObject({ reachableCount: 0, optedOutCount: 1 });
  await findButton(page, "Get offers again").click();
  await expect.poll(getAudience).toMatchObject({ reachableCount: 1, optedOutCount: 0 });
});

test("a promoted post is labelled in the feed, and counts as opened", async ({ page }) => {
  const { business, followers } = await createBusinessWithFollowers("Ben Carter");
  const id = await deliverCampaign(business, "post");
  await openAppAs(page, followers[0], "/feed");
  await expect(findText(page, "Promoted")).toBeVisible();
  await findText(page, MESSAGE).click();
  await expect.poll(() => getCampaign(business, id)).toMatchObject({ sentCount: 1, openCount: 1 });
});
