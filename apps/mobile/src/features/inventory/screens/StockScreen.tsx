import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  QueryContent,
  RowGroup,
  RowGroupSkeleton,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useAccount } from "../../../services/account";
import { useWorkspace } from "../../business/workspace";
import { QueuedCountList } from "../components/QueuedCountList";
import { StockOperationRow } from "../components/StockOperationRow";
import { StockSummaryCard } from "../components/StockSummaryCard";
import { useCountDraft } from "../countDraft";
import { useStockOperationListQuery } from "../queries";

function StockHistory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useStockOperationListQuery();
  return (
    <Section title={t("inventory.history.title")}>
      <QueryContent query={query} skeleton={<RowGroupSkeleton />}>
        {operations =>
          operations.length === 0 ? (
            <Card>
              <Text color="textSecondary" align="center">
                {t("inventory.history.empty")}
              </Text>
            </Card>
          ) : (
            <RowGroup>
              {operations.map(operation => (
                <StockOperationRow
                  key={operation.id}
                  operation={operation}
                  onPress={() =>
                    navigation.navigate("StockOperation", { operationId: operation.id })
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          label={t("inventory.history.showOlder")}
          variant="plain"
          isLoading={query.isFetchingNextPage}
          requiresConnection
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

export function StockScreen({ navigation }: ScreenProps<"Stock">): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const { businessId, location } = useWorkspace();
  const count = Object.keys(useCountDraft().lines).length;
  return (
    <Screen
      title={t("inventory.title")}
      subtitle={location.name}
      offlineMessage={t("inventory.offline")}
      isGrouped
    >
      <ScrollContent onRefresh={() => queryClient.invalidateQueries({ queryKey: [businessId] })}>
        <StockSummaryCard />
        <QueuedCountList />
        <StockHistory />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t(count > 0 ? "inventory.count.continue" : "inventory.count.title")}
          trailingLabel={count > 0 ? t("inventory.productCount", { count }) : undefined}
          icon="clipboard-check-outline"
          onPress={() => navigation.navigate("StockCount")}
        />
      </ScreenFooter>
    </Screen>
  );
}
