import type { SessionManager } from "../sessionManager";
import { getProblem } from "./requestError";
import { createApiClient, type SendRequest } from "./transport";
import type { ApiClient } from "./types";

/** Calls `send` with the access token of `userId`, and once more after a 401 and a refresh. */
export async function sendWithAccessToken<Result>(
  sessions: SessionManager,
  userId: string,
  send: (accessToken: string) => Promise<Result>
): Promise<Result> {
  const accessToken = sessions.getAccessToken(userId);
  try {
    return await send(accessToken);
  } catch (error) {
    if (getProblem(error)?.status !== 401) throw error;
    // A concurrent request may have refreshed the token already.
    if (sessions.getAccessToken(userId) === accessToken) await sessions.refreshTokens();
    return send(sessions.getAccessToken(userId));
  }
}

/** Returns a client that only ever acts as `userId`. */
export function createAccountClient(
  sendRequest: SendRequest,
  sessions: SessionManager,
  userId: string
): ApiClient {
  return createApiClient(request =>
    sendWithAccessToken(sessions, userId, accessToken => sendRequest({ ...request, accessToken }))
  );
}
