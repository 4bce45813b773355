import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, ProgressBar, Text, Touchable } from "../../../components/ui";
import { describeProblem } from "../../../i18n/describeError";
import { useAccount } from "../../../services/account";
import { spacing } from "../../../styles/theme";
import { describeContent, describeOutgoing } from "../messageDisplay";
import { getOutbox, useUploadFraction, type QueuedMessage } from "../outbox";
import { Bubble } from "./Bubble";
import { LocalFileTile } from "./LocalFileTile";
import { Quote } from "./Quote";

/** A message that the server has not confirmed, or has refused. */
export function QueuedBubble({
  item: { payload, problem }
}: {
  item: QueuedMessage;
}): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const outbox = getOutbox(account);
  const uploadFraction = useUploadFraction(payload.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { files, replyTo } = payload;
  const openMenu = (): void => setIsMenuOpen(true);

  return (
    <>
      <Bubble
        isOwn
        isWide={files !== undefined}
        isForwarded={payload.forwarded !== undefined}
        text={payload.text || (files ? "" : describeOutgoing(payload))}
        time={payload.createdAt}
        status={problem ? "failed" : "queued"}
        onOpenMenu={openMenu}
      >
        {replyTo && <Quote title={replyTo.senderName} text={describeContent(replyTo)} />}
        {files?.map(file => (
          <LocalFileTile key={file.uri} file={file} />
        ))}
        {uploadFraction !== undefined && (
          <ProgressBar
            fraction={uploadFraction}
            label={t("media.uploading", { name: describeOutgoing(payload) })}
          />
        )}
      </Bubble>
      {problem && (
        <Touchable hitSlop={spacing.md} onPress={openMenu}>
          <Text variant="secondary" color="danger" align="right" role="alert">
            {`${t("chat.status.failed")}. ${describeProblem(problem)}`}
          </Text>
        </Touchable>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={t(problem ? "chat.status.failed" : "chat.status.queued")}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            problem !== null && {
              label: t("chat.message.sendAgain"),
              icon: "refresh",
              onPress: () => outbox.retryItem(payload.id)
            },
            payload.text !== "" && {
              label: t("chat.message.copy"),
              icon: "content-copy",
              tone: "blue",
              onPress: () => account.runtime.services.clipboard.copyText(payload.text)
            },
            {
              label: t("chat.message.discard"),
              icon: "trash-can-outline",
              tone: "red",
              onPress: () => outbox.removeItem(payload.id)
            }
          ]}
        />
      )}
    </>
  );
}
