import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { createTestUser } from "../support/api";
import {
  chooseMessageAction,
  createDirectChat,
  findMarks,
  openMessageMenu,
  sendTexts,
  writeMessage
} from "../support/chat";
import {
  disconnectDevice,
  findButton,
  findField,
  findText,
  openAppAs,
  openSecondDevice,
  reconnectDevice,
  waitUntilCached
} from "../support/device";

const PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64"
);

const listNotes = count => Array.from({ length: count }, (_, index) => `Note ${index + 1}.`);

async function openBothDevices(page, browser, { ada, ben, path }) {
  const benPage = await openSecondDevice(browser);
  await Promise.all([openAppAs(page, ada, path), openAppAs(benPage, ben, path)]);
  return benPage;
}

test("a message goes from sent to delivered to read", async ({ page, browser }) => {
  const { ada, ben, path } = await createDirectChat();
  await openAppAs(page, ada, path);
  await writeMessage(page, "Is the order ready?");
  await expect(findMarks(page, "Sent")).toBeVisible();

  const benPage = await openSecondDevice(browser);
  await openAppAs(benPage, ben, "/chats");
  await expect(findMarks(benPage, "1 unread message")).toBeVisible();
  await expect(findMarks(page, "Delivered")).toBeVisible();

  await findButton(benPage, /Ada Lovelace/).click();
  await expect(findText(benPage, "Unread messages")).toBeVisible();
  await expect(findMarks(page, "Read")).toBeVisible();
});

test("messages written offline survive a restart and arrive once, in order", async ({ page }) => {
  const { ada, ben, conversationId, path } = await createDirectChat();
  await sendTexts(ben, conversationId, ["Hello"]);
  let isReachable = true;
  await page.routeWebSocket(/\/ws/, socket =>
    isReachable ? socket.connectToServer() : socket.close()
  );
  await openAppAs(page, ada, path);
  await waitUntilCached(page, "Ben Carter");
  await waitUntilCached(page, '"timeline"');

  isReachable = false;
  await disconnectDevice(page);
  for (const text of ["a1", "a2"]) await writeMessage(page, text);
  await sendTexts(ben, conversationId, ["b1", "b2"]);
  await page.reload();
  await expect(findMarks(page, "Queued")).toHaveCount(2);

  isReachable = true;
  await reconnectDevice(page);

  await expect(findMarks(page, "Sent")).toHaveCount(2);
  for (const text of ["b1", "b2", "a1", "a2"]) await expect(findText(page, text)).toHaveCount(1);
  const { messages } = await ben.request("GET", `/conversations/${conversationId}/messages`);
  expect(messages.map(message => message.text)).toEqual(["Hello", "b1", "b2", "a1", "a2"]);
});

test("a reaction, an edit, a reply and a deletion reach the other phone", async ({
  page,
  browser
}) => {
  const benPage = await openBothDevices(page, browser, await createDirectChat());
  await writeMessage(page, "Ten loaves");

  await openMessageMenu(benPage, "Ten loaves");
  await benPage.getByRole("radio", { name: "React with 👍" }).click();
  await expect(findButton(page, "Reactions: 👍")).toBeVisible();

  await chooseMessageAction(page, "Ten loaves", "Edit");
  await findField(page, "Message").fill("Twelve loaves");
  await findButton(page, "Save message").click();

  await chooseMessageAction(benPage, "Twelve loaves", "Reply");
  await writeMessage(benPage, "Noted");
  await expect(findButton(page, /Ada Lovelace Twelve loaves/)).toBeVisible();

  await chooseMessageAction(benPage, "Noted", "Delete");
  await findButton(benPage, "Delete").click();
  await expect(findText(page, "This message was deleted")).toBeVisible();
});

test("a photo, a document and a voice message reach the other phone", async ({ page, browser }) => {
  const benPage = await openBothDevices(page, browser, await createDirectChat());
  for (const [source, file] of [
    ["Photos and videos", { name: "shelf.png", mimeType: "image/png", buffer: PIXEL_PNG }],
    [
      "Document",
      { name: "prices.csv", mimeType: "text/csv", buffer: Buffer.from("Name,Price\nMilk,1\n") }
    ]
  ]) {
    await findButton(page, "Attach").click();
    const chooser = page.waitForEvent("filechooser");
    await findButton(page, source).click();
    await (await chooser).setFiles(file);
    await expect(findButton(page, `Remove ${file.name}`)).toBeVisible();
  }
  await writeMessage(page, "This week");
  await findButton(page, "Record a voice message").click();
  await expect(page.getByRole("timer")).not.toHaveText("0:00");
  await findButton(page, "Send").click();

  await expect(findButton(benPage, "View photo 1")).toBeVisible();
  await expect(findButton(benPage, /prices\.csv/)).toBeVisible();
  await expect(findButton(benPage, "Play voice message")).toBeVisible();
});

test("a new group reaches its member, who loses it when removed", async ({ page, browser }) => {
  const [ada, ben] = [
    await createTestUser(),
    await createTestUser(`Ben ${randomUUID().slice(0, 8)}`)
  ];
  const benPage = await openSecondDevice(browser);
  await Promise.all([openAppAs(page, ada, "/chats/new"), openAppAs(benPage, ben, "/chats")]);

  await findButton(page, "New group").click();
  await page.getByRole("searchbox").fill(ben.name);
  await page.getByRole("checkbox", { name: ben.name }).click();
  await findButton(page, "Next").click();
  await findField(page, "Group name").fill("Bakers");
  await findButton(page, "Create group").click();
  await writeMessage(page, "Welcome");
  await findButton(benPage, /Bakers.*Ada: Welcome/).click();
  await expect(findText(benPage, "Welcome")).toBeVisible();

  await findButton(page, "Chat info: Bakers").click();
  await findButton(page, ben.name).click();
  await findButton(page, "Remove from group").click();
  await expect(findText(page, `Remove ${ben.name}?`)).toBeVisible();
  await findButton(page, "Remove from group").click();

  await expect(findText(benPage, "Not found")).toBeVisible();
});

test("scrolling up loads the history back to its first message", async ({ page }) => {
  const { ada, conversationId, path } = await createDirectChat();
  await sendTexts(ada, conversationId, listNotes(130));
  await openAppAs(page, ada, path);
  await expect(findText(page, "Note 130.")).toBeInViewport();

  await page.mouse.move(100, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(findText(page, "Note 1.")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test("a search result opens the conversation at that message", async ({ page }) => {
  const { ada, conversationId } = await createDirectChat();
  await sendTexts(ada, conversationId, listNotes(130));
  await openAppAs(page, ada, "/chats");

  await page.getByRole("searchbox").fill("Note 40.");
  await findButton(page, /Search messages for/).click();
  await findButton(page, /Ada: Note 40\./).click();
  await expect(findText(page, "Note 40.")).toBeInViewport();

  await findButton(page, "Go to the latest message").click();
  await expect(findText(page, "Note 130.")).toBeInViewport();
});

test("a conversation opens at the first of many unread messages", async ({ page }) => {
  const { ada, ben, conversationId, path } = await createDirectChat();
  await sendTexts(ben, conversationId, listNotes(40));
  await openAppAs(page, ada, path);
  await expect(findText(page, "Unread messages")).toBeInViewport();
});
