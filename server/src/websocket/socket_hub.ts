export interface Recipients {
  userIds: readonly string[];
  /** Limits delivery to this device of those users. */
  deviceId?: string;
  exceptDeviceId?: string;
}

export interface Subscriber {
  userId: string;
  deviceId: string;
  sendFrame(frame: string): void;
  /** Makes the device reconnect, after which it fetches what it missed. */
  reportMissedFrames(): void;
}

/** Routes frames to open sockets, and knows who has one. */
export interface SocketHub {
  /** Returns a function that ends the subscription. */
  subscribe(subscriber: Subscriber): () => void;
  deliverFrame(recipients: Recipients, frame: string): void;
  filterOnlineUserIds(userIds: readonly string[]): string[];
  stop(): void;
}

export interface LocalSocketHub extends SocketHub {
  listOnlineUserIds(): string[];
  reportMissedFrames(): void;
}

/** A hub for the sockets of this process alone. */
export function createLocalSocketHub(): LocalSocketHub {
  const subscribersByUserId = new Map<string, Set<Subscriber>>();
  return {
    subscribe(subscriber) {
      const subscribers = subscribersByUserId.get(subscriber.userId) ?? new Set();
      subscribersByUserId.set(subscriber.userId, subscribers.add(subscriber));
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) subscribersByUserId.delete(subscriber.userId);
      };
    },
    deliverFrame({ userIds, deviceId, exceptDeviceId }, frame) {
      for (const userId of new Set(userIds)) {
        for (const subscriber of subscribersByUserId.get(userId) ?? []) {
          const isSelected = !deviceId || subscriber.deviceId === deviceId;
          if (isSelected && subscriber.deviceId !== exceptDeviceId) subscriber.sendFrame(frame);
        }
      }
    },
    filterOnlineUserIds: userIds => userIds.filter(userId => subscribersByUserId.has(userId)),
    listOnlineUserIds: () => [...subscribersByUserId.keys()],
    reportMissedFrames() {
      for (const subscribers of subscribersByUserId.values())
        for (const subscriber of subscribers) subscriber.reportMissedFrames();
    },
    stop: () => subscribersByUserId.clear()
  };
}
