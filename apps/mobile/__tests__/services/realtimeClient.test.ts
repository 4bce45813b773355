import { waitFor } from "@testing-library/react-native";
import { NO_ACK } from "../../dev/memoryChatServer";
import { createRealtimeClient } from "../../src/services/realtime/realtimeClient";
import { getReconnectDelayMs } from "../../src/services/realtime/reconnectDelay";
import { buildProblem, startFakeServer } from "../support/fakeServer";
import { openNodeSocket } from "../support/fakeSocket";

let stopClient;
afterEach(() => {
  stopClient?.();
  jest.useRealTimers();
});

async function startClient({ accessToken = "valid" } = {}) {
  const { url, chatServer } = await startFakeServer(
    {},
    { isTokenValid: token => token === "valid" }
  );
  const client = createRealtimeClient({
    openSocket: () => openNodeSocket(`${url.replace("http", "ws")}/ws`, accessToken),
    renewAccessToken: async () => (accessToken = "valid")
  });
  const onConnect = jest.fn();
  client.subscribeToConnect(onConnect);
  stopClient = client.start();
  await waitFor(() => expect(onConnect).toHaveBeenCalled());
  return { client, chatServer, onConnect };
}

it("renews the token after a refused handshake", async () => {
  const { client, chatServer } = await startClient({ accessToken: "expired" });
  await client.request("ping", null);
  expect(chatServer.frames).toMatchObject([{ accessToken: "valid" }]);
});

it("rejects a refused request with the server's problem", async () => {
  const { client, chatServer } = await startClient();
  chatServer.handlers.ping = () => buildProblem("NOT_FOUND");
  await expect(client.request("ping", null)).rejects.toMatchObject({
    problem: { code: "NOT_FOUND" }
  });
});

it("rejects a request in flight when the connection drops", async () => {
  const { client, chatServer } = await startClient();
  chatServer.handlers.ping = () => NO_ACK;
  const response = client.request("ping", null);
  chatServer.dropSockets();
  await expect(response).rejects.toMatchObject({ problem: { code: "NO_CONNECTION" } });
});

it("reconnects after the connection drops", async () => {
  const { chatServer, onConnect } = await startClient();
  chatServer.dropSockets();
  await waitFor(() => expect(onConnect).toHaveBeenCalledTimes(2));
});

it("replaces a socket that stays open but answers no heartbeat", async () => {
  jest.useFakeTimers();
  const openSocket = jest.fn(() => ({ send() {}, close: jest.fn() }));
  stopClient = createRealtimeClient({
    openSocket,
    renewAccessToken: async () => undefined
  }).start();
  const deadSocket = openSocket.mock.results[0].value;
  deadSocket.onopen();

  await jest.advanceTimersByTimeAsync(36_000);

  expect(deadSocket.close).toHaveBeenCalled();
  expect(openSocket).toHaveBeenCalledTimes(2);
});

it("doubles the reconnection delay up to 30 seconds", () => {
  const random = jest.spyOn(Math, "random").mockReturnValue(1);
  expect([0, 1, 2, 2000].map(getReconnectDelayMs)).toEqual([500, 1000, 2000, 30_000]);
  random.mockRestore();
});
