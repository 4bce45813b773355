import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, PagedList, Screen } from "../../../components/ui";
import { useOpenDiscover } from "../../discover/sectionStore";
import { useBusinessListQuery } from "../businessQueries";
import { BusinessRow } from "../components/BusinessRow";

export function FollowingScreen(): ReactElement {
  const { t } = useTranslation();
  const openDiscover = useOpenDiscover();
  return (
    <Screen title={t("social.business.following")}>
      <PagedList
        query={useBusinessListQuery("/me/follows")}
        renderItem={business => <BusinessRow key={business.id} business={business} />}
        emptyState={
          <EmptyState
            icon="storefront-outline"
            tone="orange"
            title={t("social.business.noFollowsTitle")}
            message={t("social.business.noFollowsMessage")}
            action={{
              label: t("social.findBusinesses"),
              onPress: () => openDiscover("businesses")
            }}
          />
        }
      />
    </Screen>
  );
}
