import { randomInt } from "node:crypto";
import { SIGN_IN_CODE_LENGTH } from "@tradehall/shared";
import { addMinutes, subHours } from "date-fns";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { getTranslator } from "../../i18n/translator";
import { addJob, type JobType } from "../../jobs/job";
import { createSignature, isSameSignature } from "../../signing";
import { assertNotSuspended, findOrCreateUser, getCurrentUser } from "../users/user_service";
import {
  codeRequestSchema,
  type CodeRequest,
  type SignInInput,
  type SignInResult
} from "./auth_schemas";
import { createSession } from "./session_service";
import {
  countSignInEvents,
  deleteSignInCode,
  deleteSignInRecordsBefore,
  incrementCodeFailureCount,
  insertSignInEvent,
  selectUnexpiredSignInCode,
  upsertSignInCode
} from "./sign_in_code_repository";

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_ADDRESS = 20;
const FAILURE_WINDOW_HOURS = 24;

export const sendSignInCodeJob: JobType<CodeRequest> = {
  name: "send_sign_in_code",
  payloadSchema: codeRequestSchema,
  // The attempts span about 90 seconds; a user who waits longer requests another code.
  maxAttempts: 5
};

function hashCode(context: ServerContext, email: string, code: string): string {
  return createSignature(context.config, "signInCode", [email, code]);
}

/** Behaves the same whether or not an account has `email`. */
export async function requestSignInCode(
  context: ServerContext,
  { email, language }: CodeRequest
): Promise<void> {
  const now = context.clock.getNow();
  const limit = context.config.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR;
  await runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `signIn:${email}`);
    if ((await countSignInEvents(transaction, email, "codeRequested", subHours(now, 1))) >= limit) {
      throw new ApiError("RATE_LIMITED", `limit is ${limit} codes an hour for one email address`);
    }
    await insertSignInEvent(transaction, email, "codeRequested", now);
    await deleteSignInCode(transaction, email);
    await addJob(
      transaction,
      sendSignInCodeJob,
      { email, language },
      { jobKey: `signIn:${email}` }
    );
  });
}

/** The job generates the code, so that the job queue never stores one in plain text. */
export async function sendSignInCode(
  context: ServerContext,
  { email, language }: CodeRequest
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const expiresAt = addMinutes(context.clock.getNow(), CODE_LIFETIME_MINUTES);
  await upsertSignInCode(context.pool, email, hashCode(context, email, code), expiresAt);
  const t = getTranslator(language);
  await context.mailer.sendMail({
    to: email,
    subject: t("signIn.subject", { code }),
    text: t("signIn.text", { code, minutes: CODE_LIFETIME_MINUTES })
  });
}

/** Returns false instead of throwing, so that the transaction commits the counted failure. */
async function consumeSignInCode(
  transaction: Transaction,
  email: string,
  codeHash: string,
  now: Date
): Promise<boolean> {
  await acquireTransactionLock(transaction, `signIn:${email}`);
  const failureCount = await countSignInEvents(
    transaction,
    email,
    "codeRejected",
    subHours(now, FAILURE_WINDOW_HOURS)
  );
  if (failureCount >= MAX_FAILURES_PER_ADDRESS) {
    throw new ApiError(
      "SIGN_IN_LOCKED",
      `limit is ${MAX_FAILURES_PER_ADDRESS} failures in ${FAILURE_WINDOW_HOURS} hours for one email address`,
      { field: "code" }
    );
  }
  const storedCode = await selectUnexpiredSignInCode(transaction, email, now);
  if (
    storedCode &&
    storedCode.failureCount < MAX_FAILURES_PER_CODE &&
    isSameSignature(storedCode.codeHash, codeHash)
  ) {
    await deleteSignInCode(transaction, email);
    return true;
  }
  await incrementCodeFailureCount(transaction, email);
  await insertSignInEvent(transaction, email, "codeRejected", now);
  return false;
}

export async function signInWithCode(
  context: ServerContext,
  input: SignInInput
): Promise<SignInResult> {
  const now = context.clock.getNow();
  const codeHash = hashCode(context, input.email, input.code);
  const session = await runInTransaction(context.pool, async transaction => {
    if (!(await consumeSignInCode(transaction, input.email, codeHash, now))) return null;
    const userId = await findOrCreateUser(transaction, input.email, now);
    await assertNotSuspended(transaction, userId);
    return createSession(transaction, context, userId, input);
  });
  if (!session) {
    throw new ApiError("SIGN_IN_CODE_INVALID", "code is incorrect, expired or already used", {
      field: "code"
    });
  }
  return { ...session, user: await getCurrentUser(context, session.userId) };
}

export function deleteExpiredSignInRecords(context: ServerContext): Promise<void> {
  return deleteSignInRecordsBefore(
    context.pool,
    subHours(context.clock.getNow(), FAILURE_WINDOW_HOURS)
  );
}
