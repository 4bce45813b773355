import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { EmptyState, IconButton, Screen } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useOpenDiscover } from "../../discover/sectionStore";
import { NotificationButton } from "../../notifications/components/NotificationButton";
import { useReloadOnTabPress } from "../../social/socialCache";
import { PostList } from "../components/PostList";
import { StoryStrip } from "../components/StoryStrip";
import { useFeedQuery } from "../queries";

// A list sizes its empty state to the content, so the state is given room to be centred in.
const EMPTY_STATE_HEIGHT_FRACTION = 0.6;

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openDiscover = useOpenDiscover();
  const { height } = useWindowDimensions();
  useReloadOnTabPress();
  return (
    <Screen
      kind="tab"
      title={t("common.tabs.feed")}
      actions={
        <>
          <IconButton
            icon="plus-box-outline"
            label={t("feed.post.new")}
            requiresConnection
            onPress={() => navigation.navigate("NewPost")}
          />
          <NotificationButton />
        </>
      }
    >
      <PostList
        query={useFeedQuery()}
        header={<StoryStrip />}
        emptyState={
          <View style={{ minHeight: height * EMPTY_STATE_HEIGHT_FRACTION }}>
            <EmptyState
              icon="account-multiple-plus-outline"
              title={t("feed.emptyTitle")}
              message={t("feed.emptyMessage")}
              action={{ label: t("social.findPeople"), onPress: () => openDiscover("people") }}
            />
          </View>
        }
      />
    </Screen>
  );
}
