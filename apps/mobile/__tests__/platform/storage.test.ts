import { getGenericPassword } from "react-native-keychain";
import { createMMKV } from "react-native-mmkv";
import { keychainTokenStorage, openMmkvStorage } from "../../src/platform/native/storage";

jest.mock("react-native-keychain", () => ({ getGenericPassword: jest.fn() }));
jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(() => ({ getString: () => undefined }))
}));

describe("keychainTokenStorage.readSecret", () => {
  it("returns the stored password", async () => {
    getGenericPassword.mockResolvedValue({ username: "session", password: "secret" });
    expect(await keychainTokenStorage.readSecret()).toBe("secret");
  });

  it("returns null when the keychain has no entry", async () => {
    getGenericPassword.mockResolvedValue(false);
    expect(await keychainTokenStorage.readSecret()).toBeNull();
  });

  it("returns null when the keystore cannot decrypt the entry", async () => {
    getGenericPassword.mockRejectedValue(new Error("E_CRYPTO_FAILED"));
    expect(await keychainTokenStorage.readSecret()).toBeNull();
  });
});

describe("openMmkvStorage", () => {
  it("opens durable storage with recover-on-error", () => {
    openMmkvStorage("queue", "durable");
    expect(createMMKV).toHaveBeenLastCalledWith({
      id: "queue",
      recoveryStrategy: "recover-on-error"
    });
  });

  it("returns null for a missing key", () => {
    expect(openMmkvStorage("queries", "cache").getItem("missing")).toBeNull();
  });
});
