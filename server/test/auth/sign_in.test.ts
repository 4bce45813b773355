import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  clock,
  context,
  createClient,
  createClientWith,
  mailbox,
  runPendingJobs
} from "../support/test_server";
import { createTestUser, generateEmail } from "../support/users";

async function requestCode(email) {
  await createClient().post("/auth/codes").send({ email }).expect(204);
  await runPendingJobs();
  return mailbox.listMail(email.toLowerCase())[0].text.match(/\d{8}/)[0];
}

function submitCode(email, code, installationId = randomUUID()) {
  return createClient()
    .post("/auth/signin")
    .send({ email, code, installationId, deviceName: "Phone" });
}

function submitWrongCodes(email, code, attemptCount) {
  const wrongCode = code === "00000000" ? "00000001" : "00000000";
  return Promise.all(Array.from({ length: attemptCount }, () => submitCode(email, wrongCode)));
}

describe("POST /auth/signin", () => {
  it("creates a user without a name on first sign-in", async () => {
    const email = generateEmail();
    const { body } = await submitCode(email, await requestCode(email)).expect(200);
    const response = await createClient(body.tokens.accessToken).get("/me");
    expect(response.body).toMatchObject({ email, name: "" });
  });

  it("signs in to the existing user whatever the case of the address", async () => {
    const user = await createTestUser();
    const email = user.email.toUpperCase();
    const { body } = await submitCode(email, await requestCode(email));
    expect(body.user.id).toBe(user.userId);
  });

  it("returns the same deviceSuffix when a user signs in again on one installation", async () => {
    const [email, installationId] = [generateEmail(), randomUUID()];
    const first = await submitCode(email, await requestCode(email), installationId).expect(200);
    const second = await submitCode(email, await requestCode(email), installationId);
    expect(second.body.deviceSuffix).toBe(first.body.deviceSuffix);
  });

  it("returns 422 SIGN_IN_CODE_INVALID for a wrong code", async () => {
    const email = generateEmail();
    const [response] = await submitWrongCodes(email, await requestCode(email), 1);
    expect(response.body).toMatchObject({
      status: 422,
      code: "SIGN_IN_CODE_INVALID",
      field: "code"
    });
  });

  it("accepts a code once when it is submitted twice concurrently", async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    const responses = await Promise.all([submitCode(email, code), submitCode(email, code)]);
    expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
  });

  it("refuses a code after 10 minutes", async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    clock.advanceMinutes(10);
    expect((await submitCode(email, code)).status).toBe(422);
  });

  it("refuses a code once the next one is requested", async () => {
    const email = generateEmail();
    const firstCode = await requestCode(email);
    await requestCode(email);
    expect((await submitCode(email, firstCode)).status).toBe(422);
  });

  it("refuses the correct code after 5 concurrent failures", async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await submitWrongCodes(email, code, 5);
    expect((await submitCode(email, code)).status).toBe(422);
  });

  it("returns 429 SIGN_IN_LOCKED for a new code after 20 failures in a day", async () => {
    const email = generateEmail();
    await submitWrongCodes(email, await requestCode(email), 20);
    const response = await submitCode(email, await requestCode(email));
    expect(response.body).toMatchObject({ status: 429, code: "SIGN_IN_LOCKED" });
  });
});

describe("POST /auth/codes", () => {
  it("stores only a hash of the code", async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    const { rows } = await context.pool.query("SELECT * FROM sign_in_codes WHERE email = $1", [
      email
    ]);
    expect(JSON.stringify(rows[0])).not.toContain(code);
  });

  it("returns 429 past the limit for one address", async () => {
    const client = createClientWith({
      config: { ...context.config, SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: 1 }
    });
    const email = generateEmail();
    await client.post("/auth/codes").send({ email }).expect(204);
    expect((await client.post("/auth/codes").send({ email })).status).toBe(429);
  });

  it("returns 429 past the limit for one IP address", async () => {
    const client = createClientWith({
      config: { ...context.config, SIGN_IN_REQUESTS_PER_IP_PER_HOUR: 1 }
    });
    await client.post("/auth/codes").send({ email: generateEmail() }).expect(204);
    expect((await client.post("/auth/codes").send({ email: generateEmail() })).status).toBe(429);
  });
});
