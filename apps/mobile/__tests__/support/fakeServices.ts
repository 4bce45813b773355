import { randomUUID } from "node:crypto";
import { openNodeSocket } from "./fakeSocket";
import { createFakeCallAudio, createFakeWebRtc } from "./fakeWebRtc";

export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: key => void values.delete(key),
    getKeys: () => [...values.keys()]
  };
}

/** One phone. Its storage persists by id, so rendering again with the same services is a restart. */
export function createFakeServices(apiUrl, overrides = {}) {
  const storages = new Map();
  const listeners = new Set();
  let isOnline = true;
  let secret = null;
  const recorder = { startRecording: jest.fn(async () => true), stopRecording: jest.fn() };

  return {
    apiUrl,
    connectivity: {
      checkNow: jest.fn(),
      subscribe(listener) {
        listeners.add(listener);
        listener(isOnline);
        return () => listeners.delete(listener);
      },
      setOnline(value) {
        isOnline = value;
        for (const listener of listeners) listener(value);
      }
    },
    crashReporter: { reportError: jest.fn() },
    device: {
      name: "Test phone",
      locale: "en-GB",
      timeZone: "Europe/London",
      currency: "GBP",
      generateId: randomUUID
    },
    datePicker: { DatePicker: () => null, TimePicker: () => null },
    haptics: { playFeedback: jest.fn() },
    media: {
      pickFiles: jest.fn(),
      downloadFile: jest.fn(),
      openFile: jest.fn(),
      compressFile: async file => file,
      extractPoster: async () => null,
      createUploadBody: async () => new FormData()
    },
    clipboard: { copyText: jest.fn(async () => undefined) },
    geolocation: { getPosition: jest.fn(async () => null) },
    microphone: { recorder, useRecorder: () => recorder },
    player: { PlayerView: jest.fn(() => null) },
    openSocket: openNodeSocket,
    openStorage: id => storages.get(id) ?? storages.set(id, createMemoryStorage()).get(id),
    callAudio: createFakeCallAudio(),
    webRtc: createFakeWebRtc(),
    tokenStorage: {
      readSecret: async () => secret,
      writeSecret: async value => void (secret = value),
      deleteSecret: async () => void (secret = null)
    },
    ...overrides
  };
}
