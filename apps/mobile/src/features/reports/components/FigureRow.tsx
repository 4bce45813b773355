import { EXPENSE_CATEGORIES } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, Text } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { CATEGORY_ICON_STYLES } from "../../expenses/categoryIcons";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import type { Figure, ReportRow } from "../queries";
import { useOpenRecords } from "../useOpenRecords";
import { EXPENSE_PREFIX, useReportFormatters } from "../useReportFormatters";

export function FigureAmounts({ figure }: { figure: Figure }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  return (
    <>
      <Text variant="rowTitle">{formatMoney(figure.amount)}</Text>
      {figure.previousAmount !== null && Number(figure.previousAmount) !== 0 && (
        <Text variant="secondary">
          {t("reports.previousAmount", { amount: formatMoney(figure.previousAmount) })}
        </Text>
      )}
    </>
  );
}

interface FigureRowProps {
  row: ReportRow;
  quantityKind: "sold" | "bought" | "inStock";
}

export function FigureRow({ row, quantityKind }: FigureRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useWorkspace();
  const { formatQuantity } = useQuantityFormatters();
  const { formatMinutes } = useHrFormatters();
  const openRecords = useOpenRecords();
  const title = useReportFormatters().formatRowLabel(row);
  const { product, quantity, netAmount, records } = row;
  const category = EXPENSE_CATEGORIES.find(name => records?.key === EXPENSE_PREFIX + name);

  function describeRow(): string | undefined {
    if (row.minutes !== undefined) return formatMinutes(row.minutes);
    if (netAmount) return t("reports.taxBase", { amount: formatMoney(netAmount) });
    if (!quantity) return undefined;
    if (!product) return t("reports.saleCount", { count: Number(quantity) });
    return t(`reports.quantities.${quantityKind}`, {
      quantity: formatQuantity(quantity, product.unit)
    });
  }

  function renderPicture(): ReactElement | undefined {
    if (product) return <ProductPicture product={product} size={38} />;
    if (category) return <IconTile {...CATEGORY_ICON_STYLES[category]} />;
    const isFreeText = row.labelType === "term" && row.label === "freeText";
    return isFreeText ? <IconTile icon="text-short" tone="blue" /> : undefined;
  }

  function openRow(): void {
    const day = row.labelType === "day" ? { startDate: row.label, endDate: row.label } : undefined;
    if (records) openRecords(title, records, day);
    else if (product) navigation.navigate("ProductDetail", { productId: product.id });
  }

  return (
    <ListRow
      title={title}
      subtitle={describeRow()}
      leading={renderPicture()}
      trailing={<FigureAmounts figure={row} />}
      onPress={records || product ? openRow : undefined}
    />
  );
}
