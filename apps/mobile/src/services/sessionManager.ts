import { createStore, type StoreApi } from "zustand";
import type { PlatformServices } from "../platform/services";
import type { KeyValueStorage } from "../platform/storage";
import { getProblem, RequestError } from "./api/requestError";
import type { ApiClient, Schemas } from "./api/types";

const INSTALLATION_ID_KEY = "installationId";

export interface Session {
  userId: string;
  deviceSuffix: string;
  tokens: Schemas["Tokens"];
}

interface SessionState {
  isRestored: boolean;
  session: Session | null;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  restoreSession(): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  /** Throws UNAUTHENTICATED unless `userId` is signed in. */
  getAccessToken(userId: string): string;
  /** Signs out if the server refuses the refresh token. A network failure changes nothing. */
  refreshTokens(): Promise<void>;
}

export function createSessionManager(
  { tokenStorage, device }: PlatformServices,
  publicApi: ApiClient,
  deviceStorage: KeyValueStorage
): SessionManager {
  const store = createStore<SessionState>(() => ({ isRestored: false, session: null }));
  let pendingRefresh: Promise<void> | null = null;

  async function saveSession(session: Session | null): Promise<void> {
    // The keychain is written first: a rotated token that is used but not stored revokes the device.
    await (session
      ? tokenStorage.writeSecret(JSON.stringify(session))
      : tokenStorage.deleteSecret());
    store.setState({ session });
  }

  async function rotateTokens(): Promise<void> {
    const { session } = store.getState();
    if (!session) return;
    const isStillCurrent = (): boolean => store.getState().session === session;
    try {
      const tokens = await publicApi.post("/auth/refresh", {
        body: { refreshToken: session.tokens.refreshToken }
      });
      if (isStillCurrent()) await saveSession({ ...session, tokens });
    } catch (error) {
      if (getProblem(error)?.status === 401 && isStillCurrent()) await saveSession(null);
      throw error;
    }
  }

  return {
    store,

    async restoreSession() {
      // The iOS keychain survives an uninstall, so a new installation discards what it holds.
      if (!deviceStorage.getItem(INSTALLATION_ID_KEY)) {
        await tokenStorage.deleteSecret();
        deviceStorage.setItem(INSTALLATION_ID_KEY, device.generateId());
      }
      const secret = await tokenStorage.readSecret();
      store.setState({ isRestored: true, session: secret ? JSON.parse(secret) : null });
    },

    async signIn(email, code) {
      const installationId = deviceStorage.getItem(INSTALLATION_ID_KEY) ?? device.generateId();
      const { user, tokens, deviceSuffix } = await publicApi.post("/auth/signin", {
        body: { email, code, installationId, deviceName: device.name }
      });
      await saveSession({ userId: user.id, deviceSuffix, tokens });
    },

    async signOut() {
      const refreshToken = store.getState().session?.tokens.refreshToken;
      await saveSession(null);
      // Signing out works offline too; the discarded tokens then expire on their own.
      if (refreshToken)
        await publicApi.post("/auth/signout", { body: { refreshToken } }).catch(() => undefined);
    },

    getAccessToken(userId) {
      const { session } = store.getState();
      if (session?.userId === userId) return session.tokens.accessToken;
      throw new RequestError({
        status: 401,
        code: "UNAUTHENTICATED",
        detail: `userId ${userId} is not signed in`
      });
    },

    refreshTokens() {
      pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = null));
      return pendingRefresh;
    }
  };
}
