import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  Text,
  useFeedback
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ReceiptCard } from "../components/ReceiptCard";
import { ReviewBadge } from "../components/SaleBadges";
import { useSaleQuery } from "../queries";
import { useSaleReviewQuery, useApproveSale } from "../reviewQueries";
import { describeReviewReason } from "../reviewReasons";

export function SaleReviewScreen({ route }: ScreenProps<"SaleReview">): ReactElement {
  const { saleId } = route.params;
  const { t } = useTranslation();
  const { formatMoney, hasPermission } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const query = useSaleReviewQuery(saleId);
  const receipt = useSaleQuery(saleId, hasPermission("pos.sell")).data;
  const approveSale = useApproveSale(saleId);

  return (
    <Screen title={t("pos.review.title")} subtitle={query.data?.number} isGrouped>
      <QueryContent query={query}>
        {({ state, total, reasons, reviewerName }) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <Card>
                <Column align="center" gap="sm">
                  <Text variant="amount">{formatMoney(total)}</Text>
                  <ReviewBadge state={state} />
                  <Text color="textSecondary" align="center">
                    {state === "reviewed"
                      ? t("pos.review.reviewedBy", { name: reviewerName })
                      : t(`pos.review.${state}Message`)}
                  </Text>
                </Column>
              </Card>
              <Section title={t("pos.review.why")}>
                <RowGroup>
                  {reasons.map(code => (
                    <ListRow
                      key={code}
                      title={describeReviewReason(code)}
                      leading={<IconTile icon="flag-outline" tone="amber" />}
                    />
                  ))}
                </RowGroup>
              </Section>
              {receipt && <ReceiptCard receipt={receipt} />}
            </ScrollContent>
            {state !== "reviewed" && (
              <ScreenFooter>
                <Button
                  label={t(state === "held" ? "pos.review.approve" : "pos.review.markReviewed")}
                  requiresConnection
                  isLoading={approveSale.isPending}
                  onPress={() => approveSale.mutate(undefined, { onError: showErrorToast })}
                />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
