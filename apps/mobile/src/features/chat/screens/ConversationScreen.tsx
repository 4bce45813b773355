import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner, ListSkeleton, QueryContent, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useTheme } from "../../../styles/ThemeProvider";
import { Composer } from "../components/Composer";
import { ConversationCallActions } from "../components/ConversationCallActions";
import { ConversationCallBanner } from "../components/ConversationCallBanner";
import { ConversationTitle } from "../components/ConversationTitle";
import { ForwardSheet } from "../components/ForwardSheet";
import { ReactionsSheet, ReceiptsSheet } from "../components/MessageDetailSheets";
import { MessageList } from "../components/MessageList";
import { MessageMenu } from "../components/MessageMenu";
import type { Conversation, Message } from "../types";
import type { ComposerSubject } from "../useComposer";
import { useTimelineView, type TimelineView } from "../useTimelineView";

interface OpenSheet {
  kind: "menu" | "forward" | "reactions" | "receipts";
  message: Message;
}

function ConversationView({
  conversation,
  view
}: {
  conversation: Conversation;
  view: TimelineView;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [subject, setSubject] = useState<ComposerSubject | null>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const background = { backgroundColor: colors.conversationBackground };

  function openSheet(kind: OpenSheet["kind"], message: Message): void {
    Keyboard.dismiss();
    setSheet({ kind, message });
  }

  function renderSheet({ kind, message }: OpenSheet): ReactNode {
    const props = { conversation, message, onClose: () => setSheet(null) };
    if (kind === "forward") return <ForwardSheet {...props} />;
    if (kind === "reactions") return <ReactionsSheet {...props} />;
    if (kind === "receipts") return <ReceiptsSheet {...props} />;
    return (
      <MessageMenu
        {...props}
        onChoose={action =>
          action === "reply" || action === "edit"
            ? setSubject({ action, message })
            : openSheet(action, message)
        }
      />
    );
  }

  return (
    <Screen
      headerContent={<ConversationTitle conversation={conversation} />}
      actions={<ConversationCallActions conversation={conversation} />}
      offlineMessage={t("chat.offline")}
    >
      <ConversationCallBanner conversation={conversation} />
      <View style={[styles.bottomInset, background, { height: insets.bottom }]} />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, background]}>
        {view.timeline ? (
          <MessageList
            // The list takes its starting position only when it mounts.
            key={`${view.anchorNumber}/${view.firstUnreadNumber}`}
            view={view}
            timeline={view.timeline}
            onOpenMenu={message => openSheet("menu", message)}
            onOpenReactions={message => openSheet("reactions", message)}
          />
        ) : (
          <ActivityIndicator
            aria-label={t("common.loading")}
            color={colors.primary}
            style={styles.fill}
          />
        )}
        {conversation.isClosed ? (
          <Banner
            isFullWidth
            tone="amber"
            icon="lock-outline"
            message={t("chat.conversation.closed")}
          />
        ) : (
          <Composer
            conversation={conversation}
            subject={subject}
            onClearSubject={() => setSubject(null)}
            onSent={view.showLatest}
          />
        )}
      </KeyboardAvoidingView>
      {sheet && renderSheet(sheet)}
    </Screen>
  );
}

function ConversationLoader({
  conversationId,
  messageNumber
}: {
  conversationId: string;
  messageNumber: number | null;
}): ReactElement {
  const view = useTimelineView(conversationId, messageNumber);
  return (
    <QueryContent
      query={view.query}
      skeleton={<ListSkeleton />}
      renderFrame={state => <Screen>{state}</Screen>}
    >
      {({ conversation }) => <ConversationView conversation={conversation} view={view} />}
    </QueryContent>
  );
}

export function ConversationScreen({
  route: { params }
}: ScreenProps<"Conversation">): ReactElement {
  // A deep link passes the number as text.
  const messageNumber = Number(params.messageNumber) || null;
  // The navigator can reuse this screen with other parameters.
  const key = `${params.conversationId}/${messageNumber}`;
  return (
    <ConversationLoader
      key={key}
      conversationId={params.conversationId}
      messageNumber={messageNumber}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottomInset: { position: "absolute", left: 0, right: 0, bottom: 0 }
});
