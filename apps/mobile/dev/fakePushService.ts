import type { Device } from "../src/platform/device";
import type { IncomingCallPush, PushService } from "../src/platform/push";

export interface FakePushService extends PushService {
  emitIncomingCall(push: IncomingCallPush): void;
}

/** Stands in for a push vendor: it issues a token, and delivers only what is emitted by hand. */
export function createFakePushService(device: Device): FakePushService {
  const pushToken = `fake-${device.generateId()}`;
  const listeners = new Set<(push: IncomingCallPush) => void>();
  return {
    register: async () => pushToken,
    onIncomingCall(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitIncomingCall: push => listeners.forEach(listener => listener(push))
  };
}
