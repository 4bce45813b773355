export interface IncomingCallPush {
  callId: string;
}

export interface PushService {
  /** Returns the device's push token. */
  register(): Promise<string>;
  /** Returns a function that ends the subscription. */
  onIncomingCall(listener: (push: IncomingCallPush) => void): () => void;
}
