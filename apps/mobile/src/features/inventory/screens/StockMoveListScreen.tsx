import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ListSkeleton, PagedList, QueryContent, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useProductQuery } from "../../products/queries";
import { StockMoveRow } from "../components/StockMoveRow";
import { useStockMoveListQuery } from "../queries";

export function StockMoveListScreen({ route }: ScreenProps<"StockMoveList">): ReactElement {
  const { t } = useTranslation();
  const productQuery = useProductQuery(route.params.productId);
  const movesQuery = useStockMoveListQuery(route.params.productId);
  return (
    <Screen title={t("inventory.moves.title")} subtitle={productQuery.data?.name}>
      <QueryContent query={productQuery} skeleton={<ListSkeleton />}>
        {product => (
          <PagedList
            query={movesQuery}
            renderItem={move => <StockMoveRow move={move} unit={product.unit} />}
            emptyState={
              <EmptyState
                icon="history"
                tone="orange"
                title={t("inventory.moves.emptyTitle")}
                message={t("inventory.moves.emptyMessage")}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
