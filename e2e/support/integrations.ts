import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { createTestBusiness } from "./api";

export async function createIntegratedBusiness() {
  const business = await createTestBusiness();
  await business.owner.request("PUT", `${business.path}/modules/integrations`, { isActive: true });
  return business;
}

/** Starts a webhook receiver on loopback. It answers 401 to a request for which `verifyRequest` throws. */
export async function startReceiver(verifyRequest = (_body, _headers) => undefined) {
  const server = createServer(async (request, response) => {
    const body = await text(request);
    try {
      verifyRequest(body, request.headers);
      response.writeHead(204).end();
    } catch {
      response.writeHead(401).end();
    }
  });
  await once(server.unref().listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${server.address().port}/hooks/tradehall`;
}
