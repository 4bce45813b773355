import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryContent, Screen } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { PostList } from "../../feed/components/PostList";
import { usePublisherPostsQuery } from "../../feed/queries";
import { MenuButton } from "../components/MenuButton";
import { ProfileActions } from "../components/ProfileActions";
import { ProfileHeader } from "../components/ProfileHeader";
import { usePersonProfileQuery, type PersonProfile } from "../queries";
import { useConnectionActions } from "../useConnectionActions";
import { useSafetyActions } from "../useSafetyActions";

function ProfileMenu({ person }: { person: PersonProfile }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { endConnection } = useConnectionActions(person);
  const { createReportAction, createBlockAction } = useSafetyActions();
  return (
    <MenuButton
      label={t("social.more")}
      title={person.name}
      actions={[
        person.connectionStatus === "connected" && {
          label: t("social.removal.action"),
          icon: "account-minus-outline",
          tone: "blue",
          requiresConnection: true,
          onPress: endConnection
        },
        createReportAction("person", person.id),
        createBlockAction(person, goBack)
      ]}
    />
  );
}

function NoPostsState({
  person: { name, connectionStatus }
}: {
  person: PersonProfile;
}): ReactElement {
  const { t } = useTranslation();
  if (connectionStatus !== "connected" && connectionStatus !== "self") {
    return (
      <EmptyState
        icon="lock-outline"
        tone="blue"
        title={t("social.profile.privateTitle")}
        message={t("social.profile.privateMessage", { name })}
      />
    );
  }
  return (
    <EmptyState
      icon="image-text"
      title={t("social.profile.noPostsTitle")}
      message={
        connectionStatus === "self"
          ? t("social.profile.noOwnPostsMessage")
          : t("social.profile.noPostsMessage", { name })
      }
    />
  );
}

export function PersonProfileScreen({ route }: ScreenProps<"PersonProfile">): ReactElement {
  const { t } = useTranslation();
  const profileQuery = usePersonProfileQuery(route.params.userId);
  const postsQuery = usePublisherPostsQuery(route.params.userId);
  const { data } = profileQuery;
  return (
    <Screen
      title={t("social.profile.title")}
      actions={data && data.connectionStatus !== "self" && <ProfileMenu person={data} />}
    >
      <QueryContent query={profileQuery}>
        {person => (
          <PostList
            query={postsQuery}
            emptyState={<NoPostsState person={person} />}
            header={
              <ProfileHeader
                {...person}
                coverTone="green"
                facts={[
                  person.connectionStatus === "connected" && t("social.connected"),
                  t("social.connectionCount", { count: person.connectionCount }),
                  person.connectionStatus !== "self" &&
                    person.mutualCount > 0 &&
                    t("social.mutualCount", { count: person.mutualCount }),
                  person.isTeammate && t("social.teammate")
                ]}
              >
                <ProfileActions person={person} />
              </ProfileHeader>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
