import { createHash, randomBytes, subtle } from "node:crypto";
import { addDays, addMinutes } from "date-fns";
import { jwtVerify, SignJWT, type CryptoKey } from "jose";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import type { Caller } from "../../http/route";
import type { DeviceInput, Tokens } from "./auth_schemas";
import {
  clearDeviceSession,
  deleteDeviceRefreshTokens,
  deleteRefreshTokensBefore,
  insertRefreshToken,
  lockSessionByRefreshToken,
  selectCaller,
  updateCurrentToken,
  upsertDeviceSession
} from "./session_repository";

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const REFRESH_TOKEN_LIFETIME_DAYS = 90;

export interface Session extends Caller {
  tokens: Tokens;
  deviceSuffix: string;
}

// Given raw bytes, jose would import the key again for every request.
const signingKeysBySecret = new Map<string, Promise<CryptoKey>>();

function getSigningKey({ config: { TOKEN_SECRET } }: ServerContext): Promise<CryptoKey> {
  const key =
    signingKeysBySecret.get(TOKEN_SECRET) ??
    subtle.importKey("raw", Buffer.from(TOKEN_SECRET), { name: "HMAC", hash: "SHA-256" }, false, [
      "sign",
      "verify"
    ]);
  signingKeysBySecret.set(TOKEN_SECRET, key);
  return key;
}

function hashRefreshToken(refreshToken: string): string {
  return createHash("sha256").update(refreshToken).digest("base64url");
}

async function issueTokens(
  transaction: Transaction,
  context: ServerContext,
  { deviceId, sessionId }: { deviceId: string; sessionId: string },
  parentTokenHash: string | null
): Promise<Tokens> {
  const now = context.clock.getNow();
  const refreshToken = randomBytes(32).toString("base64url");
  await insertRefreshToken(transaction, {
    tokenHash: hashRefreshToken(refreshToken),
    deviceId,
    parentTokenHash,
    expiresAt: addDays(now, REFRESH_TOKEN_LIFETIME_DAYS)
  });
  const accessToken = await new SignJWT()
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(sessionId)
    .setExpirationTime(addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(await getSigningKey(context));
  return { accessToken, refreshToken };
}

/** Replaces any earlier session of this user on this installation. */
export async function createSession(
  transaction: Transaction,
  context: ServerContext,
  userId: string,
  input: DeviceInput
): Promise<Session> {
  const device = await upsertDeviceSession(transaction, userId, input, context.clock.getNow());
  await deleteDeviceRefreshTokens(transaction, device.deviceId);
  return {
    userId,
    deviceId: device.deviceId,
    tokens: await issueTokens(transaction, context, device, null),
    // Hexadecimal has no O or I, which read as 0 and 1 on a receipt.
    deviceSuffix: device.serialNumber.toString(16).toUpperCase().padStart(2, "0")
  };
}

/** The device's access and refresh tokens stop working at once. */
export async function revokeSession(transaction: Transaction, deviceId: string): Promise<void> {
  await clearDeviceSession(transaction, deviceId);
  await deleteDeviceRefreshTokens(transaction, deviceId);
}

/**
 * Accepts the token that was last used, whose response may have been lost, and its successors.
 * Any other token of the device has been copied, so it revokes the session.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string
): Promise<Tokens> {
  const now = context.clock.getNow();
  const tokenHash = hashRefreshToken(refreshToken);
  const tokens = await runInTransaction(context.pool, async transaction => {
    const session = await lockSessionByRefreshToken(transaction, tokenHash, now);
    if (!session) return null;
    if (![tokenHash, session.parentTokenHash].includes(session.currentTokenHash)) {
      await revokeSession(transaction, session.deviceId);
      return null;
    }
    await updateCurrentToken(transaction, session.deviceId, tokenHash, now);
    return issueTokens(transaction, context, session, tokenHash);
  });
  if (!tokens)
    throw new ApiError("UNAUTHENTICATED", "refreshToken is unknown, expired or superseded");
  return tokens;
}

export async function endSession(context: ServerContext, refreshToken: string): Promise<void> {
  await runInTransaction(context.pool, async transaction => {
    const session = await lockSessionByRefreshToken(
      transaction,
      hashRefreshToken(refreshToken),
      context.clock.getNow()
    );
    if (session) await revokeSession(transaction, session.deviceId);
  });
}

export async function authenticateCaller(
  context: ServerContext,
  authorizationHeader = ""
): Promise<Caller> {
  const token = await jwtVerify(
    authorizationHeader.replace(/^Bearer /i, ""),
    await getSigningKey(context),
    {
      algorithms: ["HS256"],
      currentDate: context.clock.getNow()
    }
  ).catch(() => null);
  const caller = token?.payload.sub && (await selectCaller(context.pool, token.payload.sub));
  if (!caller) throw new ApiError("UNAUTHENTICATED", "access token is missing, expired or revoked");
  return caller;
}

export function deleteExpiredRefreshTokens(context: ServerContext): Promise<void> {
  return deleteRefreshTokensBefore(context.pool, context.clock.getNow());
}
