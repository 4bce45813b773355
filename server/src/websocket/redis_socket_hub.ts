import { randomUUID } from "node:crypto";
import type { Redis } from "ioredis";
import { createLocalSocketHub, type Recipients, type SocketHub } from "./socket_hub";

const CHANNEL = "tradehall:sockets";
const HEARTBEAT_INTERVAL_MS = 2000;
const PEER_TIMEOUT_MS = 10_000;

type Announcement =
  | { type: "frame"; recipients: Recipients; frame: string }
  | { type: "presence"; userId: string; isOnline: boolean }
  | { type: "heartbeat"; onlineUserIds: string[] };

type Envelope = Announcement & {
  instanceId: string;
  /** The number of frames that the instance had published before this envelope. */
  frameCount: number;
};

interface Peer {
  frameCount: number;
  onlineUserIds: Set<string>;
  lastSeenMs: number;
}

/**
 * Delivers to this process's sockets first, then to other instances through Redis. Pub/sub can drop
 * messages, so each instance counts its frames, and a receiver that finds a gap has its devices
 * fetch what they missed. The hub takes ownership of `subscriber`.
 */
export function createRedisSocketHub(publisher: Redis, subscriber: Redis): SocketHub {
  const localHub = createLocalSocketHub();
  const instanceId = randomUUID();
  const peersById = new Map<string, Peer>();
  let frameCount = 0;

  function publishAnnouncement(announcement: Announcement): void {
    const envelope: Envelope = { ...announcement, instanceId, frameCount };
    if (announcement.type === "frame") frameCount++;
    // The next heartbeat repairs presence, and reveals a lost frame.
    publisher.publish(CHANNEL, JSON.stringify(envelope)).catch(() => undefined);
  }

  function publishPresence(userId: string): void {
    const isOnline = localHub.filterOnlineUserIds([userId]).length > 0;
    publishAnnouncement({ type: "presence", userId, isOnline });
  }

  function receiveEnvelope(envelope: Envelope): void {
    if (envelope.instanceId === instanceId) return;
    const peer = peersById.get(envelope.instanceId) ?? {
      frameCount: 0,
      onlineUserIds: new Set(),
      lastSeenMs: 0
    };
    peersById.set(envelope.instanceId, peer);
    if (envelope.frameCount !== peer.frameCount) localHub.reportMissedFrames();
    peer.frameCount = envelope.frameCount;
    peer.lastSeenMs = performance.now();

    if (envelope.type === "frame") {
      peer.frameCount++;
      localHub.deliverFrame(envelope.recipients, envelope.frame);
    } else if (envelope.type === "heartbeat") peer.onlineUserIds = new Set(envelope.onlineUserIds);
    else if (envelope.isOnline) peer.onlineUserIds.add(envelope.userId);
    else peer.onlineUserIds.delete(envelope.userId);
  }

  function removeSilentPeers(): void {
    for (const [peerId, peer] of peersById) {
      if (performance.now() - peer.lastSeenMs < PEER_TIMEOUT_MS) continue;
      peersById.delete(peerId);
      // The instance may have ended between a commit and the publication of its frame.
      localHub.reportMissedFrames();
    }
  }

  // Repeating SUBSCRIBE is harmless, and its missing reply is what reveals a dead connection.
  function subscribeToChannel(): void {
    subscriber.subscribe(CHANNEL).catch(() => undefined);
  }

  subscriber.on("ready", subscribeToChannel);
  subscriber.on("message", (_channel, text) => receiveEnvelope(JSON.parse(text)));
  const heartbeatTimer = setInterval(() => {
    subscribeToChannel();
    publishAnnouncement({ type: "heartbeat", onlineUserIds: localHub.listOnlineUserIds() });
    removeSilentPeers();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    subscribe(socketSubscriber) {
      const unsubscribe = localHub.subscribe(socketSubscriber);
      publishPresence(socketSubscriber.userId);
      return () => {
        unsubscribe();
        publishPresence(socketSubscriber.userId);
      };
    },
    deliverFrame(recipients, frame) {
      localHub.deliverFrame(recipients, frame);
      publishAnnouncement({ type: "frame", recipients, frame });
    },
    filterOnlineUserIds(userIds) {
      const onlineSets = [
        new Set(localHub.filterOnlineUserIds(userIds)),
        ...[...peersById.values()].map(peer => peer.onlineUserIds)
      ];
      return userIds.filter(userId => onlineSets.some(onlineSet => onlineSet.has(userId)));
    },
    stop() {
      clearInterval(heartbeatTimer);
      subscriber.disconnect();
      localHub.stop();
    }
  };
}
