import { createTestUser } from "../../support/api";
import { pressButtons } from "../../support/buttons";
import { createDirectChat, openMessageMenu, sendTexts, writeMessage } from "../../support/chat";
import { disconnectDevice, findButton, findField, openAppAs } from "../../support/device";

const inChats = { login: "Owner", path: "/chats" };

/** Opens the chat with `title`, and then presses each of the named buttons. */
function openChat(title, ...buttonNames) {
  return pressButtons(new RegExp(`^${title}`), ...buttonNames);
}
const openTeamChat = (...buttonNames) => openChat("High Street team", ...buttonNames);

async function openTeamMessageMenu(page) {
  await openTeamChat()(page);
  await openMessageMenu(page, /^Who can open on Saturday/);
}

/** The capture has already opened the app signed out, which the session must replace. */
async function reopenAppAs(page, user, path) {
  await page.waitForFunction(() => document.title === "SignIn");
  await page.evaluate(() => localStorage.removeItem("device:installationId"));
  await openAppAs(page, user, path);
}

async function chooseMembers(page) {
  for (const name of ["Ellen Marsh", "Sam Whitlock"])
    await page.getByRole("checkbox", { name }).click();
}

export const captures = [
  { name: "chat-list", route: "Chats", ...inChats },
  {
    name: "chat-list-empty",
    route: "Chats",
    prepare: async page => reopenAppAs(page, await createTestUser(), "/chats")
  },
  { name: "chat-archived", route: "ArchivedChats", login: "Owner", path: "/chats/archived" },
  {
    name: "chat-business",
    isMain: true,
    route: "Conversation",
    ...inChats,
    prepare: openChat("Valley Dairy")
  },
  { name: "chat-group", route: "Conversation", ...inChats, prepare: openTeamChat() },
  { name: "chat-message-menu", route: "Conversation", ...inChats, prepare: openTeamMessageMenu },
  {
    name: "chat-forward",
    route: "Conversation",
    ...inChats,
    async prepare(page) {
      await openTeamMessageMenu(page);
      await findButton(page, "Forward").click();
    }
  },
  {
    name: "chat-mention",
    route: "Conversation",
    ...inChats,
    async prepare(page) {
      await openTeamMessageMenu(page);
      await findButton(page, "Reply").click();
      await findField(page, "Message").fill(
        "Please leave the spare keys under the counter for @no"
      );
    }
  },
  { name: "chat-attach", route: "Conversation", ...inChats, prepare: openTeamChat("Attach") },
  {
    name: "chat-offline",
    route: "Conversation",
    async prepare(page) {
      const { ada, ben, conversationId, path } = await createDirectChat();
      await sendTexts(ben, conversationId, ["The menu is at https://harbour.example/menu."]);
      await reopenAppAs(page, ada, path);
      await findField(page, "Message").waitFor();
      await disconnectDevice(page);
      await writeMessage(page, "Thanks, I'm in the cellar. I'll look in a minute.");
    }
  },
  { name: "chat-info", route: "ConversationInfo", ...inChats, prepare: openTeamChat(/^Chat info/) },
  {
    name: "chat-info-person",
    route: "ConversationInfo",
    ...inChats,
    prepare: openChat("Priya Raman (?!·)", /^Chat info/)
  },
  {
    name: "chat-edit-group",
    route: "EditGroup",
    ...inChats,
    prepare: openTeamChat(/^Chat info/, "Edit group")
  },
  {
    name: "chat-add-members",
    route: "AddGroupMembers",
    ...inChats,
    prepare: openTeamChat(/^Chat info/, "Add members")
  },
  {
    name: "chat-files",
    route: "SharedFiles",
    ...inChats,
    prepare: openTeamChat(/^Chat info/, "Media and documents")
  },
  {
    name: "chat-search",
    route: "MessageSearch",
    login: "Owner",
    path: "/chats/search?search=bread"
  },
  { name: "chat-new", route: "NewChat", login: "Owner", path: "/chats/new" },
  {
    name: "chat-new-group",
    route: "NewGroup",
    login: "Owner",
    path: "/chats/new/group",
    prepare: chooseMembers
  },
  {
    name: "chat-new-group-details",
    route: "NewGroupDetails",
    login: "Owner",
    path: "/chats/new/group",
    async prepare(page) {
      await chooseMembers(page);
      await findButton(page, "Next").click();
    }
  }
];
