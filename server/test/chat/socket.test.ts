import { MAX_FRAME_BYTES, SOCKET_CLOSE_CODES } from "@tradehall/shared";
import { describe, expect, it, vi } from "vitest";
import { WebSocket } from "ws";
import { MAX_BUFFERED_BYTES, MAX_FRAMES_PER_WINDOW } from "../../src/websocket/connection";
import { MAX_SOCKETS_PER_DEVICE } from "../../src/websocket/socket_server";
import { connectSocket } from "../support/sockets";
import { clock, context, createClient, socketServer, socketUrl } from "../support/test_server";
import { createTestUser, signInUser } from "../support/users";

async function expectOpen(client) {
  expect(await client.request("ping", null)).toMatchObject({ payload: null });
}

describe("handshake", () => {
  it("answers 401 to an invalid token", async () => {
    await expect(connectSocket({ tokens: { accessToken: "invalid" } })).rejects.toThrow("401");
  });

  it("does not accept a token in the address", async () => {
    const { tokens } = await createTestUser();
    const socket = new WebSocket(`${socketUrl}?accessToken=${tokens.accessToken}`);
    expect(
      await new Promise(resolve => socket.on("error", error => resolve(error.message)))
    ).toContain("401");
  });

  it("closes a device's oldest socket past the limit", async () => {
    const user = await createTestUser();
    const oldest = await connectSocket(user);
    for (let index = 0; index < MAX_SOCKETS_PER_DEVICE; index++) await connectSocket(user);
    expect(await oldest.closed).toBe(SOCKET_CLOSE_CODES.tooManySockets);
  });
});

describe("session", () => {
  it("closes the socket when its token expires", async () => {
    const client = await connectSocket(await createTestUser());
    clock.advanceMinutes(15);
    await socketServer.checkSessions();
    expect(await client.closed).toBe(SOCKET_CLOSE_CODES.unauthenticated);
  });

  it("closes a revoked device's socket, and not the user's other device's", async () => {
    const user = await createTestUser();
    const [revoked, other] = [
      await connectSocket(user),
      await connectSocket(await signInUser(user.email))
    ];

    await createClient().post("/auth/signout").send({ refreshToken: user.tokens.refreshToken });
    await socketServer.checkSessions();

    expect(await revoked.closed).toBe(SOCKET_CLOSE_CODES.unauthenticated);
    await expectOpen(other);
  });

  it("drops a socket that misses a heartbeat", async () => {
    const user = await createTestUser();
    const [silent, alive] = [
      await connectSocket(user, { autoPong: false }),
      await connectSocket(user)
    ];

    socketServer.checkHeartbeats();
    await expectOpen(alive);
    await expectOpen(alive);
    socketServer.checkHeartbeats();

    expect(await silent.closed).toBe(1006);
    await expectOpen(alive);
  });
});

describe("bad input", () => {
  const ping = JSON.stringify({ type: "ping", payload: null });

  it.each([
    ["invalid JSON", ["{"], "malformedFrame"],
    ["JSON without a type", ["[]"], "malformedFrame"],
    ["a binary frame", [Buffer.from(ping)], "malformedFrame"],
    ["an oversized frame", ["a".repeat(MAX_FRAME_BYTES + 1)], "frameTooLarge"],
    ["a flood", Array(MAX_FRAMES_PER_WINDOW + 1).fill(ping), "tooManyFrames"]
  ])("closes only the socket that sends %s", async (_name, frames, reason) => {
    const user = await createTestUser();
    const [sender, bystander] = [await connectSocket(user), await connectSocket(user)];

    for (const frame of frames) sender.socket.send(frame);

    expect(await sender.closed).toBe(SOCKET_CLOSE_CODES[reason]);
    await expectOpen(bystander);
  });

  it("refuses an unknown event type and stays open", async () => {
    const client = await connectSocket(await createTestUser());
    expect((await client.request("unknown", null)).problem.code).toBe("NOT_FOUND");
    await expectOpen(client);
  });

  it("drops a slow reader instead of buffering for it", async () => {
    const user = await createTestUser();
    const recipients = { userIds: [user.userId] };
    (await connectSocket(user)).socket.pause();
    const frame = JSON.stringify({ type: "filler", payload: "a".repeat(MAX_BUFFERED_BYTES / 4) });

    // The kernel's socket buffers take the first few megabytes.
    for (let index = 0; index < 200; index++) context.socketHub.deliverFrame(recipients, frame);

    await vi.waitFor(async () =>
      expect(context.socketHub.filterOnlineUserIds([user.userId])).toEqual([])
    );
  });
});
