import { MAX_JSON_BODY_BYTES } from "@tradehall/shared";
import { pino } from "pino";
import { describe, expect, it } from "vitest";
import { context, createClient, createClientWith } from "../support/test_server";
import { createTestUser } from "../support/users";

const failingPool = { query: () => Promise.reject(new Error("connection refused")) };

function createLogRecorder() {
  const entries = [];
  return { entries, logger: pino({}, { write: line => entries.push(JSON.parse(line)) }) };
}

describe("errors", () => {
  it("returns application/problem+json for an unknown path", async () => {
    const response = await createClient().get("/unknown");
    expect([response.type, response.body.code]).toEqual(["application/problem+json", "NOT_FOUND"]);
  });

  it("returns 400 for malformed JSON", async () => {
    const response = await createClient().post("/auth/codes").type("json").send("{");
    expect(response.body).toMatchObject({ status: 400, code: "MALFORMED_REQUEST" });
  });

  it("returns 413 naming the limit for an oversized body", async () => {
    const response = await createClient()
      .post("/auth/codes")
      .send({ email: "a".repeat(MAX_JSON_BODY_BYTES) });
    expect(response.body).toMatchObject({
      status: 413,
      detail: `request body exceeds ${MAX_JSON_BODY_BYTES} bytes`
    });
  });

  it("returns 422 naming the field for text with a NUL character", async () => {
    const user = await createTestUser();
    const response = await user.client
      .put("/me/profile")
      .send({ name: "a\0b", headline: "", avatarMediaId: null });
    expect(response.body).toMatchObject({ status: 422, field: "name" });
  });

  it("returns 500 without the cause when the database fails", async () => {
    const { tokens } = await createTestUser();
    const client = createClientWith({ pool: failingPool, logger: createLogRecorder().logger });
    const response = await client.get("/me").auth(tokens.accessToken, { type: "bearer" });
    expect(response.body).toEqual({
      status: 500,
      code: "INTERNAL_ERROR",
      detail: `requestId ${response.headers["x-request-id"]} failed`
    });
  });

  it("returns 429 past the request limit for one IP address", async () => {
    const client = createClientWith({
      config: { ...context.config, REQUESTS_PER_IP_PER_MINUTE: 1 }
    });
    await client.get("/me");
    expect((await client.get("/me")).body).toMatchObject({ status: 429, code: "RATE_LIMITED" });
  });
});

describe("probes", () => {
  it("answers /ready with 204 while the database answers", async () => {
    expect((await createClient().get("/ready")).status).toBe(204);
  });

  it("answers /ready with 503 while the database fails", async () => {
    expect((await createClientWith({ pool: failingPool }).get("/ready")).status).toBe(503);
  });

  it("answers /health with 204 while the database fails", async () => {
    expect((await createClientWith({ pool: failingPool }).get("/health")).status).toBe(204);
  });
});

describe("request log", () => {
  it("records the request id and path without headers or query string", async () => {
    const { entries, logger } = createLogRecorder();
    const response = await createClientWith({ logger })
      .get("/me?signature=secret")
      .auth("secret", { type: "bearer" });
    expect(entries.map(entry => entry.req)).toEqual([
      { id: response.headers["x-request-id"], method: "GET", path: "/me" }
    ]);
  });
});
