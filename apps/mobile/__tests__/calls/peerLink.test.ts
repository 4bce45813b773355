import { createPeerLink } from "../../src/features/calls/peerLink";
import { createFakeStream, createFakeWebRtc } from "../support/fakeWebRtc";

const CANDIDATE = {
  kind: "candidate",
  attempt: 1,
  candidate: "candidate:1",
  sdpMid: "0",
  sdpMLineIndex: 0
};

async function createLink(isOfferer) {
  const webRtc = createFakeWebRtc();
  const signals = [];
  const link = createPeerLink({
    webRtc,
    isOfferer,
    localStream: createFakeStream(),
    receivesVideo: true,
    loadIceServers: async () => [],
    sendSignal: signal => signals.push(signal),
    onChange: () => undefined
  });
  await jest.advanceTimersByTimeAsync(0);
  return {
    link,
    connections: webRtc.connections,
    listOfferAttempts: () =>
      signals.filter(signal => signal.kind === "offer").map(signal => signal.attempt)
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("adds a candidate only after the offer that preceded it", async () => {
  const { link, connections } = await createLink(false);
  link.receiveSignal({ kind: "offer", attempt: 1, sdp: "offer-sdp" });
  link.receiveSignal(CANDIDATE);
  await jest.advanceTimersByTimeAsync(0);
  await expect(connections[0].addIceCandidate.mock.results[0].value).resolves.toBeUndefined();
});

it("offers again when the first offer gets no answer", async () => {
  const { listOfferAttempts } = await createLink(true);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(listOfferAttempts()).toEqual([1, 2]);
});

it("replaces a connection that stays down after a network change", async () => {
  const { connections, listOfferAttempts } = await createLink(true);
  connections[0].setConnectionState("connected");
  connections[0].setConnectionState("disconnected");
  await jest.advanceTimersByTimeAsync(2000);
  expect(connections[0].close).toHaveBeenCalled();
  expect(listOfferAttempts()).toEqual([1, 2]);
});

it("keeps a connection that recovers by itself", async () => {
  const { connections, listOfferAttempts } = await createLink(true);
  connections[0].setConnectionState("disconnected");
  connections[0].setConnectionState("connected");
  await jest.advanceTimersByTimeAsync(60_000);
  expect(listOfferAttempts()).toEqual([1]);
});

it("ignores a candidate of an earlier attempt", async () => {
  const { link, connections } = await createLink(true);
  await jest.advanceTimersByTimeAsync(10_000);
  link.receiveSignal(CANDIDATE);
  await jest.advanceTimersByTimeAsync(0);
  expect(connections[1].addIceCandidate).not.toHaveBeenCalled();
});
