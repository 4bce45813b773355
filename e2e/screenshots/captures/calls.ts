import { expect } from "@playwright/test";
import {
  createCallers,
  createCallGroup,
  expectVideoFrom,
  findCallScreen,
  openDeviceAs,
  pressCallButton
} from "../../support/calls";
import { findButton, findField, openAppAs } from "../../support/device";

const NAMES = ["Nadia Haddad", "Owen Pryce", "Ruth Adeyemi", "Felix Brandt"];

/** Opens one conversation on a device for each of `userCount` new users. `page` is the first. */
async function openConversationOnDevices(page, userCount) {
  const [user, ...others] = await createCallers(...NAMES.slice(0, userCount));
  const { id } = await (userCount > 2
    ? createCallGroup(user, others)
    : user.request("POST", "/conversations", { userId: others[0].id }));
  await page.evaluate(() => localStorage.removeItem("device:installationId"));
  await openAppAs(page, user, `/chats/${id}`);
  return Promise.all(
    others.map(other => openDeviceAs(page.context().browser(), other, `/chats/${id}`))
  );
}

async function receiveCall(page, type) {
  const [callerPage] = await openConversationOnDevices(page, 2);
  await findButton(callerPage, `Start a ${type} call`).click();
  await expect(findCallScreen(page)).toBeVisible();
}

async function openCashierChat(page, user) {
  const { items } = await user.request("GET", "/calls");
  await page.goto(`/chats/${items[0].conversationId}`);
}

export const captures = [
  { name: "call-history", route: "CallHistory", login: "Owner", path: "/calls" },
  { name: "call-history-empty", route: "CallHistory", login: "Job seeker", path: "/calls" },
  { name: "call-entries", route: "Conversation", login: "Owner", prepare: openCashierChat },
  {
    name: "meeting-schedule",
    route: "ScheduleMeeting",
    login: "Owner",
    async prepare(page, user) {
      await openCashierChat(page, user);
      await findButton(page, "Attach").click();
      await findButton(page, "Schedule a meeting").click();
      await findField(page, "Title").fill("Weekly catch-up");
    }
  },
  { name: "call-incoming", route: "Conversation", prepare: page => receiveCall(page, "video") },
  {
    name: "call-camera-denied",
    route: "Conversation",
    async prepare(page) {
      await receiveCall(page, "video");
      await page.evaluate(() => {
        const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
        navigator.mediaDevices.getUserMedia = constraints =>
          constraints.video ? Promise.reject(new Error("denied")) : getUserMedia(constraints);
      });
      await pressCallButton(page, "Accept");
      await findButton(page, "Continue with voice only").waitFor();
    }
  },
  ...["voice", "video"].map(type => ({
    name: `call-${type}`,
    route: "Conversation",
    isAnimated: true,
    async prepare(page) {
      await receiveCall(page, type);
      await pressCallButton(page, "Accept");
      await expect(findCallScreen(page)).toContainText(/0:0[2-9]/);
    }
  })),
  {
    name: "call-minimized",
    route: "Conversation",
    isAnimated: true,
    async prepare(page) {
      await receiveCall(page, "voice");
      await pressCallButton(page, "Accept");
      await pressCallButton(page, "Minimise the call");
    }
  },
  {
    name: "call-meeting",
    route: "Conversation",
    isAnimated: true,
    async prepare(page) {
      const otherPages = await openConversationOnDevices(page, 4);
      await findButton(page, "Start a video call").click();
      for (const [index, otherPage] of otherPages.entries())
        await pressCallButton(otherPage, index === 0 ? "Accept" : "Voice only");
      await pressCallButton(otherPages[1], "Mute");
      await expectVideoFrom(page, NAMES[1]);
    }
  }
];
