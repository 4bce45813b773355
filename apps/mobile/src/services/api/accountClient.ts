import type { SessionManager } from "../sessionManager";
import { getProblem } from "./requestError";
import { createApiClient, type SendRequest } from "./transport";
import type { ApiClient } from "./types";

/** Returns a client that only ever acts as `userId`, and refreshes once after a 401. */
export function createAccountClient(
  sendRequest: SendRequest,
  sessions: SessionManager,
  userId: string
): ApiClient {
  return createApiClient(async request => {
    const accessToken = sessions.getAccessToken(userId);
    try {
      return await sendRequest({ ...request, accessToken });
    } catch (error) {
      if (getProblem(error)?.status !== 401) throw error;
      // A concurrent request may have refreshed the token already.
      if (sessions.getAccessToken(userId) === accessToken) await sessions.refreshTokens();
      return sendRequest({ ...request, accessToken: sessions.getAccessToken(userId) });
    }
  });
}
