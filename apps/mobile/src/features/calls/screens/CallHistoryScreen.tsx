import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  EmptyState,
  Gutter,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  Text
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import type { ScreenProps } from "../../../navigation/types";
import { describeMeetingTime } from "../callDisplay";
import { CallHistoryRow } from "../components/CallHistoryRow";
import { useCallHistory, useUpcomingMeetings, type CallFilter } from "../queries";

const FILTERS: CallFilter[] = ["all", "missed"];

export function CallHistoryScreen({ navigation }: ScreenProps<"CallHistory">): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [filter, setFilter] = useState<CallFilter>("all");
  const history = useCallHistory(filter);
  const { data: meetings = [] } = useUpcomingMeetings();

  const header = (
    <>
      <Gutter>
        <Text variant="label" role="heading">
          {t("calls.history.upcoming")}
        </Text>
      </Gutter>
      {meetings.map(meeting => (
        <ListRow
          key={meeting.id}
          title={meeting.title}
          subtitle={`${meeting.conversation.title} · ${describeMeetingTime(meeting, formatters)}`}
          leading={<IconTile icon="calendar-clock-outline" tone="violet" size={40} />}
          onPress={() =>
            navigation.navigate("Conversation", { conversationId: meeting.conversationId })
          }
        />
      ))}
      <Gutter>
        <Text variant="label" role="heading">
          {t("calls.history.recent")}
        </Text>
      </Gutter>
    </>
  );

  return (
    <Screen title={t("calls.history.title")}>
      <Chips
        options={FILTERS.map(value => ({ value, label: t(`calls.history.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        query={history}
        header={filter === "all" && meetings.length > 0 ? header : undefined}
        renderItem={entry => <CallHistoryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="phone-outline"
            title={t(`calls.history.emptyTitles.${filter}`)}
            message={t("calls.history.emptyMessage")}
            action={{
              label: t("calls.history.openChats"),
              onPress: () => navigation.popTo("Tabs", { screen: "Chats" })
            }}
          />
        }
      />
    </Screen>
  );
}
