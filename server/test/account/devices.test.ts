import { describe, expect, it } from "vitest";
import { context } from "../support/test_server";
import { createTestUser, signInUser } from "../support/users";

async function listDeviceIdsWithToken(pushToken) {
  const { rows } = await context.pool.query("SELECT id FROM devices WHERE push_token = $1", [
    pushToken
  ]);
  return rows.map(row => row.id);
}

function registerToken(user, pushToken) {
  return user.client.put("/me/push-token").send({ pushToken }).expect(204);
}

describe("devices", () => {
  it("are listed with the calling one first", async () => {
    const user = await createTestUser();
    const other = await signInUser(user.email);
    expect((await user.client.get("/me/devices")).body).toMatchObject([
      { id: user.deviceId, isCurrent: true },
      { id: other.deviceId, isCurrent: false }
    ]);
  });

  it("lose access at once when revoked", async () => {
    const user = await createTestUser();
    const other = await signInUser(user.email);
    await user.client.delete(`/me/devices/${other.deviceId}`).expect(204);
    await other.client.get("/me").expect(401);
  });

  it("cannot be revoked by another user", async () => {
    const [user, stranger] = await Promise.all([createTestUser(), createTestUser()]);
    await stranger.client.delete(`/me/devices/${user.deviceId}`).expect(404);
  });
});

describe("a push token", () => {
  it("belongs to the device that registered it last", async () => {
    const [firstUser, secondUser] = await Promise.all([createTestUser(), createTestUser()]);
    await registerToken(firstUser, "token-1");
    await registerToken(secondUser, "token-1");
    expect(await listDeviceIdsWithToken("token-1")).toEqual([secondUser.deviceId]);
  });

  it("is cleared at sign-out", async () => {
    const user = await createTestUser();
    await registerToken(user, "token-2");
    await user.client.post("/auth/signout").send({ refreshToken: user.tokens.refreshToken });
    expect(await listDeviceIdsWithToken("token-2")).toEqual([]);
  });
});
