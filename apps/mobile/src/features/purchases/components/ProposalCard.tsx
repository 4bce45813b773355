import { calculateDocumentTotals } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  Gutter,
  ListRow,
  RowGroup,
  Section,
  Text,
  useFeedback
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useGeneratedId } from "../../../services/appRuntime";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { ContactPickerSheet } from "../../contacts/components/ContactPickerSheet";
import { joinDetails } from "../../documents/documentDisplay";
import { useDocumentMutation } from "../../documents/queries";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import type { ReorderProposal } from "../queries";

function ProposedLineRow({ line }: { line: ReorderProposal["lines"][number] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const { formatQuantity } = useQuantityFormatters();
  const isPack = Number(line.unitsPerPack) !== 1;
  return (
    <ListRow
      title={line.name}
      subtitle={joinDetails([
        t("purchases.reorder.inStock", { qty: formatQuantity(line.stockQty, line.unit) }),
        Number(line.onOrderQty) > 0 &&
          t("purchases.reorder.onOrder", { qty: formatQuantity(line.onOrderQty, line.unit) })
      ])}
      leading={<ProductPicture product={line} />}
      trailing={
        <>
          <Text variant="rowTitle">
            {t("purchases.reorder.orderQty", {
              qty: isPack ? formatNumber(line.qty) : formatQuantity(line.qty, line.unit)
            })}
          </Text>
          {isPack && (
            <Text variant="secondary">
              {t("documents.line.packOf", { units: formatNumber(line.unitsPerPack) })}
            </Text>
          )}
        </>
      }
    />
  );
}

export function ProposalCard({ proposal }: { proposal: ReorderProposal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showErrorToast } = useFeedback();
  const { business, location, formatMoney } = useWorkspace();
  const { mutateAsync, isPending } = useDocumentMutation();
  const id = useGeneratedId();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { supplierId, supplierName } = proposal;
  const lines = proposal.lines.map(line => ({ ...line, description: line.name, discountPct: "0" }));
  const { total } = calculateDocumentTotals({
    currency: business.currency,
    pricesIncludeTax: false,
    lines
  });

  function createDraft(contactId: string): void {
    mutateAsync((api, businessId) =>
      api.post("/businesses/{businessId}/documents/purchases", {
        path: { businessId },
        body: { id, kind: "purchaseOrder", locationId: location.id, contactId, lines }
      })
    ).then(
      () => navigation.push("Document", { side: "purchases", documentId: id }),
      showErrorToast
    );
  }

  return (
    <Section title={supplierName ?? t("purchases.reorder.noSupplier")}>
      <RowGroup>
        {proposal.lines.map(line => (
          <ProposedLineRow key={line.productId} line={line} />
        ))}
        <Gutter style={styles.footer}>
          <Button
            label={t(
              supplierId ? "purchases.reorder.createOrder" : "purchases.reorder.chooseSupplier"
            )}
            accessibilityLabel={
              supplierName ? t("purchases.reorder.createOrderFor", { supplierName }) : undefined
            }
            trailingLabel={formatMoney(total)}
            variant={supplierId ? "primary" : "tonal"}
            isLoading={isPending}
            requiresConnection
            onPress={() => (supplierId ? createDraft(supplierId) : setIsPickerOpen(true))}
          />
        </Gutter>
      </RowGroup>
      {isPickerOpen && (
        <ContactPickerSheet
          kind="supplier"
          title={t("contacts.kinds.supplier")}
          onSelect={supplier => createDraft(supplier.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: spacing.lg } });
