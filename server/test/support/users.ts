import { randomUUID } from "node:crypto";
import { runInTransaction } from "../../src/db/transaction";
import { createSession } from "../../src/modules/auth/session_service";
import { findOrCreateUser, updateProfile } from "../../src/modules/users/user_service";
import { clock, context, createClient } from "./test_server";

export function generateEmail() {
  return `${randomUUID()}@example.test`;
}

/** Opens a session on a new device, without the emailed code. Call it again after a clock change. */
export async function signInUser(email) {
  const session = await runInTransaction(context.pool, async transaction => {
    const userId = await findOrCreateUser(transaction, email, clock.getNow());
    return createSession(transaction, context, userId, {
      installationId: randomUUID(),
      deviceName: "Test phone"
    });
  });
  return { ...session, email, client: createClient(session.tokens.accessToken) };
}

export async function createTestUser(name = "Test User") {
  const user = await signInUser(generateEmail());
  await updateProfile(context, user.userId, { name, headline: "", avatarMediaId: null });
  return user;
}
