import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, RowGroup, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { Product } from "../../products/queries";
import { useStockMoveListQuery } from "../queries";
import { StockMoveRow } from "./StockMoveRow";

const RECENT_MOVE_COUNT = 5;

export function RecentStockMoves({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: moves } = useStockMoveListQuery(product.id);
  if (moves?.length === 0) return null;
  return (
    <Section title={t("inventory.moves.title")}>
      <RowGroup>
        {moves?.slice(0, RECENT_MOVE_COUNT).map(move => (
          <StockMoveRow key={move.id} move={move} unit={product.unit} />
        ))}
        {(!moves || moves.length > RECENT_MOVE_COUNT) && (
          <ListRow
            title={t("inventory.moves.seeAll")}
            titleTone="green"
            onPress={() => navigation.navigate("StockMoveList", { productId: product.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
