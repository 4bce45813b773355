import { expect } from "@playwright/test";
import { callApi, createTestUser } from "./api";
import { findButton, findField, findText } from "./device";

export async function createDirectChat() {
  const [ada, ben] = [await createTestUser("Ada Lovelace"), await createTestUser("Ben Carter")];
  const { id } = await ada.request("POST", "/conversations", { userId: ben.id });
  return { ada, ben, conversationId: id, path: `/chats/${id}` };
}

export function sendTexts(user, conversationId, texts) {
  return callApi("POST", "/dev/messages", { userId: user.id, conversationId, texts });
}

export async function writeMessage(page, text) {
  await findField(page, "Message").fill(text);
  await findButton(page, "Send").click();
}

export function findMarks(page, status) {
  return page.getByRole("img", { name: status, exact: true });
}

export async function openMessageMenu(page, text) {
  await findText(page, text).first().hover();
  await page.mouse.down();
  await expect(page.getByRole("dialog", { name: "Message actions" })).toBeVisible();
  await page.mouse.up();
}

export async function chooseMessageAction(page, text, action) {
  await openMessageMenu(page, text);
  await findButton(page, action).click();
}
