import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { HTTP_STATUS_BY_ERROR_CODE } from "@tradehall/shared";
import { attachMemoryChatServer } from "../../dev/memoryChatServer";
import { USER_ID } from "./fixtures";

const runningServers = [];

afterEach(() => {
  for (const { server, chatServer } of runningServers.splice(0)) {
    chatServer.dropSockets();
    server.close().closeAllConnections();
  }
});

export function buildProblem(code, extras = {}) {
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], code, detail: code, ...extras };
}

/** A handler that returns this drops the connection without a response. */
export const NO_RESPONSE = Symbol("no response");

/**
 * Starts a loopback HTTP server. `handlers` maps "METHOD /path" to a response body, a problem, or
 * a function of the request that returns one. A test may change `handlers` while it runs.
 */
export async function startFakeServer(handlers, socketOptions = {}) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url, "http://127.0.0.1");
    const bodyText = await text(incoming);
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body:
        incoming.headers["content-type"] === "application/json" && bodyText
          ? JSON.parse(bodyText)
          : undefined,
      accessToken: incoming.headers.authorization?.replace("Bearer ", "")
    };
    requests.push(request);
    const handler = request.route in handlers ? handlers[request.route] : buildProblem("NOT_FOUND");
    const result = await (typeof handler === "function" ? handler(request) : handler);
    if (result === NO_RESPONSE) return response.destroy();
    response
      .writeHead(result?.detail ? result.status : 200, { "Content-Type": "application/json" })
      .end(JSON.stringify(result));
  });
  const chatServer = attachMemoryChatServer(server, { userId: USER_ID, ...socketOptions });
  runningServers.push({ server, chatServer });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    handlers,
    chatServer,
    url: `http://127.0.0.1:${server.address().port}`,
    getRequests: route => requests.filter(request => request.route === route)
  };
}
