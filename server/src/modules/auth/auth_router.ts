import type { Config } from "../../config";
import type { RateLimit } from "../../http/rate_limit";
import { defineRoute } from "../../http/route";
import {
  codeRequestSchema,
  refreshTokenInputSchema,
  signInInputSchema,
  signInResultSchema,
  tokensSchema
} from "./auth_schemas";
import { endSession, refreshSession } from "./session_service";
import { requestSignInCode, signInWithCode } from "./sign_in_service";

function getSignInRateLimit(config: Config): RateLimit {
  return { limit: config.SIGN_IN_REQUESTS_PER_IP_PER_HOUR, windowSeconds: 3600 };
}

export const authRoutes = [
  defineRoute({
    method: "post",
    path: "/auth/codes",
    operationId: "requestSignInCode",
    summary: "Email a sign-in code",
    access: "public",
    getRateLimit: getSignInRateLimit,
    body: codeRequestSchema,
    handle: ({ context, body }) => requestSignInCode(context, body)
  }),
  defineRoute({
    method: "post",
    path: "/auth/signin",
    operationId: "signIn",
    summary: "Exchange a sign-in code for tokens, creating the user on first sign-in",
    access: "public",
    getRateLimit: getSignInRateLimit,
    body: signInInputSchema,
    response: signInResultSchema,
    handle: ({ context, body }) => signInWithCode(context, body)
  }),
  defineRoute({
    method: "post",
    path: "/auth/refresh",
    operationId: "refreshSession",
    summary: "Exchange a refresh token for new tokens",
    access: "public",
    body: refreshTokenInputSchema,
    response: tokensSchema,
    handle: ({ context, body }) => refreshSession(context, body.refreshToken)
  }),
  defineRoute({
    method: "post",
    path: "/auth/signout",
    operationId: "signOut",
    summary: "Revoke the session that a refresh token belongs to",
    access: "public",
    body: refreshTokenInputSchema,
    handle: ({ context, body }) => endSession(context, body.refreshToken)
  })
];
