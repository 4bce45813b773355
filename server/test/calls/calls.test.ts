import { createHmac } from "node:crypto";
import { describe, expect, it } from "vitest";
import { checkLiveCalls } from "../../src/modules/calls/call_jobs";
import { createIceServers } from "../../src/modules/calls/ice_servers";
import { createTestBusiness } from "../support/businesses";
import {
  createActiveCall,
  createCallablePair,
  createRingingCall,
  listCalls,
  requestCall
} from "../support/calls";
import { createDirectChat, getConversation, openConversation, sendText } from "../support/chat";
import { connectSocket } from "../support/sockets";
import { clock, context, runPendingJobs } from "../support/test_server";
import { createTestUser, signInUser } from "../support/users";

const OFFER = { kind: "offer", attempt: 1, sdp: "v=0" };

describe("ringing", () => {
  it("rings every device of the callee", async () => {
    const { ben, adaSocket, benSocket, conversationId } = await createCallablePair();
    const tabletSocket = await connectSocket(await signInUser(ben.email));
    await requestCall(adaSocket, conversationId);
    for (const socket of [benSocket, tabletSocket])
      expect(await socket.waitForEvent("call.ring")).toMatchObject({
        isRinging: true,
        participants: [{ name: "Ada" }]
      });
  });

  it("refuses a stranger whom the callee has not written to", async () => {
    const { ada, conversationId } = await createDirectChat();
    await sendText(ada, conversationId);
    expect((await requestCall(await connectSocket(ada), conversationId)).problem.code).toBe(
      "CALL_NOT_ALLOWED"
    );
  });

  it("refuses a user outside the conversation", async () => {
    const { conversationId } = await createCallablePair();
    expect(
      (await requestCall(await connectSocket(await createTestUser()), conversationId)).problem.code
    ).toBe("NOT_FOUND");
  });

  it("connects two users who call each other at once", async () => {
    const { ada, adaSocket, benSocket, conversationId } = await createCallablePair();
    await sendText(ada, conversationId);
    await Promise.all([
      requestCall(adaSocket, conversationId),
      requestCall(benSocket, conversationId)
    ]);
    expect(await listCalls(ada)).toMatchObject([{ state: "active" }]);
  });

  it("ends as busy when the callee is in another call", async () => {
    const { ben } = await createActiveCall();
    const cat = await createTestUser("Cat");
    const conversationId = await openConversation(ben, { userId: cat.userId });
    await sendText(ben, conversationId);
    expect((await requestCall(await connectSocket(cat), conversationId)).payload).toMatchObject({
      state: "missed",
      endReason: "busy"
    });
  });

  it("refuses a second call from a user who is in one", async () => {
    const { ada, adaSocket } = await createActiveCall();
    const cat = await createTestUser("Cat");
    const conversationId = await openConversation(cat, { userId: ada.userId });
    await sendText(cat, conversationId);
    expect((await requestCall(adaSocket, conversationId)).problem.code).toBe("ALREADY_IN_CALL");
  });

  it("lists a ringing call for a device that connects late", async () => {
    const { ben, callId } = await createRingingCall();
    expect((await ben.client.get("/calls/current")).body).toMatchObject([
      { id: callId, isRinging: true }
    ]);
  });

  it("rings the members who answer for a business that has replied", async () => {
    const business = await createTestBusiness();
    const customer = await createTestUser();
    const conversationId = await openConversation(customer, { businessId: business.id });
    await sendText(business.owner, conversationId);
    const ownerSocket = await connectSocket(business.owner);
    await requestCall(await connectSocket(customer), conversationId);
    expect(await ownerSocket.waitForEvent("call.ring")).toMatchObject({
      isRinging: true,
      businessName: expect.any(String)
    });
  });
});

describe("the ring timeout", () => {
  it("is stored as a job 45 seconds after the start", async () => {
    await runPendingJobs();
    await createRingingCall();
    const { rows } = await context.pool.query(
      "SELECT run_at FROM graphile_worker.jobs WHERE task_identifier = 'stopRinging'"
    );
    expect(rows.map(row => new Date(row.run_at) - clock.getNow())).toEqual([45_000]);
  });

  it("marks an unanswered call as missed for both users", async () => {
    const { adaSocket, benSocket } = await createRingingCall();
    await runPendingJobs();
    for (const socket of [adaSocket, benSocket])
      expect(await socket.waitForEvent("call.end")).toMatchObject({
        state: "missed",
        endReason: "unanswered"
      });
  });

  it("counts the missed call as an unread message", async () => {
    const { ben, conversationId } = await createRingingCall();
    await runPendingJobs();
    expect(await getConversation(ben, conversationId)).toMatchObject({
      unreadCount: 1,
      lastMessage: { card: { kind: "call", parameters: { state: "missed" } } }
    });
  });

  it("is also applied by the minutely check, should its job be lost", async () => {
    const { ada } = await createRingingCall();
    clock.advanceMinutes(1);
    await checkLiveCalls(context);
    expect(await listCalls(ada)).toMatchObject([{ state: "missed" }]);
  });

  it("leaves an answered call running", async () => {
    const { ada } = await createActiveCall();
    await runPendingJobs();
    expect(await listCalls(ada)).toMatchObject([{ state: "active" }]);
  });

  it("refuses a late answer before the job has run", async () => {
    const { benSocket, callId } = await createRingingCall();
    clock.advanceMinutes(0.75);
    expect((await benSocket.request("call.answer", { callId })).problem.code).toBe("CALL_ENDED");
  });
});

describe("answering and ending", () => {
  it("stops the ringing on the callee's other device", async () => {
    const { ben, benSocket, callId } = await createRingingCall();
    const tabletSocket = await connectSocket(await signInUser(ben.email));
    await benSocket.request("call.answer", { callId });
    expect(await tabletSocket.waitForEvent("call.answer")).toMatchObject({
      isRinging: false,
      state: "active"
    });
  });

  it("lets only one of two devices answer", async () => {
    const { ben, benSocket, callId } = await createRingingCall();
    const tabletSocket = await connectSocket(await signInUser(ben.email));
    const results = await Promise.all(
      [benSocket, tabletSocket].map(socket => socket.request("call.answer", { callId }))
    );
    expect(results.flatMap(result => result.problem?.code ?? [])).toEqual(["ALREADY_IN_CALL"]);
  });

  it("ignores a decline from a device that did not answer", async () => {
    const { ben, callId } = await createActiveCall();
    await (await connectSocket(await signInUser(ben.email))).request("call.end", { callId });
    expect(await listCalls(ben)).toMatchObject([{ state: "active" }]);
  });

  it("tells the caller of a decline", async () => {
    const { adaSocket, benSocket, callId } = await createRingingCall();
    await benSocket.request("call.end", { callId });
    expect(await adaSocket.waitForEvent("call.end")).toMatchObject({
      state: "ended",
      endReason: "declined"
    });
  });

  it("lists a cancelled call among the callee's missed calls", async () => {
    const { ben, adaSocket, callId } = await createRingingCall();
    await adaSocket.request("call.end", { callId });
    expect(await listCalls(ben, { filter: "missed" })).toMatchObject([
      { id: callId, conversation: { title: "Ada" } }
    ]);
  });

  it("writes the duration into the conversation", async () => {
    const { ada, benSocket, callId, conversationId } = await createActiveCall();
    clock.advanceMinutes(2);
    await benSocket.request("call.end", { callId });
    expect((await getConversation(ada, conversationId)).lastMessage.card.parameters).toMatchObject({
      state: "ended",
      durationSeconds: "120"
    });
  });

  it("refuses an answer from a user outside the conversation", async () => {
    const { callId } = await createRingingCall();
    const socket = await connectSocket(await createTestUser());
    expect((await socket.request("call.answer", { callId })).problem.code).toBe("NOT_FOUND");
  });
});

describe("heartbeats", () => {
  it("ends a call after two unanswered heartbeats", async () => {
    const { ada } = await createActiveCall();
    for (let checkCount = 0; checkCount < 3; checkCount++) await checkLiveCalls(context);
    expect(await listCalls(ada)).toMatchObject([{ state: "ended" }]);
  });

  it("keeps a call whose devices answer", async () => {
    const { ada, adaSocket, benSocket, callId } = await createActiveCall();
    for (let checkCount = 0; checkCount < 3; checkCount++) {
      await checkLiveCalls(context);
      for (const socket of [adaSocket, benSocket])
        await socket.request("call.heartbeat", { callId });
    }
    expect(await listCalls(ada)).toMatchObject([{ state: "active" }]);
  });
});

describe("signalling", () => {
  it("reaches only the device that answered", async () => {
    const { ada, ben, adaSocket, benSocket, callId } = await createActiveCall();
    const tabletSocket = await connectSocket(await signInUser(ben.email));
    await adaSocket.request("call.signal", { callId, toUserId: ben.userId, signal: OFFER });
    expect(await benSocket.waitForEvent("call.signal")).toEqual({
      callId,
      fromUserId: ada.userId,
      signal: OFFER
    });
    expect(await tabletSocket.listEvents("call.signal")).toEqual([]);
  });

  it("refuses a sender who is not in the call", async () => {
    const { ada, benSocket, callId } = await createRingingCall();
    expect(
      (await benSocket.request("call.signal", { callId, toUserId: ada.userId, signal: OFFER }))
        .problem.code
    ).toBe("NOT_FOUND");
  });
});

describe("ICE servers", () => {
  it("has none by default", async () => {
    const { ada, callId } = await createActiveCall();
    expect((await ada.client.get(`/calls/${callId}/ice-servers`).expect(200)).body).toEqual([]);
  });

  it("returns 404 to a user who is not in the call", async () => {
    const { callId } = await createActiveCall();
    expect((await (await createTestUser()).client.get(`/calls/${callId}/ice-servers`)).status).toBe(
      404
    );
  });

  it("gives only TURN servers a credential, which expires in one hour", () => {
    const config = {
      ICE_SERVER_URLS: ["stun:ice.example.test", "turn:ice.example.test"],
      TURN_SECRET: "secret"
    };
    expect(createIceServers(config, "user", new Date(1_000_000))).toEqual([
      { urls: ["stun:ice.example.test"] },
      {
        urls: ["turn:ice.example.test"],
        username: "4600:user",
        credential: createHmac("sha1", "secret").update("4600:user").digest("base64")
      }
    ]);
  });
});
