import { screen, waitFor } from "@testing-library/react-native";
import { MAX_MESSAGE_LENGTH } from "@tradehall/shared";
import { createFakePushService } from "../../dev/fakePushService";
import { NO_ACK } from "../../dev/memoryChatServer";
import { buildProblem } from "../support/fakeServer";
import { buildPage } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";
import {
  addBenMessage,
  BEN_ID,
  buildConversation,
  CONVERSATION_ID,
  CONVERSATION_PATH,
  listFrames,
  renderConversation,
  waitUntilConnected
} from "./chatFixtures";

async function writeMessage(text) {
  await typeText("Message", text);
  await pressButton("Send");
}

describe("the chats list", () => {
  it("shows the empty state without chats", async () => {
    await renderApp({ path: "chats" });
    expect(await screen.findByText("No chats yet")).toBeOnTheScreen();
  });

  it("shows who is typing in a group", async () => {
    const handlers = { "GET /conversations": buildPage([buildConversation({ kind: "group" })]) };
    const { chatServer } = await renderApp({ path: "chats", handlers });
    // The indicator expires, so the row must be there before it starts.
    await screen.findByText("Ben Carter");
    await waitUntilConnected(chatServer);

    chatServer.publish("conversation.typing", {
      conversationId: CONVERSATION_ID,
      userId: BEN_ID,
      name: "Ben Carter"
    });

    expect(await screen.findByText("Ben is typing…")).toBeOnTheScreen();
  });

  it("clears the unread count when another device reads the chat", async () => {
    const handlers = { "GET /conversations": buildPage([buildConversation({ unreadCount: 4 })]) };
    const { chatServer, server } = await renderApp({ path: "chats", handlers });
    await screen.findByLabelText("4 unread messages");
    await waitUntilConnected(chatServer);

    server.handlers["GET /conversations"] = buildPage([buildConversation()]);
    chatServer.publish("message.status", {
      conversationId: CONVERSATION_ID,
      deliveredNumber: 4,
      readNumber: 4
    });

    await waitFor(() => expect(screen.queryByLabelText("4 unread messages")).toBeNull());
  });

  it("shows a draft after a restart", async () => {
    const { restartApp } = await renderConversation({
      handlers: { "GET /conversations": buildPage([buildConversation()]) }
    });
    await typeText("Message", "Half a thought");

    restartApp("chats");

    expect(await screen.findByText("Draft: Half a thought")).toBeOnTheScreen();
  });
});

describe("a conversation", () => {
  it("opens from a message's push notification", async () => {
    const pushService = createFakePushService({ generateId: () => "phone" });
    const timeline = { conversation: buildConversation(), messages: [], sequence: 0 };
    const handlers = { [`GET ${CONVERSATION_PATH}/messages`]: timeline };
    const { chatServer } = await renderApp({ handlers, serviceOverrides: { pushService } });
    await waitUntilConnected(chatServer);

    pushService.emitMessage({ conversationId: CONVERSATION_ID });

    expect(await screen.findByLabelText("Chat info: Ben Carter")).toBeOnTheScreen();
  });

  it("marks an arriving message as read", async () => {
    const { chatServer } = await renderConversation();
    addBenMessage(chatServer, "Hello");
    await waitFor(() =>
      expect(listFrames(chatServer, "message.status")).toContainEqual({
        conversationId: CONVERSATION_ID,
        status: "read",
        number: 1
      })
    );
  });

  it("catches up on an edit that it missed while disconnected", async () => {
    const { chatServer } = await renderConversation();
    const message = addBenMessage(chatServer, "Ten loaves");
    await screen.findByText("Ten loaves");

    chatServer.dropSockets();
    Object.assign(message, { text: "Twelve loaves", sequence: 2 });

    expect(await screen.findByText("Twelve loaves")).toBeOnTheScreen();
  });

  it("resends a message with its id when the acknowledgement is lost, before the next message", async () => {
    const { chatServer } = await renderConversation();
    const acceptMessage = chatServer.handlers["message.send"];
    chatServer.handlers["message.send"] = () => NO_ACK;
    await writeMessage("first");
    await writeMessage("second");
    await waitFor(() => expect(listFrames(chatServer, "message.send")).toHaveLength(1));

    chatServer.handlers["message.send"] = acceptMessage;
    chatServer.dropSockets();

    await waitFor(() =>
      expect(chatServer.messages.map(message => message.text)).toEqual(["first", "second"])
    );
    expect(chatServer.messages[0].id).toBe(listFrames(chatServer, "message.send")[0].id);
  });

  it("keeps a refused message, with the reason", async () => {
    const { chatServer } = await renderConversation();
    chatServer.handlers["message.send"] = () => buildProblem("CONVERSATION_CLOSED");

    await writeMessage("Are you there?");

    expect(
      await screen.findByText("Not sent. This account or business has closed.")
    ).toBeOnTheScreen();
    expect(screen.getByText("Are you there?")).toBeOnTheScreen();
  });

  it("keeps text over the limit in the field, and does not offer to send it", async () => {
    await renderConversation();
    await typeText("Message", "a".repeat(MAX_MESSAGE_LENGTH + 1));
    expect(
      screen.getByText("A message can have 4000 characters. This one has 4001.")
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("sends the id of a member chosen after @", async () => {
    const { chatServer } = await renderConversation({
      conversation: { kind: "group", title: "Team" }
    });
    await typeText("Message", "Ask @car");

    await pressButton("Ben Carter");
    await pressButton("Send");

    await waitFor(() =>
      expect(listFrames(chatServer, "message.send")).toMatchObject([
        { text: "Ask @Ben Carter", mentionedUserIds: [BEN_ID] }
      ])
    );
  });

  it("copies a message's text", async () => {
    const { chatServer, services } = await renderConversation();
    addBenMessage(chatServer, "Gate code 4471");

    await pressButton(/Message actions/);
    await pressButton("Copy");

    expect(services.clipboard.copyText).toHaveBeenCalledWith("Gate code 4471");
  });

  it("forwards a message to the chosen chat", async () => {
    const target = buildConversation({ id: BEN_ID, title: "Bakers" });
    const { chatServer } = await renderConversation({
      handlers: { "GET /conversations": buildPage([target]) }
    });
    const { id } = addBenMessage(chatServer, "Flour is in");

    for (const name of [/Message actions/, "Forward", "Bakers"]) await pressButton(name);

    await waitFor(() =>
      expect(listFrames(chatServer, "message.send")).toMatchObject([
        { conversationId: target.id, forwardedMessageId: id }
      ])
    );
  });

  it("keeps the edited text when saving fails", async () => {
    const { chatServer, server } = await renderConversation();
    await writeMessage("Ten loaves");
    await screen.findByLabelText("Sent");
    server.handlers[`PUT /messages/${chatServer.messages[0].id}`] = buildProblem("INTERNAL_ERROR");
    for (const name of [/Message actions/, "Edit"]) await pressButton(name);

    await typeText("Message", "Twelve loaves");
    await pressButton("Save message");

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Twelve loaves");
  });

  it("shows Not found to a member who is removed", async () => {
    const { chatServer, server } = await renderConversation();
    addBenMessage(chatServer, "Hello");
    await screen.findByText("Hello");

    server.handlers[`GET ${CONVERSATION_PATH}/changes`] = buildProblem("NOT_FOUND");
    server.handlers[`GET ${CONVERSATION_PATH}/messages`] = buildProblem("NOT_FOUND");
    chatServer.publish("conversation.changed", { conversationId: CONVERSATION_ID });

    expect(await screen.findByText("Not found")).toBeOnTheScreen();
  });
});
