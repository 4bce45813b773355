import type { Device } from "../src/platform/device";
import type { IncomingCallPush, MessagePush, PushService } from "../src/platform/push";

export interface FakePushService extends PushService {
  emitIncomingCall(push: IncomingCallPush): void;
  emitMessage(push: MessagePush): void;
}

function createChannel<Push>(): {
  subscribe(listener: (push: Push) => void): () => void;
  emit(push: Push): void;
} {
  const listeners = new Set<(push: Push) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: push => listeners.forEach(listener => listener(push))
  };
}

/** Stands in for a push vendor: it issues a token, and delivers only what is emitted by hand. */
export function createFakePushService(device: Pick<Device, "generateId">): FakePushService {
  const pushToken = `fake-${device.generateId()}`;
  const calls = createChannel<IncomingCallPush>();
  const messages = createChannel<MessagePush>();
  return {
    register: async () => pushToken,
    onIncomingCall: calls.subscribe,
    onMessageOpened: messages.subscribe,
    emitIncomingCall: calls.emit,
    emitMessage: messages.emit
  };
}
