import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, PagedList, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { PersonRow } from "../../social/components/PersonRow";
import { useLikersQuery } from "../queries";
import { useStoryViewersQuery } from "../storyQueries";

export function PostLikesScreen({ route }: ScreenProps<"PostLikes">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("feed.post.likesTitle")}>
      <PagedList
        query={useLikersQuery(route.params.postId)}
        renderItem={person => <PersonRow person={person} />}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title={t("feed.post.noLikesTitle")}
            message={t("feed.post.noLikesMessage")}
          />
        }
      />
    </Screen>
  );
}

export function StoryViewersScreen({ route }: ScreenProps<"StoryViewers">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("feed.story.viewersTitle")}>
      <PagedList
        query={useStoryViewersQuery(route.params.storyId)}
        renderItem={person => <PersonRow person={person} />}
        emptyState={
          <EmptyState
            icon="eye-outline"
            title={t("feed.story.noViewersTitle")}
            message={t("feed.story.noViewersMessage")}
          />
        }
      />
    </Screen>
  );
}
