import { expect, test } from "@playwright/test";
import {
  closeDevices,
  createCallers,
  createCallGroup,
  expectVideoFrom,
  findCallScreen,
  openDeviceAs,
  pressCallButton
} from "../support/calls";
import { pickDate } from "../support/dates";
import { findButton, findField, findText, openAppAs } from "../support/device";

const RING_TIMEOUT_WITH_MARGIN_MS = 65_000;

test.afterEach(closeDevices);

async function callFromProfile(page, browser) {
  const [ada, ben] = await createCallers("Ada Lovelace", "Ben Okri");
  const benPage = await openDeviceAs(browser, ben, "/chats");
  await openAppAs(page, ada, `/people/${ben.id}`);
  await findButton(page, "Call").click();
  await findButton(page, "Video call").click();
  return benPage;
}

test(
  "a video call from a profile rings, and is missed after 45 s",
  { tag: "@acceptance" },
  async ({ page, browser }) => {
    const benPage = await callFromProfile(page, browser);
    await expect(findCallScreen(benPage)).toContainText("Ada Lovelace");
    await expect(findCallScreen(benPage)).toContainText("Incoming video call");

    await expect(findCallScreen(page)).toContainText("No answer", {
      timeout: RING_TIMEOUT_WITH_MARGIN_MS
    });
    await expect(findCallScreen(benPage)).toBeHidden();
    await expect(findText(benPage, "Missed video call")).toBeVisible();
  }
);

test("both sides of a video call decode each other's video", async ({ page, browser }) => {
  const benPage = await callFromProfile(page, browser);
  await pressCallButton(benPage, "Accept");
  await expectVideoFrom(page, "Ben Okri");
  await expectVideoFrom(benPage, "Ada Lovelace");

  await pressCallButton(benPage, "Hang up");
  await expect(findCallScreen(page)).toContainText("Call ended");
});

test("a third person joins a running meeting, and all three see each other", async ({
  page,
  browser
}) => {
  const [ada, ben, cat] = await createCallers("Ada Lovelace", "Ben Okri", "Cat Reyes");
  const group = await createCallGroup(ada, [ben, cat]);
  const benPage = await openDeviceAs(browser, ben, "/chats");
  const catPage = await openDeviceAs(browser, cat, `/chats/${group.id}`);
  await openAppAs(page, ada, `/chats/${group.id}`);
  await findButton(page, "Start a video call").click();
  await pressCallButton(benPage, "Accept");
  await pressCallButton(catPage, "Decline");
  await findButton(catPage, "Join").click();

  const devices = [
    [page, ada],
    [benPage, ben],
    [catPage, cat]
  ];
  for (const [viewerPage, viewer] of devices) {
    for (const other of [ada, ben, cat].filter(user => user !== viewer))
      await expectVideoFrom(viewerPage, other.name);
  }
});

test("a scheduled meeting reaches the other member's conversation", async ({ page, browser }) => {
  const [ada, ben] = await createCallers("Ada Lovelace", "Ben Okri");
  const group = await createCallGroup(ada, [ben]);
  const benPage = await openDeviceAs(browser, ben, `/chats/${group.id}`);
  await openAppAs(page, ada, `/chats/${group.id}`);
  await findButton(page, "Attach").click();
  await findButton(page, "Schedule a meeting").click();
  await findField(page, "Title").fill("Stocktake");
  await pickDate(page, "Date", "2099-03-01");
  await findButton(page, "Schedule").click();
  await expect(findText(benPage, "Stocktake")).toBeVisible();
});
