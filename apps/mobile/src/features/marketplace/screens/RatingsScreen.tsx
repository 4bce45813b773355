import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, PagedList, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { RatingRow } from "../components/RatingRow";
import { useRatingListQuery } from "../queries";

export function RatingsScreen({ route }: ScreenProps<"Ratings">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("marketplace.ratings.title")} subtitle={t("marketplace.ratings.source")}>
      <PagedList
        query={useRatingListQuery(route.params.supplierId, route.params.listingId)}
        renderItem={rating => <RatingRow rating={rating} />}
        emptyState={
          <EmptyState
            icon="star-outline"
            tone="amber"
            title={t("marketplace.ratings.emptyTitle")}
            message={t("marketplace.ratings.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
