import { useMemo } from "react";
import { createStore, useStore } from "zustand";
import type { LocalFile } from "../../platform/media";
import { memoizePerAccount, useAccount, type Account } from "../../services/account";
import { getProblem, type RequestProblem } from "../../services/api/requestError";
import {
  createOfflineQueue,
  type BatchOutcome,
  type OfflineQueue,
  type QueuedItem
} from "../../services/offlineQueue";
import { uploadFile } from "../media/uploadFile";
import { storeMessage } from "./timelineCache";
import type { Message } from "./types";

/** The stored format. Every later release must read what an earlier one wrote. */
export interface OutgoingMessage {
  id: string;
  conversationId: string;
  text: string;
  createdAt: string;
  files?: LocalFile[];
  mentionedUserIds?: string[];
  replyTo?: Message["replyTo"];
  forwarded?: Pick<Message, "id" | "fileKind">;
}

export type QueuedMessage = QueuedItem<OutgoingMessage>;

interface UploadState {
  fraction: number;
  mediaIds?: string[];
  problem?: RequestProblem;
}

/** Any other failure is temporary, and leaves the message waiting. */
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 415, 422];
const NO_OUTCOME: BatchOutcome = { acceptedIds: [], refusals: [] };

const getUploadStore = memoizePerAccount(() =>
  createStore<Record<string, UploadState | undefined>>(() => ({}))
);

function findRefusal(error: unknown): RequestProblem | undefined {
  const problem = getProblem(error);
  // An error without a problem comes from the phone, such as a file that no longer exists.
  if (!problem) return { status: 0, code: "MEDIA_UNAVAILABLE", detail: String(error) };
  const isRefusal = REFUSAL_STATUSES.includes(problem.status) || problem.code === "BODY_TOO_LARGE";
  return isRefusal ? problem : undefined;
}

async function uploadMessageFiles(
  account: Account,
  messageId: string,
  files: LocalFile[]
): Promise<void> {
  const setUpload = (upload?: UploadState): void =>
    getUploadStore(account).setState({ [messageId]: upload });
  const mediaIds: string[] = [];
  const onUploadProgress = (fraction: number): void =>
    setUpload({ fraction: (mediaIds.length + fraction) / files.length });
  try {
    onUploadProgress(0);
    for (const file of files)
      mediaIds.push((await uploadFile(account, file, { onUploadProgress })).id);
    setUpload({ fraction: 1, mediaIds });
  } catch (error) {
    const problem = findRefusal(error);
    // After a temporary failure, the queue's next attempt starts the upload again.
    if (!problem) return setUpload(undefined);
    setUpload({ fraction: 0, problem });
  }
  void getOutbox(account).flushItems();
}

function isNextInConversation(account: Account, message: OutgoingMessage): boolean {
  const { items } = getOutbox(account).store.getState();
  const nextItem = items.find(
    item => !item.problem && item.payload.conversationId === message.conversationId
  );
  return nextItem?.payload.id === message.id;
}

/** Files upload in the background, so they hold back their own conversation only. */
async function sendQueuedMessage(
  account: Account,
  message: OutgoingMessage
): Promise<BatchOutcome> {
  if (!isNextInConversation(account, message)) return NO_OUTCOME;
  const { id, conversationId, text, files, mentionedUserIds, replyTo, forwarded } = message;
  const upload = getUploadStore(account).getState()[id];
  if (files && !upload) void uploadMessageFiles(account, id, files);
  if (files && !upload?.mediaIds && !upload?.problem) return NO_OUTCOME;

  let problem = upload?.problem;
  if (!problem) {
    try {
      const sentMessage = await account.realtime.request("message.send", {
        id,
        conversationId,
        text,
        mentionedUserIds,
        mediaIds: upload?.mediaIds,
        replyToMessageId: replyTo?.id,
        forwardedMessageId: forwarded?.id
      });
      storeMessage(account, sentMessage);
    } catch (error) {
      problem = findRefusal(error);
      if (!problem) return NO_OUTCOME;
    }
  }
  if (upload) getUploadStore(account).setState({ [id]: undefined });
  return problem
    ? { acceptedIds: [], refusals: [{ id, problem }] }
    : { acceptedIds: [id], refusals: [] };
}

export const getOutbox: (account: Account) => OfflineQueue<OutgoingMessage> = memoizePerAccount(
  account =>
    createOfflineQueue<OutgoingMessage>({
      storage: account.storage.queue,
      name: "message",
      maxBatchSize: 1,
      sendBatch: async ([message]) => (message ? sendQueuedMessage(account, message) : NO_OUTCOME)
    })
);

export function queueMessage(
  account: Account,
  message: Omit<OutgoingMessage, "id" | "createdAt">
): void {
  const { services, clock } = account.runtime;
  getOutbox(account).addItem({
    ...message,
    id: services.device.generateId(),
    createdAt: clock.getNow().toISOString()
  });
}

/** The conversation's messages that the server has not confirmed, oldest first. */
export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  const items = useStore(getOutbox(useAccount()).store, state => state.items);
  return useMemo(
    () => items.filter(item => item.payload.conversationId === conversationId),
    [items, conversationId]
  );
}

export function useUploadFraction(messageId: string): number | undefined {
  return useStore(getUploadStore(useAccount()), uploads => uploads[messageId]?.fraction);
}
