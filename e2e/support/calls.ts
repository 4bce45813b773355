import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { createTestUser } from "./api";
import { openAppAs, openSecondDevice } from "./device";

/** Returns users who are each connected to the first. */
export async function createCallers(...names) {
  const [first, ...others] = await Promise.all(names.map(name => createTestUser(name)));
  for (const other of others) {
    await first.request("PUT", `/me/connections/${other.id}`);
    await other.request("PUT", `/me/connections/${first.id}`);
  }
  return [first, ...others];
}

export function createCallGroup(admin, members) {
  const userIds = members.map(member => member.id);
  return admin.request("POST", "/conversations/groups", {
    id: randomUUID(),
    title: "Morning crew",
    pictureMediaId: null,
    userIds
  });
}

export async function openDeviceAs(browser, user, path) {
  const page = await openSecondDevice(browser);
  await openAppAs(page, user, path);
  return page;
}

/** A device left in a call would keep encoding video during later tests. */
export async function closeDevices({ browser }) {
  await Promise.all(browser.contexts().map(context => context.close()));
}

export function findCallScreen(page) {
  return page.getByRole("dialog", { name: "Call", exact: true });
}

export function pressCallButton(page, name) {
  return findCallScreen(page).getByRole("button", { name, exact: true }).click();
}

/** Waits until the page has decoded further frames from the participant called `name`. */
export async function expectVideoFrom(page, name) {
  const video = findCallScreen(page).getByRole("group", { name }).locator("video");
  const getFrameCount = () =>
    video.evaluate(element => element.getVideoPlaybackQuality().totalVideoFrames);
  const initialFrameCount = await getFrameCount();
  await expect.poll(getFrameCount).toBeGreaterThan(initialFrameCount + 2);
}
