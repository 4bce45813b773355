import { describe, expect, it } from "vitest";
import { clock, createClient } from "../support/test_server";
import { createTestUser } from "../support/users";

function refreshTokens({ refreshToken }) {
  return createClient().post("/auth/refresh").send({ refreshToken });
}

async function getAccessStatus({ accessToken }) {
  return (await createClient(accessToken).get("/me")).status;
}

describe("sessions", () => {
  it("refuses an access token after 15 minutes", async () => {
    const { tokens } = await createTestUser();
    clock.advanceMinutes(15);
    expect(await getAccessStatus(tokens)).toBe(401);
  });

  it("issues a valid access token on refresh", async () => {
    const { tokens } = await createTestUser();
    clock.advanceMinutes(15);
    const refreshed = await refreshTokens(tokens);
    expect(await getAccessStatus(refreshed.body)).toBe(200);
  });

  it("accepts a refresh token again while its successor is unused", async () => {
    const { tokens } = await createTestUser();
    await refreshTokens(tokens).expect(200);
    expect((await refreshTokens(tokens)).status).toBe(200);
  });

  it("revokes the device when a refresh token is reused after its successor", async () => {
    const { tokens } = await createTestUser();
    const second = await refreshTokens(tokens).expect(200);
    const third = await refreshTokens(second.body).expect(200);
    await refreshTokens(tokens).expect(401);
    expect(await getAccessStatus(third.body)).toBe(401);
  });

  it("refuses a second successor of one refresh token after the first is used", async () => {
    const { tokens } = await createTestUser();
    const successor = await refreshTokens(tokens);
    const otherSuccessor = await refreshTokens(tokens);
    await refreshTokens(successor.body).expect(200);
    expect((await refreshTokens(otherSuccessor.body)).status).toBe(401);
  });

  it("refuses the access token immediately after sign-out", async () => {
    const { tokens } = await createTestUser();
    await createClient().post("/auth/signout").send(tokens).expect(204);
    expect(await getAccessStatus(tokens)).toBe(401);
  });
});
