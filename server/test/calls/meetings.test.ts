import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { checkLiveCalls } from "../../src/modules/calls/call_jobs";
import { listCalls, requestCall } from "../support/calls";
import { createGroupChat, getConversation } from "../support/chat";
import { connectSocket } from "../support/sockets";
import { context, runPendingJobs } from "../support/test_server";
import { createTestUser } from "../support/users";

async function createRunningMeeting() {
  const group = await createGroupChat();
  const [adaSocket, benSocket] = [await connectSocket(group.ada), await connectSocket(group.ben)];
  const callId = (await requestCall(adaSocket, group.conversationId)).payload.id;
  await benSocket.request("call.answer", { callId });
  return { ...group, adaSocket, benSocket, callId };
}

async function getRunningMeeting(user, conversationId) {
  return (await user.client.get(`/conversations/${conversationId}/running-meeting`).expect(200))
    .body.call;
}

function scheduleMeeting(user, conversationId, overrides = {}) {
  return user.client.post(`/conversations/${conversationId}/meetings`).send({
    id: randomUUID(),
    title: "Stocktake",
    startsAt: "2026-06-15T15:00:00.000Z",
    durationMinutes: 30,
    ...overrides
  });
}

async function listReminders(user) {
  const { body } = await user.client.get("/me/notifications").expect(200);
  return body.items.filter(notification => notification.kind === "meetingReminder");
}

describe("a running meeting", () => {
  it("can be joined after the ring timeout", async () => {
    const { cat, callId } = await createRunningMeeting();
    await runPendingJobs();
    const { payload } = await (await connectSocket(cat)).request("call.answer", { callId });
    expect(payload.participants.map(participant => participant.name)).toEqual([
      "Ada",
      "Ben",
      "Cat"
    ]);
  });

  it("does not ring a group member who is a stranger to the caller", async () => {
    const { benSocket } = await createRunningMeeting();
    expect(await benSocket.listEvents("call.ring")).toEqual([]);
  });

  it("continues when its first participant leaves", async () => {
    const { cat, adaSocket, callId, conversationId } = await createRunningMeeting();
    await adaSocket.request("call.end", { callId });
    expect(await getRunningMeeting(cat, conversationId)).toMatchObject({
      participants: [{ name: "Ben" }]
    });
  });

  it("ends when its last participant leaves", async () => {
    const { ada, adaSocket, benSocket, callId } = await createRunningMeeting();
    for (const socket of [adaSocket, benSocket]) await socket.request("call.end", { callId });
    expect(await listCalls(ada)).toMatchObject([{ state: "ended", endReason: "completed" }]);
  });

  it("refuses a seventh participant", async () => {
    const [admin, ...others] = await Promise.all(Array.from({ length: 7 }, () => createTestUser()));
    const group = {
      id: randomUUID(),
      title: "Everyone",
      pictureMediaId: null,
      userIds: others.map(user => user.userId)
    };
    await admin.client.post("/conversations/groups").send(group).expect(200);
    const sockets = await Promise.all([admin, ...others].map(user => connectSocket(user)));
    const results = await Promise.all(sockets.map(socket => requestCall(socket, group.id)));
    expect(results.flatMap(result => result.problem?.code ?? [])).toEqual(["CALL_FULL"]);
  });

  it("drops a participant who was removed from the group", async () => {
    const { ada, ben, conversationId } = await createRunningMeeting();
    await ada.client.delete(`/conversations/${conversationId}/members/${ben.userId}`);
    await checkLiveCalls(context);
    expect(await getRunningMeeting(ada, conversationId)).toMatchObject({
      participants: [{ name: "Ada" }]
    });
  });

  it("returns 404 to a user outside the conversation", async () => {
    const { conversationId } = await createRunningMeeting();
    expect(
      (
        await (
          await createTestUser()
        ).client.get(`/conversations/${conversationId}/running-meeting`)
      ).status
    ).toBe(404);
  });
});

describe("a scheduled meeting", () => {
  it("appears in the conversation as a card", async () => {
    const { ada, ben, conversationId } = await createGroupChat();
    const { body } = await scheduleMeeting(ada, conversationId).expect(200);
    expect((await getConversation(ben, conversationId)).lastMessage.card).toMatchObject({
      kind: "meeting",
      id: body.id
    });
  });

  it("is listed once after a repeated request", async () => {
    const { ada, ben, conversationId } = await createGroupChat();
    const id = randomUUID();
    await scheduleMeeting(ada, conversationId, { id }).expect(200);
    await scheduleMeeting(ada, conversationId, { id }).expect(200);
    expect((await ben.client.get("/meetings")).body).toMatchObject([
      { id, endsAt: "2026-06-15T15:30:00.000Z" }
    ]);
  });

  it("returns 422 for a start in the past", async () => {
    const { ada, conversationId } = await createGroupChat();
    expect(
      (await scheduleMeeting(ada, conversationId, { startsAt: "2026-06-15T11:00:00.000Z" })).body
        .code
    ).toBe("MEETING_IN_PAST");
  });

  it("reminds each member", async () => {
    const { ada, ben, conversationId } = await createGroupChat();
    await scheduleMeeting(ada, conversationId).expect(200);
    await runPendingJobs();
    for (const user of [ada, ben])
      expect(await listReminders(user)).toMatchObject([{ parameters: { title: "Stocktake" } }]);
  });

  it("sends no reminder once it is cancelled", async () => {
    const { ada, ben, conversationId } = await createGroupChat();
    const { body } = await scheduleMeeting(ada, conversationId).expect(200);
    await ada.client.post(`/meetings/${body.id}/cancel`).expect(200);
    await runPendingJobs();
    expect(await listReminders(ben)).toEqual([]);
  });

  it("returns 403 when another member cancels it", async () => {
    const { ada, ben, conversationId } = await createGroupChat();
    const { body } = await scheduleMeeting(ada, conversationId).expect(200);
    expect((await ben.client.post(`/meetings/${body.id}/cancel`)).status).toBe(403);
  });

  it("returns 404 to a user outside the conversation", async () => {
    const { ada, conversationId } = await createGroupChat();
    const { body } = await scheduleMeeting(ada, conversationId).expect(200);
    expect((await (await createTestUser()).client.get(`/meetings/${body.id}`)).status).toBe(404);
  });
});
