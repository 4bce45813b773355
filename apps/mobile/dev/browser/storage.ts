import type { OpenStorage, TokenStorage } from "../../src/platform/storage";

export const openBrowserStorage: OpenStorage = id => {
  const prefix = `${id}:`;
  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: key => localStorage.removeItem(prefix + key),
    getKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length))
  };
};

export const browserTokenStorage: TokenStorage = {
  readSecret: async () => localStorage.getItem("keychain"),
  writeSecret: async secret => localStorage.setItem("keychain", secret),
  deleteSecret: async () => localStorage.removeItem("keychain")
};
