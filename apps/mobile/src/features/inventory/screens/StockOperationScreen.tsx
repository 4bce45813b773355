import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Divider,
  Gutter,
  ListRow,
  QueryContent,
  Screen,
  Text,
  ValueRow
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { InsetDivider } from "../components/CountProductList";
import { DeltaText } from "../components/DeltaText";
import { StockOperationRow } from "../components/StockOperationRow";
import { useStockOperationQuery, type StockOperation } from "../queries";

function OperationHeader({ operation }: { operation: StockOperation }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const { kind, note, valueChange } = operation;
  const isTransfer = kind === "transfer";
  return (
    <>
      <StockOperationRow operation={operation} />
      <Gutter>
        {!isTransfer && valueChange && (
          <ValueRow label={t("inventory.valueChange")} value={formatMoney(valueChange)} isStrong />
        )}
        {!isTransfer && <ValueRow label={t("inventory.location")} value={operation.locationName} />}
        {note ? <ValueRow label={t("inventory.note")} value={note} /> : null}
        <Divider />
        <Text variant="label" role="heading">
          {t("inventory.productCount", { count: operation.lineCount })}
        </Text>
      </Gutter>
    </>
  );
}

function OperationLineRow({
  kind,
  line
}: {
  kind: StockOperation["kind"];
  line: StockOperation["lines"][number];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatQuantity } = useQuantityFormatters();
  const quantity = formatQuantity(line.qty, line.unit);

  function renderFigure(): ReactElement {
    if (kind === "transfer") return <Text variant="rowTitle">{quantity}</Text>;
    if (line.delta === null)
      return <Text variant="secondary">{t("inventory.count.notApplied")}</Text>;
    return <DeltaText delta={line.delta} unit={line.unit} />;
  }

  return (
    <ListRow
      title={line.name}
      subtitle={kind === "count" ? t("inventory.count.counted", { quantity }) : undefined}
      trailing={renderFigure()}
      onPress={() => navigation.navigate("ProductDetail", { productId: line.productId })}
    />
  );
}

export function StockOperationScreen({ route }: ScreenProps<"StockOperation">): ReactElement {
  const { t } = useTranslation();
  const query = useStockOperationQuery(route.params.operationId);
  return (
    <Screen title={query.data ? t(`inventory.kinds.${query.data.kind}`) : t("inventory.title")}>
      <QueryContent query={query}>
        {operation => (
          <FlashList
            data={operation.lines}
            keyExtractor={line => line.productId}
            ItemSeparatorComponent={InsetDivider}
            ListHeaderComponent={<OperationHeader operation={operation} />}
            renderItem={({ item }) => <OperationLineRow kind={operation.kind} line={item} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
