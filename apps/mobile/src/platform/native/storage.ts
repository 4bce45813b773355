import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword
} from "react-native-keychain";
import { createMMKV } from "react-native-mmkv";
import type { OpenStorage, TokenStorage } from "../storage";

const KEYCHAIN_SERVICE = "app.tradehall.session";

export const openMmkvStorage: OpenStorage = (id, kind) => {
  const mmkv = createMMKV({
    id,
    recoveryStrategy: kind === "durable" ? "recover-on-error" : "discard-on-error"
  });
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => void mmkv.remove(key),
    getKeys: () => mmkv.getAllKeys()
  };
};

export const keychainTokenStorage: TokenStorage = {
  async readSecret() {
    // After an Android restore the entry exists but its key does not, and the read throws.
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE }).catch(() => null);
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    await setGenericPassword("session", secret, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    });
  },
  async deleteSecret() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  }
};
