import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconTile, ListRow, PagedList, Screen, Text } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ReviewBadge } from "../components/SaleBadges";
import { useSaleReviewListQuery } from "../reviewQueries";
import { describeReviewReason } from "../reviewReasons";

export function SaleReviewListScreen({ navigation }: ScreenProps<"SaleReviewList">): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  return (
    <Screen title={t("pos.review.listTitle")}>
      <PagedList
        query={useSaleReviewListQuery()}
        renderItem={review => (
          <ListRow
            title={review.number}
            subtitle={[review.cashierName, ...review.reasons.map(describeReviewReason)].join(" · ")}
            leading={<IconTile icon="flag-outline" tone="amber" />}
            trailing={
              <>
                <Text variant="rowTitle">{formatMoney(review.total)}</Text>
                <ReviewBadge state={review.state} />
              </>
            }
            onPress={() => navigation.navigate("SaleReview", { saleId: review.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="flag-checkered"
            title={t("pos.review.emptyTitle")}
            message={t("pos.review.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
