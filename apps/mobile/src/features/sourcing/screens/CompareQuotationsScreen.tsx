import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, EmptyState, Screen, ScrollContent, Text } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { ComparisonTable } from "../components/ComparisonTable";
import { useRequestQuery } from "../queries";
import { hasOneCurrency } from "../quotationComparison";

export function CompareQuotationsScreen({ route }: ScreenProps<"CompareQuotations">): ReactElement {
  const { t } = useTranslation();
  const query = useRequestQuery(route.params.requestId);
  const title = t("sourcing.compare.title");
  return (
    <QueryScreen title={title} query={query}>
      {request => (
        <Screen title={title} subtitle={request.title} isGrouped>
          {request.quotations.length === 0 ? (
            <EmptyState
              icon="scale-balance"
              title={t("sourcing.compare.emptyTitle")}
              message={t("sourcing.request.waiting")}
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              {!hasOneCurrency(request.quotations) && (
                <Banner tone="amber" message={t("sourcing.compare.currencies")} />
              )}
              <ComparisonTable request={request} />
              <Text variant="secondary" align="center">
                {t("sourcing.compare.hint")}
              </Text>
            </ScrollContent>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
