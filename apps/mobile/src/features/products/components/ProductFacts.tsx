import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Card, ListRow, RowGroup, Section, ValueRow } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import type { Product } from "../queries";
import { useQuantityFormatters } from "../useQuantityFormatters";

export function ProductFacts({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { business, hasPermission, formatMoney, formatPercent } = useWorkspace();
  const { formatQuantity } = useQuantityFormatters();
  const { cost, reorderLevel, unit, preferredSupplier: supplier } = product;
  const facts = [
    { label: t("products.sku"), value: product.sku },
    { label: t("products.barcode"), value: product.barcode },
    { label: t("products.category"), value: product.category },
    { label: t("products.unit"), value: t(`products.units.${unit}`) },
    {
      label: t("products.taxRate"),
      value: business.isTaxRegistered && formatPercent(product.taxRate)
    },
    { label: t("products.cost"), value: cost && formatMoney(cost) },
    { label: t("products.reorderLevel"), value: reorderLevel && formatQuantity(reorderLevel, unit) }
  ];
  return (
    <>
      <Section title={t("products.detailsSection")}>
        <Card>
          {facts.map(({ label, value }) =>
            value ? <ValueRow key={label} label={label} value={value} /> : null
          )}
        </Card>
      </Section>
      {supplier && (
        <RowGroup>
          <ListRow
            title={supplier.name}
            subtitle={t("products.preferredSupplier")}
            leading={<Avatar name={supplier.name} size={38} />}
            onPress={
              hasPermission("contacts.view")
                ? () => navigation.navigate("ContactDetail", { contactId: supplier.id })
                : undefined
            }
          />
        </RowGroup>
      )}
    </>
  );
}
