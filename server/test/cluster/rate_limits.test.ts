import { expect, it } from "vitest";
import { generateEmail } from "../support/users";
import { startCluster } from "./cluster";

const { first, second, runWithoutRedis } = await startCluster({
  SIGN_IN_REQUESTS_PER_IP_PER_HOUR: 2,
  TRUSTED_PROXY_COUNT: 1
});

async function requestCodes(instances, clientAddress) {
  const statuses = [];
  for (const instance of instances) {
    const request = instance
      .createClient()
      .post("/auth/codes")
      .set("X-Forwarded-For", clientAddress);
    statuses.push((await request.send({ email: generateEmail() })).status);
  }
  return statuses;
}

it("counts a client's requests to both instances together", async () => {
  expect(await requestCodes([first, second, first], "192.0.2.1")).toEqual([204, 204, 429]);
});

it("limits each instance's requests while Redis is down", async () => {
  const statuses = await runWithoutRedis(() => requestCodes([first, first, first], "192.0.2.2"));
  expect(statuses).toEqual([204, 204, 429]);
});
