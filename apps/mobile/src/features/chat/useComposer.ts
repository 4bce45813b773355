import { MAX_MESSAGE_FILE_COUNT } from "@tradehall/shared";
import { useRef, useState } from "react";
import type { LocalFile } from "../../platform/media";
import { useAccount } from "../../services/account";
import { useDraft } from "./draftStore";
import { findMentionedUserIds } from "./mentions";
import { getLocalFileKind } from "./messageDisplay";
import { queueMessage } from "./outbox";
import { useMessageChange } from "./queries";
import type { Conversation, Message } from "./types";
import { TYPING_SEND_INTERVAL_MS } from "./typingStore";

/** The message that the composer is answering or editing. */
export interface ComposerSubject {
  action: "reply" | "edit";
  message: Message;
}

export interface ComposerOptions {
  conversation: Conversation;
  subject: ComposerSubject | null;
  onClearSubject(): void;
  onSent(): void;
}

interface ComposerState {
  text: string;
  files: LocalFile[];
  changeText(text: string): void;
  addFiles(files: LocalFile[]): void;
  removeFile(file: LocalFile): void;
  sendDraft(): void;
  sendRecording(file: LocalFile): void;
  saveEdit(): Promise<void>;
}

/** Photos and videos travel as one album, and every other file as its own message. */
function groupFiles(files: LocalFile[]): LocalFile[][] {
  const album = files.filter(file => ["image", "video"].includes(getLocalFileKind(file)));
  const others = files.filter(file => !album.includes(file)).map(file => [file]);
  return album.length > 0 ? [album, ...others] : others;
}

export function useComposer({
  conversation,
  subject,
  onClearSubject,
  onSent
}: ComposerOptions): ComposerState {
  const account = useAccount();
  const changeMessage = useMessageChange();
  const conversationId = conversation.id;
  const [draft, setDraft] = useDraft(conversationId);
  const [files, setFiles] = useState<LocalFile[]>([]);
  // An edit has its own text, so the draft is still there afterwards.
  const [edit, setEdit] = useState<{ subject: ComposerSubject; text: string } | null>(null);
  const lastTypingMsRef = useRef(0);
  const editedText = edit && edit.subject === subject ? edit.text : subject?.message.text;
  const text = subject?.action === "edit" ? (editedText ?? "") : draft;
  const getMentions = (): string[] => findMentionedUserIds(text, conversation.members);

  function queueContent(content: {
    text: string;
    files?: LocalFile[];
    mentionedUserIds?: string[];
  }): void {
    const quoted = subject?.message;
    const replyTo = quoted && {
      id: quoted.id,
      number: quoted.number,
      senderName: quoted.senderName,
      text: quoted.text,
      fileKind: quoted.fileKind,
      isDeleted: quoted.isDeleted
    };
    queueMessage(account, { ...content, conversationId, replyTo });
    lastTypingMsRef.current = 0;
    onClearSubject();
    onSent();
  }

  return {
    text,
    files,
    changeText(newText) {
      if (subject?.action === "edit") return setEdit({ subject, text: newText });
      setDraft(newText);
      if (!newText || Date.now() - lastTypingMsRef.current < TYPING_SEND_INTERVAL_MS) return;
      lastTypingMsRef.current = Date.now();
      account.realtime.send("conversation.typing", { conversationId });
    },
    addFiles: newFiles =>
      setFiles(current => [...current, ...newFiles].slice(0, MAX_MESSAGE_FILE_COUNT)),
    removeFile: file => setFiles(current => current.filter(other => other !== file)),
    sendDraft() {
      const [firstGroup, ...otherGroups] = groupFiles(files);
      queueContent({ text: text.trim(), files: firstGroup, mentionedUserIds: getMentions() });
      for (const group of otherGroups)
        queueMessage(account, { conversationId, text: "", files: group });
      setDraft("");
      setFiles([]);
    },
    sendRecording: file => queueContent({ text: "", files: [file] }),
    async saveEdit() {
      if (!subject) return;
      const request = {
        path: { messageId: subject.message.id },
        body: { text, mentionedUserIds: getMentions() }
      };
      const isUnchanged = text.trim() === subject.message.text;
      if (isUnchanged || (await changeMessage(api => api.put("/messages/{messageId}", request))))
        onClearSubject();
    }
  };
}
