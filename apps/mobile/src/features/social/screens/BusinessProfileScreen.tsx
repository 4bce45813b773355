import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, QueryContent, Row, Screen } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { OffersSection } from "../../campaigns/components/OffersSection";
import { PostList } from "../../feed/components/PostList";
import { usePublisherPostsQuery } from "../../feed/queries";
import {
  useBusinessProfileQuery,
  useManagedBusinesses,
  type BusinessProfile
} from "../businessQueries";
import { useFollowButtonProps } from "../components/BusinessRow";
import { LocationsSection } from "../components/LocationsSection";
import { MessageButton } from "../components/MessageButton";
import { ProfileHeader } from "../components/ProfileHeader";
import { BusinessListingsSection } from "../../marketplace/components/BusinessListingsSection";
import { BusinessVacanciesSection } from "../../jobs/components/BusinessVacanciesSection";

/** Shown in this order above the posts. A section with nothing to show returns null. */
const SECTIONS: ComponentType<{ business: BusinessProfile }>[] = [
  OffersSection,
  BusinessListingsSection,
  BusinessVacanciesSection,
  LocationsSection
];

function BusinessActions({ business }: { business: BusinessProfile }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: businessId, isMember, isFollowed } = business;
  const followButtonProps = useFollowButtonProps(business);
  const canManage = useManagedBusinesses().some(({ id }) => id === businessId);
  if (canManage) {
    return (
      <Row gap="sm">
        <Button
          isFlexible
          label={t("social.business.edit")}
          icon="pencil-outline"
          variant="tonal"
          requiresConnection
          onPress={() => navigation.navigate("EditBusinessProfile", { businessId })}
        />
        <Button
          isFlexible
          label={t("feed.post.new")}
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate("NewPost", { businessId })}
        />
      </Row>
    );
  }
  // A member's feed has the business's posts without a follow.
  if (isMember) return null;
  return (
    <Row gap="sm">
      <Button
        {...followButtonProps}
        isFlexible
        icon={isFollowed ? "check" : "plus"}
        variant={isFollowed ? "tonal" : "primary"}
      />
      <MessageButton target={{ businessId }} />
    </Row>
  );
}

export function BusinessProfileScreen({ route }: ScreenProps<"BusinessProfile">): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useBusinessProfileQuery(route.params.businessId);
  const postsQuery = usePublisherPostsQuery(route.params.businessId);
  return (
    <Screen title={t("social.business.title")}>
      <QueryContent query={profileQuery}>
        {business => (
          <PostList
            query={postsQuery}
            emptyState={
              <EmptyState
                icon="image-text"
                title={t("social.profile.noPostsTitle")}
                message={t("social.profile.noPostsMessage", { name: business.name })}
              />
            }
            header={
              <ProfileHeader
                name={business.name}
                headline={business.description}
                avatarUrl={business.logoUrl}
                coverTone="amber"
                facts={[
                  t(`business.industries.${business.industry}`),
                  t("social.followerCount", { count: business.followerCount }),
                  business.isMember && t("social.business.yourTeam")
                ]}
              >
                <BusinessActions business={business} />
                {SECTIONS.map((Section, index) => (
                  <Section key={index} business={business} />
                ))}
              </ProfileHeader>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
