import { randomUUID } from "node:crypto";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createFakePushService } from "../../dev/fakePushService";
import { createFakeStream } from "../support/fakeWebRtc";
import { buildPage, USER_ID } from "../support/fixtures";
import { pressButton, renderApp } from "../support/renderApp";

const CALLER = { userId: randomUUID(), name: "Ben Okri", avatarUrl: null, joinVersion: 1 };
const CALLEE = { userId: USER_ID, name: "Ada Lovelace", avatarUrl: null, joinVersion: 2 };
const RINGING_CALL = {
  id: randomUUID(),
  conversationId: randomUUID(),
  callerUserId: CALLER.userId,
  type: "video",
  isMeeting: false,
  state: "ringing",
  endReason: null,
  version: 1,
  startedAt: "2026-06-15T12:00:00.000Z",
  answeredAt: null,
  endedAt: null,
  groupTitle: null,
  businessName: null,
  isRinging: true,
  participants: [CALLER]
};
const ACTIVE_CALL = {
  ...RINGING_CALL,
  state: "active",
  version: 2,
  answeredAt: RINGING_CALL.startedAt,
  isRinging: false,
  participants: [CALLER, CALLEE]
};

function renderCalls(getCurrentCalls, serviceOverrides = {}) {
  return renderApp({
    path: "calls",
    serviceOverrides,
    handlers: {
      "GET /calls": buildPage([]),
      "GET /meetings": [],
      "GET /calls/current": getCurrentCalls,
      [`GET /calls/${RINGING_CALL.id}/ice-servers`]: []
    }
  });
}

async function renderIncomingCall() {
  const app = await renderCalls([RINGING_CALL]);
  app.chatServer.handlers["call.answer"] = () => ACTIVE_CALL;
  await screen.findByText("Incoming video call");
  return app;
}

function waitForFrame(chatServer, frame) {
  return waitFor(() => expect(chatServer.frames).toContainEqual(expect.objectContaining(frame)));
}

it("opens the incoming-call screen from a push", async () => {
  const pushService = createFakePushService({ generateId: randomUUID });
  const getCurrentCalls = jest.fn(() => []);
  await renderCalls(getCurrentCalls, { pushService });
  await waitFor(() => expect(getCurrentCalls).toHaveBeenCalled());
  getCurrentCalls.mockReturnValue([RINGING_CALL]);
  await act(async () => pushService.emitIncomingCall({ callId: RINGING_CALL.id }));
  expect(await screen.findByText("Incoming video call")).toBeOnTheScreen();
});

it("plays the ringtone until the call is declined", async () => {
  const { services } = await renderIncomingCall();
  await waitFor(() => expect([...services.callAudio.activeSounds]).toEqual(["ringtone"]));
  await pressButton("Decline");
  expect([...services.callAudio.activeSounds]).toEqual([]);
});

it("says that the call was answered on another device", async () => {
  const { chatServer } = await renderIncomingCall();
  chatServer.publish("call.answer", ACTIVE_CALL);
  expect(await screen.findByText("Answered on another device")).toBeOnTheScreen();
});

it("answers with voice only after the camera is denied", async () => {
  const { services, chatServer } = await renderIncomingCall();
  services.webRtc.getUserMedia.mockResolvedValueOnce(createFakeStream({ hasVideo: false }));
  await pressButton("Accept");
  await pressButton("Continue with voice only");
  await waitForFrame(chatServer, { type: "call.answer" });
  expect(services.webRtc.getUserMedia).toHaveBeenLastCalledWith({ audio: true, video: false });
});

it("offers the settings after the microphone is denied", async () => {
  const { services } = await renderIncomingCall();
  services.webRtc.getUserMedia.mockResolvedValueOnce(createFakeStream({ hasAudio: false }));
  await pressButton("Accept");
  expect(await screen.findByText("Tradehall can't use your microphone")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

it("disables the microphone's track on mute", async () => {
  const { services } = await renderIncomingCall();
  const stream = createFakeStream();
  services.webRtc.getUserMedia.mockResolvedValueOnce(stream);
  await pressButton("Accept");
  await pressButton("Mute");
  expect(stream.getAudioTracks()[0].enabled).toBe(false);
});

it("releases the camera and the connection when the other side hangs up", async () => {
  const { services, chatServer } = await renderIncomingCall();
  await pressButton("Accept");
  await waitForFrame(chatServer, { type: "call.signal" });
  chatServer.publish("call.end", {
    ...ACTIVE_CALL,
    version: 3,
    state: "ended",
    endReason: "completed",
    participants: []
  });
  await screen.findByText("Call ended");
  expect(services.webRtc.releaseStream).toHaveBeenCalled();
  expect(services.webRtc.connections[0].close).toHaveBeenCalled();
});

it("leaves a call that a restart left open", async () => {
  const { chatServer } = await renderCalls([ACTIVE_CALL]);
  await waitForFrame(chatServer, { type: "call.end", payload: { callId: ACTIVE_CALL.id } });
});
