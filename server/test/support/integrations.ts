import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";
import { createTestBusiness, setActiveModules } from "./businesses";
import { context } from "./test_server";

export async function createIntegratedBusiness(overrides = {}) {
  const business = await createTestBusiness(overrides);
  await setActiveModules(business, [...business.activeModules, "integrations"]);
  return { ...business, integrationsPath: `${business.path}/integrations` };
}

export async function getIntegrations(business) {
  return (await business.owner.client.get(business.integrationsPath).expect(200)).body;
}

/** Starts a receiver on loopback, which the server may reach until the end of the test. */
export async function startReceiver() {
  const receiver = {
    requests: [],
    connectionCount: 0,
    responseStatus: 204,
    responseHeaders: {},
    port: 0,
    url: ""
  };
  const server = createServer(async (request, response) => {
    if (request.method === "POST")
      receiver.requests.push({ headers: request.headers, body: await text(request) });
    response.writeHead(receiver.responseStatus, receiver.responseHeaders).end();
  });
  server.on("connection", () => receiver.connectionCount++);
  await once(server.listen(0, "127.0.0.1"), "listening");
  context.config.WEBHOOK_ALLOWED_ADDRESSES = ["127.0.0.1"];
  onTestFinished(() => void server.close());
  const { port } = server.address();
  return Object.assign(receiver, { port, url: `http://127.0.0.1:${port}/hook` });
}

export function postWebhook(business, url, topics = ["sale"], user = business.owner) {
  return user.client
    .post(`${business.integrationsPath}/webhooks`)
    .send({ id: randomUUID(), url, topics });
}

export async function createSubscribedBusiness(topics?) {
  const [business, receiver] = [await createIntegratedBusiness(), await startReceiver()];
  const { body: webhook } = await postWebhook(business, receiver.url, topics).expect(200);
  return {
    business,
    receiver,
    webhook,
    webhookPath: `${business.integrationsPath}/webhooks/${webhook.id}`
  };
}

export function listReceivedEvents(receiver) {
  return receiver.requests.map(request => JSON.parse(request.body));
}
