export interface IncomingCallPush {
  callId: string;
}

export interface MessagePush {
  conversationId: string;
}

export interface PushService {
  /** Returns the device's push token. */
  register(): Promise<string>;
  /** Returns a function that ends the subscription. */
  onIncomingCall(listener: (push: IncomingCallPush) => void): () => void;
  /** Fires when the user opens a message's notification. */
  onMessageOpened(listener: (push: MessagePush) => void): () => void;
}
