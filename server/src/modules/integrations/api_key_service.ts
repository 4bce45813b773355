import { createHash, randomBytes } from "node:crypto";
import { addPrerequisites, MAX_API_KEY_COUNT, type ApiKeyInput } from "@tradehall/shared";
import { differenceInMinutes } from "date-fns";
import type { ServerContext } from "../../context";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import {
  deleteApiKey,
  insertApiKey,
  selectApiKeyByHash,
  selectApiKeys,
  updateLastUsedAt
} from "./api_key_repository";
import { assertWithinAccess, findConnectorMember } from "./integration_access";
import type { ApiKey } from "./integration_schemas";

const KEY_PREFIX = "thk_";
const KEY_HEADER_PATTERN = new RegExp(`^Bearer (${KEY_PREFIX}.+)$`, "i");
const VISIBLE_SUFFIX_LENGTH = 4;

function hashKey(key: string): string {
  return createHash("sha256").update(key).digest("hex");
}

export function extractApiKey(authorizationHeader = ""): string | undefined {
  return KEY_HEADER_PATTERN.exec(authorizationHeader)?.[1];
}

/** Returns the key's creator, holding only the permissions that both they and the key have. */
export async function authenticateApiKey(context: ServerContext, key: string): Promise<Member> {
  const record = await selectApiKeyByHash(context.pool, hashKey(key));
  const member = record && (await findConnectorMember(context.pool, record));
  if (!record || !member)
    throw new ApiError("UNAUTHENTICATED", "API key is unknown, revoked or suspended");
  const now = context.clock.getNow();
  if (!record.lastUsedAt || differenceInMinutes(now, record.lastUsedAt) >= 1)
    await updateLastUsedAt(context.pool, record.id, now);
  return {
    ...member,
    permissions: member.permissions.filter(permission => record.permissions.includes(permission))
  };
}

export async function listApiKeys(context: ServerContext, businessId: string): Promise<ApiKey[]> {
  const records = await selectApiKeys(context.pool, businessId);
  return Promise.all(
    records.map(async record => ({
      ...record,
      isWorking: (await findConnectorMember(context.pool, record)) !== null
    }))
  );
}

/** Only the key's hash is stored, so this is the one time that it can be read. */
export function createApiKey(
  context: ServerContext,
  member: Member,
  input: ApiKeyInput
): Promise<{ key: string }> {
  const permissions = addPrerequisites(input.permissions);
  assertWithinAccess(member, { permissions, locationIds: [] });
  const businessId = member.business.id;
  const key = KEY_PREFIX + randomBytes(32).toString("base64url");
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `apiKeys:${businessId}`);
    if ((await selectApiKeys(transaction, businessId)).length >= MAX_API_KEY_COUNT) {
      throw new ApiError("INTEGRATION_LIMIT_REACHED", `limit is ${MAX_API_KEY_COUNT} API keys`, {
        parameters: { limit: String(MAX_API_KEY_COUNT) }
      });
    }
    const record = {
      name: input.name,
      permissions,
      businessId,
      userId: member.userId,
      keyHash: hashKey(key),
      keySuffix: key.slice(-VISIBLE_SUFFIX_LENGTH)
    };
    await insertApiKey(transaction, record, context.clock.getNow());
    return { key };
  });
}

export function revokeApiKey(
  context: ServerContext,
  businessId: string,
  keyId: string
): Promise<void> {
  return deleteApiKey(context.pool, businessId, keyId);
}
